/** A delimiter between quotes or brackets ends no cell. */
const ENCLOSED = String.raw`"[^"]*"|<[^<>]*>|\([^()]*\)|\[[^[\]]*\]`;
const TOKEN = new RegExp(`${ENCLOSED}|[^,;\t"<([]+|.`, 'g');

/** "anna,novak@example.org" and "anna@example.co,uk", where the comma was meant as a full stop. */
const STRAY_COMMA =
  /(?:^|[\s;])\p{Ll}[^\s@;,]*,[^\s@"<([]+@|@[^\s@">)\]]+,\p{Ll}{2,3}\s*$/u;

const LONE_ADDRESS = /^[^@<>()[\]]*@[^@<>()[\]]*$/;

interface Row {
  delimiter: string;
  cells: string[];
}

/**
 * Each line's cells. Parsers of CSV and of mail headers do not serve here: they
 * cut `<anna,novak@example.org>` or `anna smith@example.org` into a stranger's address.
 */
export function splitIntoCells(lines: readonly string[]): string[][] {
  const rows = lines.map(readRow);
  const columns = usual(rows, (cells) => cells.length);
  const addressColumn = usual(rows, columnOfAddress) ?? -1;
  return rows.map(({ delimiter, cells }) => {
    if (delimiter === '\t') return bracketAddresses(cells);
    const mayHaveStrays = delimiter === ',' && cells.length !== columns;
    if (!mayHaveStrays) return cells;
    return isPushedAside(cells, addressColumn)
      ? rejoinAt(cells, addressColumn)
      : rejoinStrayCommas(cells);
  });
}

function readRow(line: string): Row {
  const tokens = line.match(TOKEN) ?? [];
  const delimiter = delimiterOf(tokens);
  const cells = [''];
  for (const token of tokens) {
    if (token === delimiter) cells.push('');
    else cells[cells.length - 1] += token;
  }
  return { delimiter, cells };
}

function delimiterOf(tokens: readonly string[]): string {
  const count = (mark: string): number =>
    tokens.filter((token) => token === mark).length;
  if (count('\t') > 0) return '\t';
  return count(',') > count(';') ? ',' : ';';
}

/** What most rows measure, if the text is a table with commas. */
function usual(
  rows: readonly Row[],
  measure: (cells: string[]) => number
): number | undefined {
  const counts = new Map<number, number>();
  for (const { delimiter, cells } of rows)
    if (delimiter === ',')
      counts.set(measure(cells), (counts.get(measure(cells)) ?? 0) + 1);
  const most = Math.max(1, rows.length / 2);
  return [...counts].find(([, count]) => count > most)?.[0];
}

/** A spreadsheet's cell marks one address, as brackets do. The tab after a list's bullet makes no such cell. */
function bracketAddresses(cells: string[]): string[] {
  if (cells.filter((cell) => /\p{L}/u.test(cell)).length < 2) return cells;
  return cells.map((cell) => (LONE_ADDRESS.test(cell) ? `<${cell}>` : cell));
}

function columnOfAddress(cells: readonly string[]): number {
  return cells.findIndex((cell) => cell.includes('@', 1));
}

/** A comma inside the address has pushed its end into the next column. */
function isPushedAside(cells: readonly string[], column: number): boolean {
  const next = column + 1;
  return (
    column >= 0 &&
    columnOfAddress(cells) === next &&
    /^[\w.+-]+@/.test(cells[next] ?? '')
  );
}

function rejoinAt(cells: readonly string[], column: number): string[] {
  const address = cells.slice(column, column + 2).join(',');
  return [`<${address}>`, ...cells.slice(column + 2)];
}

function rejoinStrayCommas(cells: readonly string[]): string[] {
  const joined: string[] = [];
  for (const [index, cell] of cells.entries()) {
    if (index > 0 && STRAY_COMMA.test(`${cells[index - 1]},${cell}`))
      joined[joined.length - 1] += `,${cell}`;
    else joined.push(cell);
  }
  return joined;
}
