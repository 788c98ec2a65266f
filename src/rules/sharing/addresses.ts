import * as z from 'zod';
import { email } from '../schemas/fields';
import { withoutInvisibles } from '../text';

export interface Address {
  /** The piece as it was written, without the name or punctuation around it. */
  text: string;
  /** Null when the piece is not an address. */
  email: string | null;
}

const MAILTO_LINK = /mailto:[^\s<>]*/gi;
// Names are matched up to a length, which keeps a huge paste quick.
const QUOTED_NAME = /["“„«](?:\\"|[^"“”„«»<>\\\n]){0,200}["“”»][ \t]*(?=<)/g;
const NAME_IN_BRACKETS = /(?<=[ >])\([^()@\n]{0,200}\)/g;
/** "Last, First <address>", which Outlook writes without quotes. */
const SURNAME_FIRST = /^[^@<>,.]{1,200},[^@<>,]{1,200}(?=<[^<>]*>\s*$)/;
/** The words after an address, and the "<" that shows them to be the next one's name. */
const WORDS = /(?:^|[\s>])[^@<>]*<?/g;
/** A word with an "@" in it. The group makes `split` keep it. */
const ADDRESS_LIKE = /(?<![^\s<>])([^\s<>@]*@[^\s<>]*)/;
/** Leaves out the bullets, quotes, brackets and full stops around a piece. */
const BARE_PIECE = /[\p{L}\p{N}_+@](?:.*[\p{L}\p{N}@])?/su;
const LIST_NUMBER = /^\s*\d{1,3}[.)]\s/;
/** A spreadsheet's cell that holds a name or a number. */
const NAME_CELL = /^[^@.]*$/;
/** "head coach@example.com" may be one address with a stray space, and its end a stranger's. */
const SPACE_IN_ADDRESS =
  /^[^@<>]*[\p{L}\p{N}][._+-]? +[^\s@<>]+@[^\s@<>]*\s*$/u;

/** The addresses in what someone typed or pasted, in order and without repeats. */
export function readAddresses(text: string): Address[] {
  const addresses = new Map<string, Address>();
  for (const piece of splitList(text)) {
    const address = email.safeParse(piece).data ?? null;
    const key = address ?? piece.toLowerCase();
    if (!addresses.has(key))
      addresses.set(key, { text: piece, email: address });
  }
  return [...addresses.values()];
}

/** One address, which may come with a name or "mailto:" around it. */
export const pastedEmail = z
  .string()
  .overwrite((text) =>
    readAddresses(text)
      .map((piece) => piece.text)
      .join(' ')
  )
  .pipe(email);

/** Only what is clearly a name is dropped. Other words stay as pieces, to be reported. */
function splitList(text: string): string[] {
  return withoutInvisibles(text)
    .normalize('NFKC')
    .replace(MAILTO_LINK, fromMailto)
    .replace(QUOTED_NAME, '')
    .replace(NAME_IN_BRACKETS, '')
    .split(/[;\n\r\u2028\u2029]/)
    .flatMap(withoutNameCells)
    .map((entry) => entry.replace(LIST_NUMBER, '').replace(SURNAME_FIRST, ''))
    .flatMap((entry) => entry.split(','))
    .flatMap((entry) =>
      SPACE_IN_ADDRESS.test(entry)
        ? entry
        : withoutNames(entry).split(ADDRESS_LIKE)
    )
    .flatMap((piece) => BARE_PIECE.exec(piece)?.[0] ?? []);
}

function withoutNameCells(line: string): string[] {
  if (!line.includes('@')) return [line];
  return line.split('\t').filter((cell) => !NAME_CELL.test(cell));
}

function withoutNames(entry: string): string {
  return entry.replace(WORDS, (words) => (words.endsWith('<') ? '<' : words));
}

function fromMailto(link: string): string {
  return link
    .replace(/mailto:|\?[^,;]*/gi, '')
    .replace(/%[2-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
}
