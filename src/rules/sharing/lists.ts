const LIST_NUMBER = /(?<![^\s,;])\d{1,3}[.-](?= *\p{L})/gu;
const FIRST_NAME = /^(\P{L}*\p{Lu}\p{L}*) +(?=[^\s@]+@)/u;

/** Settles what one line leaves in doubt, by what the other lines do. */
export function clarifyList(lines: readonly string[]): readonly string[] {
  return markFirstNames(withoutListNumbers(lines));
}

/** "1.pia@example.org" is an address, unless the numbers start at 1 and count up half the time or more. */
function withoutListNumbers(lines: readonly string[]): readonly string[] {
  const numbers = lines
    .filter((line) => line.includes('@'))
    .flatMap((line) => line.match(LIST_NUMBER) ?? [])
    .map((number) => Number.parseInt(number, 10));
  const rises = numbers.filter((number, at) => number - 1 === numbers[at - 1]);
  const countsUp =
    numbers[0] === 1 && rises.length >= Math.max(1, (numbers.length - 1) / 2);
  return countsUp ? lines.map((line) => line.replace(LIST_NUMBER, '')) : lines;
}

/** A lone word before an address is a name where most addresses have one. */
function markFirstNames(lines: readonly string[]): readonly string[] {
  const entries = lines.filter((line) => line.includes('@'));
  const named = entries.filter((line) => FIRST_NAME.test(line));
  return isMost(named.length, entries.length)
    ? lines.map((line) => line.replace(FIRST_NAME, '$1: '))
    : lines;
}

/** More than half, and more than one. */
export function isMost(count: number, total: number): boolean {
  return count > Math.max(1, total / 2);
}
