import { DOMAIN_END } from './cell';
import { isMost } from './lists';
import { isCutOffStart } from './names';

/** A delimiter between quotes or brackets ends no cell. */
const ENCLOSED = String.raw`"[^"]*"|<[^<>]*>|\([^()]*\)|\[[^[\]]*\]`;
const TOKEN = new RegExp(`${ENCLOSED}|[^,;\t"<([]+|.`, 'g');

const LONE_ADDRESS = /^[^@<>()[\]]*@[^@<>()[\]]*$/;
const ENDS_IN_ADDRESS = /@[^\s,;@">)\]]+$/;
/** The exceptions are a sheet's words for yes and no. */
const REST_OF_DOMAIN = new RegExp(`^(?!ja|n[eo]\\b|si|ok)${DOMAIN_END} *$`);

/** How far back from an address its name is looked for. */
const CELLS_OF_ONE_PERSON = 4;

interface Row {
  delimiter: string;
  cells: string[];
}

/** What most rows agree on. Each is absent from text that is no table. */
interface Table {
  columns?: number;
  addressColumn?: number;
}

/**
 * Each line's cells. Parsers of CSV and of mail headers do not serve here: they
 * cut `<anna,novak@example.org>` or `anna smith@example.org` into a stranger's address.
 */
export function splitIntoCells(lines: readonly string[]): string[][] {
  const rows = lines.map(readRow);
  const table = tableOf(rows);
  return rows.map((row) =>
    row.delimiter === '\t'
      ? bracketAddresses(row.cells)
      : rejoinCutAddresses(row, table)
  );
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

/** Titles above the table have no say. A bare address has, against its being one. */
function tableOf(rows: readonly Row[]): Table {
  const lines = rows.map(({ cells }) => cells);
  const divided = lines.filter((cells) => cells.length > 1);
  const bare = lines.filter(
    (cells) => cells.length === 1 && columnOfAddress(cells) === 0
  );
  const usual = (values: number[]): number | undefined =>
    [...new Set(values)].find((value) => {
      const count = values.filter((other) => other === value).length;
      return value >= 0 && isMost(count, divided.length + bare.length);
    });
  return {
    columns: usual(divided.map((cells) => cells.length)),
    addressColumn: usual(divided.map(columnOfAddress)),
  };
}

function columnOfAddress(cells: readonly string[]): number {
  return cells.findIndex((cell) => cell.includes('@', 1));
}

/** A spreadsheet's cell marks one address, as brackets do. The tab after a list's bullet makes no such cell. */
function bracketAddresses(cells: string[]): string[] {
  if (cells.filter((cell) => /\p{L}/u.test(cell)).length < 2) return cells;
  return cells.map((cell) => (LONE_ADDRESS.test(cell) ? `<${cell}>` : cell));
}

/** Keeps together an address in which a comma or semicolon was meant as a full stop. */
function rejoinCutAddresses(row: Row, table: Table): string[] {
  const { delimiter, cells } = row;
  const { columns, addressColumn } = table;
  if (cells.length === columns) return cells;
  if (addressColumn !== undefined && isPushedAside(cells, addressColumn)) {
    const address = cells.slice(addressColumn, addressColumn + 2);
    return [`<${address.join(delimiter)}>`, ...cells.slice(addressColumn + 2)];
  }

  const joined: string[] = [];
  for (const [column, cell] of cells.entries()) {
    const before = joined.slice(-CELLS_OF_ONE_PERSON).join(delimiter);
    const lostStart = column !== addressColumn && isCutOffStart(before, cell);
    const lostEnd = ENDS_IN_ADDRESS.test(before) && REST_OF_DOMAIN.test(cell);
    if (lostStart || lostEnd) joined[joined.length - 1] += delimiter + cell;
    else joined.push(cell);
  }
  return joined;
}

/** A delimiter inside the address has pushed its end into the next column. */
function isPushedAside(cells: readonly string[], column: number): boolean {
  const next = column + 1;
  return (
    columnOfAddress(cells) === next && /^[\w.+-]+@/.test(cells[next] ?? '')
  );
}
