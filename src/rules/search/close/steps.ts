import { LANGUAGES, type Language } from '../../languages';
import type { Pose } from '../../schemas/pose';
import { isWithinSlips } from '../../slips';
import { findByName } from '../byName';
import { passesFilter, type PoseFilter } from '../filter';
import { agreeingOnHands, handsIn } from '../hands';
import { oncePerPose, type PoseMatch } from '../match';
import type { Names, TextByPose } from '../names';
import { readQuery, type Query } from '../query';
import { isFiller, meaningOf, singularAndPlural } from '../words';
import type { Meanings } from './meanings';
import { toLatin } from './otherLanguages';
import { readShape } from './shapes';

/** What is searched. The two indexes are built by the first query that needs them. */
export interface Catalog {
  language: Language;
  everyPose: readonly PoseMatch[];
  names: Names;
  meanings: () => Meanings;
  otherLanguages: () => (words: readonly string[]) => PoseMatch[];
  searchNotes: (notes: TextByPose, query: Query) => PoseMatch[];
}

/** What was typed, in the ways that the steps read it. */
interface Asked {
  query: Query;
  words: string[];
  /** Without the fillers. */
  kept: string[];
  /** Those, with one word for each set of synonyms. */
  meant: string[];
  notes: TextByPose;
}

type Step = (asked: Asked, catalog: Catalog) => PoseMatch[];

/** The first of these to find a wanted pose gives the list. */
export const STEPS: Step[] = [
  byShapeAlone,
  withoutFillers,
  bySynonyms,
  despiteTypos,
  despiteSpacing,
  inOtherLanguages,
  inLatinLetters,
  byShapeAndName,
  inNotes,
  byMostWords,
  byShapeAndAnyWord,
  byOneOfTwoWords,
];

/** Where the spaces may be wrong, this many first letters are taken to be right. */
const SURE_LETTERS = 3;
/** Or "no idea" would list the poses called No-Hands. */
const SHORTEST_TELLING_WORD = 4;

/** "under the hoop". It goes first, or the next step would look for "under" in names. */
function byShapeAlone({ words, kept }: Asked, catalog: Catalog): PoseMatch[] {
  const read = readShape(words, catalog.language);
  if (read?.others.length !== 0) return [];
  // "The hocks" is a name before it is a hold.
  if (posesCalled(kept, catalog).size > 0) return [];
  return shaped(catalog.everyPose, read.filter);
}

/** "gazelle pose" */
function withoutFillers({ words, kept }: Asked, catalog: Catalog): PoseMatch[] {
  if (kept.length === 0 || kept.length === words.length) return [];
  const matches = findByName(
    catalog.names,
    readQuery(kept.join(' '), catalog.language)
  );
  const called = posesCalled(kept, catalog);
  return [
    ...matches.filter(({ pose }) => called.has(pose)),
    ...matches.filter(({ pose }) => !called.has(pose)),
  ];
}

/** "1 leg hocks" */
function bySynonyms(
  { meant }: Asked,
  { meanings, language }: Catalog
): PoseMatch[] {
  return meanings().holdingAll(
    meant.map((word) => singularAndPlural(word, language))
  );
}

/** "gazele", "вис подколенки" */
function despiteTypos({ meant }: Asked, { meanings }: Catalog): PoseMatch[] {
  return meanings().holdingAll(meanings().resembling(meant));
}

/** "birdnest", "bird snest" */
function despiteSpacing({ query }: Asked, { names }: Catalog): PoseMatch[] {
  const start = query.letters.slice(0, SURE_LETTERS);
  return oncePerPose(
    names
      .withLetters([start])
      .filter(({ letters }) => letters.startsWith(start))
      .filter(({ letters }) => isWithinSlips(1, query.letters, letters))
  );
}

/** "rusalka", "аллегра" */
function inOtherLanguages(
  { words }: Asked,
  { otherLanguages }: Catalog
): PoseMatch[] {
  const matches = otherLanguages()(words);
  if (matches.length === 0) return [];
  const hands = LANGUAGES.map((language) => handsIn(words, language)).find(
    Boolean
  );
  return agreeingOnHands(matches, hands);
}

/** "хокс": an English name, spelled by ear in another alphabet. */
function inLatinLetters({ meant }: Asked, { meanings }: Catalog): PoseMatch[] {
  const latin = meant.map(toLatin);
  if (latin.every((word) => meant.includes(word))) return [];
  return meanings().holdingAll(meanings().resembling(latin));
}

/** "spider under the bar" */
function byShapeAndName(
  { words }: Asked,
  { meanings, language }: Catalog
): PoseMatch[] {
  const read = readShape(words, language);
  if (!read) return [];
  const readings = meanings().resembling(meaningOf(read.others, language));
  return shaped(meanings().holdingAll(readings), read.filter);
}

/** A note that holds every word says more than a name that holds some. */
function inNotes(
  { query, notes }: Asked,
  { searchNotes }: Catalog
): PoseMatch[] {
  return searchNotes(notes, query);
}

/** "popsicle with straight legs" */
function byMostWords({ meant }: Asked, { meanings }: Catalog): PoseMatch[] {
  return meanings().holdingMost(meanings().resembling(meant));
}

/** "easy splits" */
function byShapeAndAnyWord(
  { words }: Asked,
  { everyPose, language }: Catalog
): PoseMatch[] {
  const read = readShape(words, language);
  return read?.others.length === 1 ? shaped(everyPose, read.filter) : [];
}

/** "lovely moon" */
function byOneOfTwoWords(
  { meant }: Asked,
  { meanings, language }: Catalog
): PoseMatch[] {
  if (meant.length !== 2) return [];
  const telling = meant.filter(({ length }) => length >= SHORTEST_TELLING_WORD);
  return meanings().holdingAll([
    telling.flatMap((word) => singularAndPlural(word, language)),
  ]);
}

/** The poses with a name that is just these words, fillers aside. */
function posesCalled(
  kept: readonly string[],
  { names, language }: Catalog
): Set<Pose> {
  const called = names
    .withLetters(kept)
    .filter(({ spoken }) =>
      spoken.every((word) => kept.includes(word) || isFiller(word, language))
    );
  return new Set(called.map(({ pose }) => pose));
}

function shaped(
  matches: readonly PoseMatch[],
  filter: PoseFilter
): PoseMatch[] {
  return matches.filter(({ pose }) => passesFilter(pose, filter));
}
