import { email } from './schemas/fields';

export interface Address {
  /** The piece as it was written, without the name or punctuation around it. */
  text: string;
  /** Null when the piece is not an address. */
  email: string | null;
}

const INVISIBLE = /\p{Cf}/gu;
// Names are matched up to a length, which keeps a huge paste quick.
const QUOTED_NAME = /["“„«](?:\\"|[^"“”„«»<>\\\n]){0,200}["“”»][ \t]*(?=<)/g;
const NAME_IN_BRACKETS = /(?<=[ >])\([^()@\n]{0,200}\)/g;
/** "Last, First <address>", which Outlook writes without quotes. */
const SURNAME_FIRST = /^[^@<>,.]{1,200},[^@<>,]{1,200}(?=<[^<>]*>\s*$)/;
/** The words before "<address>", back to the previous address. */
const PLAIN_NAME = /(^|[\s>])[^@<>]{0,200}(?=<)/g;
/** A word with an "@" in it. The group makes `split` keep it. */
const ADDRESS_LIKE = /(?<![^\s<>])([^\s<>@]*@[^\s<>]*)/;
/** Leaves out the bullets, quotes, brackets and full stops around a piece. */
const BARE_PIECE = /[\p{L}\p{N}_+@](?:.*[\p{L}\p{N}@])?/su;
const LIST_NUMBER = /^\s*\d{1,3}[.)]\s/;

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

/**
 * Only what is clearly a name is dropped. Other words stay as pieces, since
 * "head coach@example.com" may be one address with a stray space in it.
 */
function splitList(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(QUOTED_NAME, '')
    .replace(NAME_IN_BRACKETS, '')
    .split(/[;\n\r\u2028\u2029]/)
    .map((entry) => entry.replace(LIST_NUMBER, '').replace(SURNAME_FIRST, ''))
    .flatMap((entry) => entry.split(','))
    .flatMap((entry) => entry.replace(PLAIN_NAME, '$1').split(ADDRESS_LIKE))
    .flatMap((piece) => BARE_PIECE.exec(withoutMailto(piece))?.[0] ?? []);
}

function withoutMailto(piece: string): string {
  const address = /^\W*mailto:([^?]*)/i.exec(piece)?.[1];
  return (
    address?.replace(/%[2-7][\da-f]/gi, (escape) =>
      decodeURIComponent(escape)
    ) ?? piece
  );
}
