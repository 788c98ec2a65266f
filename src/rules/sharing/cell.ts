/** Brackets around one "@", or angle brackets around none. The group makes `split` keep them. */
const BRACKETED =
  /(<[^<>@]*@[^<>@]*>|<[^<>@]*>|\([^()<>@]*@[^()<>@]*\)|\[[^[\]<>@]*@[^[\]<>@]*\])/;
/** What parts an address from the next address or name. */
const GAP = /(@[^\s,;@]+)(?:;|,(?!\p{Ll})|[\s,](?=[^@]*@))/gu;
/** Everything up to the start of an address, which no such mark can be part of. */
const LEAD_IN = /^[^@]*[\s:|"<>()[\]]/;
const ADDRESS_END = /[\s:|"<>()[\]]/;
const LABEL = /^[^@]*:/;
/** Leaves out the bullets, quotes, brackets and full stops around it. */
const BARE = /[\p{L}\p{N}_+@](?:.*[\p{L}\p{N}@])?/su;
const ENDS_AS_DOMAIN = /[\w-]{2}\.(?:com|org|net|edu|[a-z]{2})$/;

/** The addresses in one cell, good or mistyped, as they were written. */
export function addressesInCell(cell: string): string[] {
  return cell
    .split(BRACKETED)
    .flatMap((part, index) =>
      index % 2 === 1 ? part.replace(LABEL, '') : outsideBrackets(part)
    )
    .map((piece) => BARE.exec(piece)?.[0] ?? '')
    .filter(isMeantAsAddress);
}

/** "dan@school" and "dan.example.org" are. "Dan" and the handle "@dan" are not. */
function isMeantAsAddress(piece: string): boolean {
  return piece.includes('@', 1) || ENDS_AS_DOMAIN.test(piece);
}

function outsideBrackets(text: string): string[] {
  return text.replace(GAP, '$1\n').split('\n').map(withoutName);
}

/** Words that may be part of the address stay, and make it a mistake for the user to mend. */
function withoutName(entry: string): string {
  const before = LEAD_IN.exec(entry)?.[0] ?? '';
  const [address = ''] = entry.slice(before.length).split(ADDRESS_END);
  const isWhole = /^[^@]+@.+\.\p{L}/u.test(address);
  return isWhole && isName(before, address) ? address : entry;
}

/** "Pia Roe" is, before pia@example.org. Before smith@example.org, "anna" may be the address's start. */
function isName(before: string, address: string): boolean {
  const words = before.trim().split(/\s+/);
  const last = words.at(-1) ?? '';
  const mayStartAddress = /[a-z]/i.test(last) && /[\p{L}\d.,_+-]$/u.test(last);
  if (!mayStartAddress) return true;

  const [local = ''] = address.split('@');
  const localWords = plain(local).split(/[^a-z]+/);
  const isInAddress = (word: string): boolean =>
    localWords.includes(plain(word));
  if (!isCapitalized(last))
    return words.filter((word) => !isCapitalized(word)).some(isInAddress);

  const isFullName = words.filter(isCapitalized).length > 1;
  const continuesName = /^\p{Lu}\p{Ll}+$/u.test(local);
  return (isFullName && !continuesName) || words.some(isInAddress);
}

function isCapitalized(word: string): boolean {
  return /^\P{L}*\p{Lu}/u.test(word);
}

function plain(word: string): string {
  return word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
