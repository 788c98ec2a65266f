import type { Language } from '../languages';
import { bareWords, fold, spokenWords } from './fold';
import { isFiller, singularAndPlural } from './words';

export interface Query {
  /** Folded, in the order typed. None when nothing was. */
  words: QueryWord[];
  /** The same, except that "l'ange" is two. */
  spoken: string[];
  /** Everything typed, without its spaces. */
  letters: string;
  /** What the forms of each word have in common, longest first. */
  stems: string[];
  maySpellOutUmlaut: boolean;
}

export interface QueryWord {
  typed: string;
  afterSpace: string;
  /** What it may be as a whole word: itself, its singular or its plural. */
  forms: string[];
  /** Such as "a". The last word never is, as it may be unfinished. */
  isFiller: boolean;
}

/** Far more than any name has. The rest of a pasted page is not read. */
const MOST_CHARACTERS = 400;
const BLANK = /^[\s\p{Pd}−']*$/u;
/** Emoji with their skin tones, and any symbols that stand alone, such as a list's bullet. */
const DECORATION = /[\p{So}\u{1f3fb}-\u{1f3ff}]|(?<!\S)[\p{P}\p{S}]+(?!\S)/gu;

export function readQuery(text: string, language: Language): Query {
  const whole = fold(text.trim().slice(0, MOST_CHARACTERS));
  const folded = whole.replace(DECORATION, ' ').trim() || whole;
  const typedWords = bareWords(folded);
  // Punctuation alone finds nothing, rather than everything.
  if (typedWords.length === 0 && !BLANK.test(folded)) typedWords.push(folded);

  const words = typedWords.map((typed, at) => ({
    typed,
    afterSpace: ` ${typed}`,
    forms: singularAndPlural(typed, language),
    isFiller: at < typedWords.length - 1 && isFiller(typed, language),
  }));
  const stems = words
    .map(({ forms }) => forms.reduce(sharedStart))
    .sort((a, b) => b.length - a.length);
  return {
    words,
    spoken: spokenWords(folded),
    letters: typedWords.join(''),
    stems,
    maySpellOutUmlaut: /[aou]e/.test(folded),
  };
}

/** "lad", for "lady" and "ladies". */
function sharedStart(a: string, b: string): string {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return a.slice(0, length);
}
