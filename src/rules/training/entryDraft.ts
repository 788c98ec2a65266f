import type { LogEntry } from '../schemas/log';
import { draftEntrySchema, type LogDraft } from './logDraft';

function draftOf(opened: LogEntry): LogDraft {
  return { day: opened.day, entries: [draftEntrySchema.parse(opened)], opened };
}

/** Whether an entry's draft differs from the entry as it was opened. */
export function hasChanges(draft: LogDraft | undefined): boolean {
  return Object.keys(changesIn(draft)).length > 0;
}

/** The draft's changes on the entry as it is now, so that another phone's stay. */
export function draftOn(entry: LogEntry, kept: LogDraft | undefined): LogDraft {
  return { ...draftOf({ ...entry, ...changesIn(kept) }), opened: entry };
}

/** The entry as its draft has it. None if that changes nothing. */
export function draftedEntry(draft: LogDraft): LogEntry | undefined {
  if (!draft.opened || !hasChanges(draft)) return undefined;
  return { ...draft.opened, ...changesIn(draft) };
}

function changesIn(draft: LogDraft | undefined): object {
  if (!draft?.opened) return {};
  const before: Record<string, unknown> = draft.opened;
  const fields = Object.entries({ day: draft.day, ...draft.entries[0] });
  return Object.fromEntries(
    fields.filter(([field, value]) => value !== before[field])
  );
}
