import type { Language } from '../../languages';
import { findByName } from '../byName';
import { NO_FILTER, passesFilter, withShape, type Shape } from '../filter';
import { spokenWords } from '../fold';
import { oncePerPose, type PoseMatch } from '../match';
import type { Names, TextByPose } from '../names';
import { readQuery, type Query } from '../query';
import { remember } from '../remember';
import { phraseBooks, rephrase, singularAndPlural } from '../words';
import { indexMeanings, meaningOf, type Meanings } from './meanings';
import { findInNote } from './notes';
import { indexOtherLanguages, toLatin } from './otherLanguages';
import { readShape } from './shapes';
import { isWithinSlips, similarWords } from './typos';
import type { Readings } from './wordIndex';

/** What is searched. The two indexes are built by the first query that needs them. */
interface Catalog {
  language: Language;
  everyPose: readonly PoseMatch[];
  names: Names;
  meanings: () => Meanings;
  otherLanguages: () => (words: readonly string[]) => PoseMatch[];
}

/** What was typed, in the ways that the steps read it. */
interface Asked {
  query: Query;
  words: string[];
  meant: string[];
  /** For each word meant, the words of the names that resemble it. */
  similar: () => Readings;
  notes: TextByPose;
}

type Step = (asked: Asked, catalog: Catalog) => PoseMatch[];

type CloseSearch = (
  query: Query,
  notes: TextByPose,
  keepWanted: (matches: PoseMatch[]) => PoseMatch[]
) => PoseMatch[];

/** The first of these to find a wanted pose gives the list. */
const STEPS: Step[] = [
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
];

/** Longer text is a paste, and holds some pose's name only by chance. */
const MOST_LETTERS = 100;
/** Where the spaces may be wrong, this many first letters are taken to be right. */
const SURE_LETTERS = 3;

export function createCloseSearch(
  everyPose: readonly PoseMatch[],
  names: Names,
  language: Language
): CloseSearch {
  const catalog: Catalog = {
    language,
    everyPose,
    names,
    meanings: remember(() => indexMeanings(names.all, language)),
    otherLanguages: remember(() =>
      indexOtherLanguages(everyPose.map(({ pose }) => pose))
    ),
  };

  return (query, notes, keepWanted) => {
    if (query.letters.length > MOST_LETTERS) return [];
    const words = spokenWords(query.folded);
    const meant = meaningOf(words, language);
    const similar = remember(() => resembling(meant, catalog));
    const asked = { query, words, meant, similar, notes };

    for (const step of STEPS) {
      const matches = keepWanted(step(asked, catalog));
      if (matches.length > 0)
        return matches.map((match) => ({ ...match, close: true }));
    }
    return [];
  };
}

/** "under the hoop". It goes first, or the next step would look for "under" in names. */
function byShapeAlone(
  { words }: Asked,
  { everyPose, language }: Catalog
): PoseMatch[] {
  const read = readShape(words, language);
  return read?.others.length === 0 ? shaped(everyPose, read.shape) : [];
}

/** "gazelle pose" */
function withoutFillers(
  { words }: Asked,
  { names, language }: Catalog
): PoseMatch[] {
  const kept = rephrase(words, phraseBooks(language).fillers);
  if (kept.length === 0 || kept.length === words.length) return [];
  return findByName(names, readQuery(kept.join(' '), language));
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
function despiteTypos({ similar }: Asked, { meanings }: Catalog): PoseMatch[] {
  return meanings().holdingAll(similar());
}

/** "birdnest", "bird snest" */
function despiteSpacing({ query }: Asked, { names }: Catalog): PoseMatch[] {
  const start = query.letters.slice(0, SURE_LETTERS);
  return oncePerPose(
    names
      .withLetters([start])
      .filter(({ letters }) => isWithinSlips(1, query.letters, letters))
  );
}

/** "rusalka", "аллегра" */
function inOtherLanguages(
  { words }: Asked,
  { otherLanguages }: Catalog
): PoseMatch[] {
  return otherLanguages()(words);
}

/** "хокс": an English name, spelled by ear in another alphabet. */
function inLatinLetters({ meant }: Asked, catalog: Catalog): PoseMatch[] {
  const latin = meant.map(toLatin);
  if (latin.every((word) => meant.includes(word))) return [];
  return catalog.meanings().holdingAll(resembling(latin, catalog));
}

/** "spider under the bar" */
function byShapeAndName({ words }: Asked, catalog: Catalog): PoseMatch[] {
  const read = readShape(words, catalog.language);
  if (!read) return [];
  const readings = resembling(
    meaningOf(read.others, catalog.language),
    catalog
  );
  return shaped(catalog.meanings().holdingAll(readings), read.shape);
}

/** A note that holds every word says more than a name that holds some. */
function inNotes({ query, notes }: Asked, { everyPose }: Catalog): PoseMatch[] {
  return everyPose
    .filter(({ pose }) => pose.id in notes)
    .map((match) => ({
      ...match,
      note: findInNote(notes[match.pose.id] ?? '', query),
    }))
    .filter(({ note }) => note !== undefined);
}

/** "popsicle with straight legs" */
function byMostWords({ similar }: Asked, { meanings }: Catalog): PoseMatch[] {
  return meanings().holdingMost(similar());
}

function resembling(
  words: readonly string[],
  { meanings, language }: Catalog
): Readings {
  return words.map((word) => [
    ...singularAndPlural(word, language),
    ...similarWords(word, meanings().known),
  ]);
}

function shaped(matches: readonly PoseMatch[], shape: Shape): PoseMatch[] {
  const filter = withShape(NO_FILTER, shape);
  return matches.filter(({ pose }) => passesFilter(pose, filter));
}
