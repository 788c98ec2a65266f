import { distance } from 'fastest-levenshtein';

const SHORTEST_WITH_A_SLIP = 4;

/** A slip is a wrong, missing or extra letter, or one in the wrong place. */
export function isWithinSlips(
  most: number,
  typed: string,
  word: string
): boolean {
  if (Math.abs(typed.length - word.length) > most) return false;
  if (word.length < SHORTEST_WITH_A_SLIP) return false;
  const edits = distance(typed, word);
  return (
    edits <= most || (edits === 2 && sortLetters(typed) === sortLetters(word))
  );
}

function sortLetters(word: string): string {
  return word.split('').sort().join('');
}
