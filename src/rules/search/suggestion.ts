import { inCatalogOrder } from '../catalog';
import type { Language } from '../languages';
import { splitWords } from './fold';
import { poseSpellings, type Spelling } from './names';
import { readQuery } from './query';
import { typoCost } from './typos';
import type { Pose } from '../schemas/pose';

/** Any three letters are one slip away from some word. */
const SHORTEST_QUERY = 4;
/** Pressed by accident. Left in, "knee*" would be as close to "Knees" as to "Knee". */
const SYMBOLS = /[\p{S}*%#@_\\[\]{}]/gu;

/** The words of a name that were probably meant, by their positions in it. */
interface Guess {
  cost: number;
  positions: number[];
}

/**
 * The "Did you mean" text for a query that finds nothing, or null for nonsense.
 * It is one pose's name, or some words of it, so it always finds that pose.
 */
export function suggestQuery(
  poses: readonly Pose[],
  language: Language,
  query: string
): string | null {
  const { words, letters } = readQuery(query.replace(SYMBOLS, ''));
  if (letters.length < SHORTEST_QUERY) return null;
  // A space may be the slip, so the query is also read as one word.
  const readings = words.length > 1 ? [words, [letters]] : [words];
  const spellings = inCatalogOrder(poses).flatMap((pose) =>
    poseSpellings(pose, language)
  );

  let suggestion: string | null = null;
  let lowestCost = Infinity;
  for (const spelling of spellings) {
    const nameWords = spelling.spaced.split(' ');
    for (const typedWords of readings) {
      const guess = guessAll(typedWords, nameWords);
      if (guess && guess.cost < lowestCost) {
        lowestCost = guess.cost;
        suggestion = asWritten(spelling, guess);
      }
    }
  }
  return suggestion;
}

/** Null unless every typed word resembles some part of the name. */
function guessAll(
  typedWords: readonly string[],
  nameWords: readonly string[]
): Guess | null {
  const total: Guess = { cost: 0, positions: [] };
  for (const typed of typedWords) {
    const guess = guessOne(typed, nameWords);
    if (!guess) return null;
    total.cost += guess.cost;
    total.positions.push(...guess.positions);
  }
  return total;
}

/** The closest word, or run of words typed without their spaces. */
function guessOne(typed: string, nameWords: readonly string[]): Guess | null {
  let best: Guess | null = null;
  for (let first = 0; first < nameWords.length; first++) {
    const positions: number[] = [];
    let run = '';
    for (
      let next = first;
      next < nameWords.length && run.length < typed.length;
      next++
    ) {
      run += nameWords[next];
      positions.push(next);
      const cost = typoCost(typed, run);
      if (cost < (best?.cost ?? Infinity))
        best = { cost, positions: [...positions] };
    }
  }
  return best;
}

/** The guessed words with their capitals and accents, in the name's order. */
function asWritten({ name, spaced }: Spelling, { positions }: Guess): string {
  const words = splitWords(name);
  // Folding drops a word that has no letters, which shifts the positions.
  if (words.length !== spaced.split(' ').length) return name;
  const meant = words.filter((_, position) => positions.includes(position));
  return meant.length === words.length ? name : meant.join(' ');
}
