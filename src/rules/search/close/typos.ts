import { isWithinSlips } from '../../slips';
import { remember } from '../remember';

const SHORTEST_UNFINISHED = 3;
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 3;
const SHORTEST_PET_STEM = 5;
const LONGEST_PET_ENDING = 5;
const SHORTEST_WITH_TWO_SLIPS = 7;
/** In a shorter word, another first letter makes another word: "test" is not "nest". */
const SHORTEST_WITH_WRONG_START = 6;
const SHORTEST_UNFINISHED_WITH_A_SLIP = 5;

/** Gives the known words that start with a letter. */
export function byFirstLetter(
  known: readonly string[]
): (letter: string) => string[] {
  return remember((letter: string) =>
    known.filter((word) => word[0] === letter)
  );
}

/** Gives the known words that may have been meant. Slips count only when nothing else explains the word. */
export function createSpeller(
  known: readonly string[]
): (typed: string) => string[] {
  const startingWith = byFirstLetter(known);

  return (typed) => {
    const sameStart = startingWith(typed.charAt(0));
    const related = sameStart.filter((word) => differsInEnding(typed, word));
    if (related.length > 0) return related;

    const end = typed.slice(2);
    const candidates =
      typed.length < SHORTEST_WITH_WRONG_START
        ? sameStart
        : sameStart.concat(known.filter((word) => word.endsWith(end)));
    const oneOff = candidates.filter((word) => isWithinSlips(1, typed, word));
    if (oneOff.length > 0) return oneOff;

    return sameStart.filter(
      (word) =>
        (typed.length >= SHORTEST_WITH_TWO_SLIPS &&
          isWithinSlips(2, typed, word)) ||
        (typed.length >= SHORTEST_UNFINISHED_WITH_A_SLIP &&
          isWithinSlips(1, typed, word.slice(0, typed.length))) ||
        isPetNameFor(word, typed)
    );
  };
}

/** The word itself, the start of it, or its stem with another ending. */
export function differsInEnding(typed: string, word: string): boolean {
  if (word.startsWith(typed))
    return typed.length >= SHORTEST_UNFINISHED || word === typed;
  const longer = Math.max(typed.length, word.length);
  const stem = Math.max(SHORTEST_STEM, longer - LONGEST_ENDING);
  return word.startsWith(typed.slice(0, stem));
}

/** "zeemeerminnetje", "русалонька": a long ending, which may replace the last two letters. */
function isPetNameFor(word: string, typed: string): boolean {
  const stem = word.slice(0, Math.max(SHORTEST_PET_STEM, word.length - 2));
  return (
    stem.length >= SHORTEST_PET_STEM &&
    typed.startsWith(stem) &&
    typed.length - word.length <= LONGEST_PET_ENDING
  );
}
