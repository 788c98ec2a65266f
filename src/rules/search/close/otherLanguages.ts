import slugify from 'slugify';
import type { Pose } from '../../schemas/pose';
import { isWithinSlips } from '../../slips';
import { bareWords, fold } from '../fold';
import { oncePerPose, type PoseMatch } from '../match';
import { remember } from '../remember';
import { WORDS } from '../words';
import { differsInEnding } from './typos';
import { indexByWord } from './wordIndex';

/** Among the words of 13 languages, any shorter one is a slip away from some other. */
const SHORTEST_WITH_A_SLIP = 6;
const LATIN = /^[a-z]*$/;

// By their sound. Its own table goes by their look, and writes θ as 8.
slugify.extend({ η: 'i', θ: 'th', ξ: 'x', χ: 'h', ω: 'o' });

/** Finds poses by their names in all languages, whichever alphabet either side is in. */
export function indexOtherLanguages(
  poses: readonly Pose[]
): (words: readonly string[]) => PoseMatch[] {
  const fillers = new Set(
    Object.values(WORDS).flatMap((words) =>
      words.fillers.split(',').map((filler) => toLatin(fold(filler)))
    )
  );
  const inLatin = (words: readonly string[]): string[] =>
    words.map(toLatin).filter((word) => !fillers.has(word));
  // The names share most of their words.
  const readWord = remember((word: string) => inLatin(bareWords(fold(word))));

  const index = indexByWord(
    poses.flatMap((pose) =>
      [...new Set(Object.values(pose.names))].filter(Boolean).map((text) => ({
        pose,
        text,
        words: text.split(' ').flatMap(readWord),
      }))
    )
  );
  const startingWith = remember((letter: string) =>
    index.known.filter((word) => word.startsWith(letter))
  );
  const readingsOf = (typed: string): string[] =>
    startingWith(typed.charAt(0)).filter(
      (word) =>
        differsInEnding(typed, word) ||
        (typed.length >= SHORTEST_WITH_A_SLIP && isWithinSlips(1, typed, word))
    );

  return (words) =>
    oncePerPose(
      index
        .holdingAll(inLatin(words).map(readingsOf))
        .sort((a, b) => a.words.length - b.words.length)
    );
}

/** A word that has no Latin spelling stays as it is. */
export function toLatin(word: string): string {
  if (LATIN.test(word)) return word;
  return slugify(word.replaceAll('ου', 'ou')) || word;
}
