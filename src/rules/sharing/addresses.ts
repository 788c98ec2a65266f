import * as z from 'zod';
import { email } from '../schemas/fields';
import { withoutInvisibles } from '../text';
import { addressesInCell } from './cell';
import { clarifyList } from './lists';
import { splitIntoCells } from './rows';

export interface Address {
  /** As it was written, without the name or punctuation around it. */
  text: string;
  /** Null when it is mistyped. */
  email: string | null;
}

interface PastedList {
  /** In order, and without repeats. */
  addresses: Address[];
  /** The lines that hold words but no address, such as a header. */
  skipped: string[];
}

const LINE_BREAK = /[\n\r\u0085\u2028\u2029]/;
const HAS_WORDS = /[\p{L}\p{N}]/u;
const WEB_LINK = /(?:^|\s)www\.[^\s@,;]+(?=\s|$)|https?:\/\/[^\s,;]*/gi;
const MAILTO_LINK = /mailto:[^\s<>]*/gi;
/** Matched up to a length, which keeps a huge paste quick. */
const QUOTED_NAME = /["“„«](?:\\"|[^"“”„«»<>\\]){1,200}["“”»] *(?=<)/g;
/** "and" after an address, in the app's languages. */
const AND =
  /(@[^\s,;@]+)(?:,? +(?:and|or)| +(?:und|et|en|[aeiyиі]|та|και)) +(?=[^\s@]+@)/g;

/** Reads what someone typed or pasted. Names, dates and numbers are left out, and are no mistakes. */
export function readList(text: string): PastedList {
  const lines = withoutInvisibles(text)
    .normalize('NFKC')
    .split(LINE_BREAK)
    .filter((line) => HAS_WORDS.test(line));
  const rows = splitIntoCells(clarifyList(lines.map(tidy)));
  const found = rows.map((cells) => cells.flatMap(addressesInCell));
  return {
    addresses: judgeAddresses(found.flat()),
    skipped: lines.filter((_, index) => found[index]?.length === 0),
  };
}

export function readAddresses(text: string): Address[] {
  return readList(text).addresses;
}

/** Checks each as the server would, and keeps the first of any repeats. */
export function judgeAddresses(texts: readonly string[]): Address[] {
  const addresses = new Map<string, Address>();
  for (const text of texts) {
    const address = email.safeParse(text).data ?? null;
    const key = address ?? text.toLowerCase();
    if (!addresses.has(key)) addresses.set(key, { text, email: address });
  }
  return [...addresses.values()];
}

/** One address, which may come with a name or "mailto:" around it. */
export const pastedEmail = z
  .string()
  .overwrite((text) =>
    readAddresses(text)
      .map((address) => address.text)
      .join(' ')
  )
  .pipe(email);

function tidy(line: string): string {
  return line
    .replace(WEB_LINK, ' ')
    .replace(MAILTO_LINK, fromMailto)
    .replace(QUOTED_NAME, '')
    .replace(AND, '$1 ');
}

function fromMailto(link: string): string {
  return link
    .replace(/mailto:|\?[^,;]*/gi, '')
    .replace(/%[2-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
}
