const LIST_NUMBER = /^\s*\d+[.-](?=\p{L})/u;
const FIRST_NAME = /^(\P{L}*\p{Lu}\p{L}*) +(?=[^\s@]+@)/u;

/** Settles what one line leaves in doubt, by what the other lines do. */
export function clarifyList(lines: readonly string[]): readonly string[] {
  return markFirstNames(withoutListNumbers(lines));
}

/** "1.pia@example.org" is an address, unless the next line starts with "2.". */
function withoutListNumbers(lines: readonly string[]): readonly string[] {
  const numbers = lines.flatMap((line) => Number.parseInt(line, 10) || []);
  const countsUp =
    numbers.length > 1 && numbers.every((number, at) => number === at + 1);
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
