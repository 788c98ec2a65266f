import { distance } from 'fastest-levenshtein';

const SHORTEST_WITH_ONE_SLIP = 3;
const SHORTEST_WITH_TWO_SLIPS = 7;
const SHORTEST_UNFINISHED_WITH_A_SLIP = 5;
/** Stopping early costs less than a slip, but loses a tie to a finished word. */
const UNFINISHED = 0.25;

/** About how many slips turn `meant` into `typed`. Infinity if too many to believe. */
export function typoCost(typed: string, meant: string): number {
  if (meant.startsWith(typed)) return meant === typed ? 0 : UNFINISHED;
  if (typed.length < SHORTEST_WITH_ONE_SLIP) return Infinity;

  const allowed = typed.length < SHORTEST_WITH_TWO_SLIPS ? 1 : 2;
  if (Math.abs(typed.length - meant.length) <= allowed) {
    const slips = countSlips(typed, meant);
    if (slips <= allowed) return slips;
  }

  const isUnfinished =
    typed.length >= SHORTEST_UNFINISHED_WITH_A_SLIP &&
    typed.length < meant.length &&
    typed[0] === meant[0] &&
    countSlips(typed, meant.slice(0, typed.length)) === 1;
  return isUnfinished ? 1 + UNFINISHED : Infinity;
}

/** Edit distance, except that two letters in the wrong order are one slip. */
function countSlips(typed: string, meant: string): number {
  const edits = distance(typed, meant);
  return edits === 2 && sortLetters(typed) === sortLetters(meant) ? 1 : edits;
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}
