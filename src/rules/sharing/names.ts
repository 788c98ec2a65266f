/** Words that lead up to an address, as in "mine is" and "cc:". */
const INTRODUCTION = /^(?:(?:e-?)?mail|to|b?cc|or|is|it['’]?s|ist|est)$/i;

/**
 * Whether the words before an address are no part of it. "Pia Roe" is a name
 * before any address. Before smith@example.org, "anna" may be the address's start.
 */
export function isName(before: string, address: string): boolean {
  if (before.endsWith(':')) return !isCutOffStart(before.slice(0, -1), address);

  const words = before.trim().split(/\s+/);
  const last = words.at(-1) ?? '';
  const mayStartAddress = /[a-z]/i.test(last) && /[\p{L}\d.,_+-]$/u.test(last);
  if (!mayStartAddress || INTRODUCTION.test(last)) return true;

  const isRepeated = (word: string): boolean => repeats(address, word);
  if (!isCapitalized(last))
    return words.filter((word) => !isCapitalized(word)).some(isRepeated);

  const isFullName = words.filter(isCapitalized).length > 1;
  const continuesName = /^\p{Lu}\p{Ll}+@/u.test(address);
  return (isFullName && !continuesName) || words.some(isRepeated);
}

/** Whether the one mark between the two was meant as a full stop, as in "anna;novak@example.org". */
export function isCutOffStart(before: string, address: string): boolean {
  const words = before.split(/[\s,;"]/);
  const word = words.at(-1) ?? '';
  return (
    /^\p{Ll}[^@=]*$/u.test(word) &&
    /^[^\s@"<([]+@/.test(address) &&
    !INTRODUCTION.test(word) &&
    !repeats(address, word) &&
    !isRemark(word, words.filter(isCapitalized), address)
  );
}

/** In "Anna;beginner;anna@example.org" the address is made of the name, and "beginner" is not. */
function isRemark(word: string, names: string[], address: string): boolean {
  return (
    names.some((name) => repeats(address, name)) &&
    !names.some((name) => plain(name).startsWith(plain(word)))
  );
}

function repeats(address: string, word: string): boolean {
  const [local = ''] = plain(address).split('@');
  return local.split(/[^a-z]+/).includes(plain(word));
}

function isCapitalized(word: string): boolean {
  return /^\P{L}*\p{Lu}/u.test(word);
}

function plain(word: string): string {
  return word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
