import { isCutOffStart, isName } from './names';

/** A domain's usual last part. */
export const DOMAIN_END = '(?:com|org|net|edu|[a-z]{2})';

/** Brackets around one "@", or angle brackets around none. The group makes `split` keep them. */
const BRACKETED =
  /(<[^<>@]*@[^<>@]*>|<[^<>@]*>|\([^()<>@]*@[^()<>@]*\)|\[[^[\]<>@]*@[^[\]<>@]*\])/;
/** What parts an address from the next one. */
const GAP = /(@[^\s,;:|/"@]+)(?:[,;](?!\p{Ll})|[\s,;:|/"](?=[^@]*@))/gu;
/** Everything up to the start of an address, which no such mark can be part of. */
const LEAD_IN = /^[^@]*[\s:|"<>()[\]]/;
const ADDRESS_END = /[\s:|"<>()[\]]/;
const LABELLED = /^([^@]*):(.*)/s;
/** Leaves out the bullets, quotes, brackets and full stops around it. */
const BARE = /[\p{L}\p{N}_+@](?:.*[\p{L}\p{N}@])?/su;
const ENDS_AS_DOMAIN = new RegExp(String.raw`[\w-]{2}\.${DOMAIN_END}$`);
/** "example.co uk" and "example.com. br". */
const BROKEN_DOMAIN = new RegExp(
  String.raw`@[^\s@]+\.(?:co|ac)?[ :]${DOMAIN_END} *$`
);

/** The addresses in one cell, good or mistyped, as they were written. */
export function addressesInCell(cell: string): string[] {
  return cell
    .split(BRACKETED)
    .flatMap((part, index) =>
      index % 2 === 1 ? withoutLabel(part.slice(1, -1)) : outsideBrackets(part)
    )
    .map((piece) => BARE.exec(piece)?.[0] ?? '')
    .filter(isMeantAsAddress);
}

/** "dan@school" and "dan.example.org" are. "Dan" and the handle "@dan" are not. */
function isMeantAsAddress(piece: string): boolean {
  return piece.includes('@', 1) || ENDS_AS_DOMAIN.test(piece);
}

/** Between brackets, all but a label such as "Mum:" is the address. */
function withoutLabel(text: string): string {
  const [, label = '', address = text] = LABELLED.exec(text) ?? [];
  return isCutOffStart(label, address) ? text : address;
}

function outsideBrackets(text: string): string[] {
  return text.replace(GAP, '$1\n').split('\n').map(withoutName);
}

/** Words that may be part of an address stay, and make it a mistake for the user to mend. */
function withoutName(entry: string): string {
  const before = LEAD_IN.exec(entry)?.[0] ?? '';
  const [address = ''] = entry.slice(before.length).split(ADDRESS_END);
  const after = entry.slice(before.length + address.length);
  const isWhole =
    /^[^@]+@.+\.\p{L}/u.test(address) && !BROKEN_DOMAIN.test(entry);
  const standsAlone = isName(before, address) && !after.includes('@');
  return isWhole && standsAlone ? address : entry;
}
