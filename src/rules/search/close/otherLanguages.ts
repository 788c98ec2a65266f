import slugify from 'slugify';
import type { Pose } from '../../schemas/pose';
import { isWithinSlips } from '../../slips';
import { bareWords, fold } from '../fold';
import { oncePerPose, type PoseMatch } from '../match';
import { remember } from '../remember';
import { WORDS } from '../words';
import { byFirstLetter, differsInEnding } from './typos';
import { indexByWord } from './wordIndex';

/** Among the words of 13 languages, any shorter one is a slip away from some other. */
const SHORTEST_WITH_A_SLIP = 6;
const LATIN = /^[a-z]*$/;

// By their sound. Its own table goes by their look, and writes θ as 8.
slugify.extend({ η: 'i', θ: 'th', ξ: 'x', χ: 'h', ω: 'o' });

const everyFiller = remember(
  () =>
    new Set(
      Object.values(WORDS).flatMap(({ fillers }) =>
        fold(fillers).split(', ').map(toLatin)
      )
    )
);

/** Finds poses by their names in all languages, whichever alphabet either side is in. */
export function indexOtherLanguages(
  poses: readonly Pose[]
): (words: readonly string[]) => PoseMatch[] {
  // The names share most of their words.
  const readWord = remember((word: string) => inLatin(bareWords(fold(word))));
  const written = poses
    .map(({ names }) => Object.values(names).join(' '))
    .join(' ');
  const startingWith = byFirstLetter(
    unique(unique(written.split(' ')).flatMap(readWord))
  );
  const readingsOf = remember((typed: string) =>
    startingWith(typed.charAt(0)).filter(
      (word) =>
        differsInEnding(typed, word) ||
        (typed.length >= SHORTEST_WITH_A_SLIP && isWithinSlips(1, typed, word))
    )
  );
  const index = remember(() =>
    indexByWord(
      poses.flatMap((pose) =>
        unique(Object.values(pose.names))
          .filter(Boolean)
          .map((text) => ({
            pose,
            text,
            words: text.split(' ').flatMap(readWord),
          }))
      )
    )
  );

  return (words) => {
    const typed = inLatin(words);
    // Most queries that get here have a word of no language, and need no index.
    if (typed.some((word) => readingsOf(word).length === 0)) return [];
    const found = index().holdingAll(typed.map(readingsOf));
    return oncePerPose(found.sort((a, b) => a.words.length - b.words.length));
  };
}

function inLatin(words: readonly string[]): string[] {
  return words.map(toLatin).filter((word) => !everyFiller().has(word));
}

function unique(words: string[]): string[] {
  return [...new Set(words)];
}

/** A word that has no Latin spelling stays as it is. */
export function toLatin(word: string): string {
  if (LATIN.test(word)) return word;
  return slugify(word.replaceAll('ου', 'ou')) || word;
}
