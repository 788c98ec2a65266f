// Unified before decomposition, which turns some of them into spaces.
const APOSTROPHES = /[‘’‚‛ʼʻʹ′`´΄᾽＇]/g;
const MARKS_AND_INVISIBLES = /[\p{M}\p{Cf}]/gu;
const TWO_DOTS = '\u0308';
const UMLAUT = new RegExp(`(?<=[aou])${TWO_DOTS}`);
/** Each umlaut doubles the spellings of a name. */
const MOST_UMLAUTS_MIXED = 4;

/** Letters that decomposition leaves as they are. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ґ: 'г',
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join('')}]`,
  'g'
);

/**
 * Spaces, hyphens, a hashtag's sign and a sentence's punctuation. "." and "?" count only
 * after a word, or "g.zelle" would work like a pattern. Other symbols are ordinary text.
 */
const WORD_BREAK = /[\s\p{Pd}−,;:!¡¿…"“”„«»()/&#@]|[.?](?![\p{L}\p{N}])/u;

/** A word starts after the apostrophe of "d'oiseau", but not of "bird's". */
const ELISION = /'(?=\p{L}{2})/gu;

/** Text in lower case, without accents, and with plain apostrophes. */
export function fold(text: string): string {
  return toPlainLetters(decompose(text));
}

/** `fold(text)` first, then each way to type its umlauts as ae, oe and ue. */
export function foldEveryWay(text: string): string[] {
  const decomposed = decompose(text);
  if (!decomposed.includes(TWO_DOTS)) return [toPlainLetters(decomposed)];

  const parts = decomposed.split(UMLAUT).map(toPlainLetters);
  const [first = '', ...rest] = parts;
  if (rest.length > MOST_UMLAUTS_MIXED)
    return [parts.join(''), parts.join('e')];

  let ways = [first];
  for (const part of rest) {
    ways = ways.flatMap((start) => [start + part, `${start}e${part}`]);
  }
  return ways;
}

/** The words of folded text, without their apostrophes. */
export function bareWords(folded: string): string[] {
  return folded.replaceAll("'", '').split(WORD_BREAK).filter(Boolean);
}

/** As `bareWords`, but "l'ange" is two words. */
export function spokenWords(folded: string): string[] {
  return bareWords(folded.replace(ELISION, ' '));
}

function decompose(text: string): string {
  return text.replace(APOSTROPHES, "'").normalize('NFKD').toLowerCase();
}

function toPlainLetters(text: string): string {
  return text
    .replace(MARKS_AND_INVISIBLES, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
