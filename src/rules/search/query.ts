import { bareWords, fold } from './fold';
import type { Spelling } from './names';

export interface Query {
  /** Folded, without repeats and longest first. None when nothing was typed. */
  words: string[];
  /** Everything typed, without its spaces. */
  letters: string;
  maySpellOutUmlaut: boolean;
}

/** How well a name fits a query, best first. */
export const FIT = {
  wholeName: 0,
  startOfName: 1,
  startOfWord: 2,
  insideWord: 3,
  none: 4,
} as const;

const BLANK = /^[\s\p{Pd}−']*$/u;

export function readQuery(text: string): Query {
  const folded = fold(text);
  const words = bareWords(folded);
  // Punctuation alone finds nothing, rather than everything.
  if (words.length === 0 && !BLANK.test(folded)) words.push(folded);
  return {
    words: [...new Set(words)].sort((a, b) => b.length - a.length),
    letters: words.join(''),
    maySpellOutUmlaut: /[aou]e/.test(folded),
  };
}

/** One of `FIT`. Of several words, the one that fits worst decides. */
export function fitOf(spelling: Spelling, query: Query): number {
  // Otherwise "ecke" would find "Rücken", by way of "ruecken".
  if (spelling.spellsOutUmlaut && !query.maySpellOutUmlaut) return FIT.none;

  let allStartWords = true;
  for (const word of query.words) {
    if (spelling.tails.includes(' ' + word)) continue;
    // Only from a word's start may it run on: "knee" is not in "Hock Needle".
    if (!spelling.spaced.includes(word)) return FIT.none;
    allStartWords = false;
  }

  if (spelling.letters === query.letters) return FIT.wholeName;
  if (spelling.letters.startsWith(query.letters)) return FIT.startOfName;
  return allStartWords ? FIT.startOfWord : FIT.insideWord;
}
