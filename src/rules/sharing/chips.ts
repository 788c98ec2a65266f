import { insertedLength } from '../text';
import { judgeAddresses, readAddresses, readList } from './addresses';

/** What an address field holds. */
export interface Chips {
  /** One address each, good or mistyped. */
  chips: string[];
  /** What follows the last chip. */
  typed: string;
  /** The pasted lines that held no address. */
  skipped: string[];
}

export const NO_CHIPS: Chips = { chips: [], typed: '', skipped: [] };

/** A paste becomes chips at once. Typing does at a line break, or at a gap after a whole address. */
export function afterTyping(field: Chips, typed: string): Chips {
  const isPaste = insertedLength(field.typed, typed) > 1;
  const endsEntry = isPaste || /[ ,;]$/.test(typed);
  const isFinished =
    typed.includes('\n') ||
    (endsEntry && readAddresses(typed).some(({ email }) => email));
  return isFinished ? finishTyping({ ...field, typed }) : { ...field, typed };
}

/** Turns the typed text into chips. Text with no address in it stays, to be mended. */
export function finishTyping(field: Chips): Chips {
  const { addresses, skipped } = readList(field.typed);
  if (addresses.length === 0) return { ...field, typed: field.typed.trim() };
  const added = addresses.map(({ text }) => text);
  return {
    chips: withoutRepeats([...field.chips, ...added]),
    typed: '',
    skipped,
  };
}

/** Without a replacement, the chip is removed. */
export function replaceChip(field: Chips, chip: string, by?: string): Chips {
  const chips = field.chips.flatMap((each) =>
    each === chip ? (by ?? []) : each
  );
  return { ...field, chips: withoutRepeats(chips) };
}

/** The addresses that can be sent to. */
export function goodAddresses(chips: readonly string[]): string[] {
  return judgeAddresses(chips).flatMap(({ email }) => email ?? []);
}

export function mistypedAddresses(chips: readonly string[]): string[] {
  return judgeAddresses(chips).flatMap(({ text, email }) =>
    email ? [] : text
  );
}

function withoutRepeats(chips: readonly string[]): string[] {
  return judgeAddresses(chips).map(({ text }) => text);
}
