import { isWithinSlips } from '../../slips';
import { sharedStart } from '../fold';

const SHORTEST_UNFINISHED = 3;
const SHORTEST_STEM = 4;
const LONGEST_ENDING = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;
/** In a shorter word, another first letter makes another word: "test" is not "nest". */
const SHORTEST_WITH_WRONG_START = 6;
const SHORTEST_UNFINISHED_WITH_A_SLIP = 5;

/** The known words that may have been meant. Slips count only when nothing else explains the word. */
export function similarWords(
  typed: string,
  known: readonly string[]
): string[] {
  const sameStart = known.filter((word) => word[0] === typed[0]);
  const related = sameStart.filter((word) => differsInEnding(typed, word));
  if (related.length > 0) return related;

  const candidates =
    typed.length < SHORTEST_WITH_WRONG_START
      ? sameStart
      : known.filter(
          (word) => word[0] === typed[0] || word.endsWith(typed.slice(2))
        );
  const oneOff = candidates.filter((word) => isWithinSlips(1, typed, word));
  if (oneOff.length > 0) return oneOff;

  return sameStart.filter(
    (word) =>
      (typed.length >= SHORTEST_WITH_TWO_SLIPS &&
        isWithinSlips(2, typed, word)) ||
      (typed.length >= SHORTEST_UNFINISHED_WITH_A_SLIP &&
        isWithinSlips(1, typed, word.slice(0, typed.length)))
  );
}

/** The word itself, the start of it, or its stem with another ending. */
export function differsInEnding(typed: string, word: string): boolean {
  if (word.startsWith(typed))
    return typed.length >= SHORTEST_UNFINISHED || word === typed;
  const longer = Math.max(typed.length, word.length);
  const stem = sharedStart(typed, word).length;
  return stem >= SHORTEST_STEM && longer - stem <= LONGEST_ENDING;
}
