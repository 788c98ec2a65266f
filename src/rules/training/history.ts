import type { HistoryItem, Progress, Status } from '../schemas/progress';

const KEPT_CHANGES = 50;
const CORRECTION_MS = 60_000;

/**
 * The changes that these edits of a pose's status add up to, oldest first.
 * PostgreSQL's history_of is the same rule, and a test holds them together.
 */
export function historyOf(edits: readonly HistoryItem[]): HistoryItem[] {
  // Of two edits with one stamp, the one that came later wins.
  const byStamp = new Map(edits.map((edit) => [edit.at, edit]));
  return [...byStamp.values()]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .reduce(withEdit, []);
}

function isWithinAMinute(a: string, b: string): boolean {
  return Math.abs(Date.parse(a) - Date.parse(b)) < CORRECTION_MS;
}

function withEdit(history: HistoryItem[], edit: HistoryItem): HistoryItem[] {
  if (edit.status === statusAfter(history)) return history;

  const last = history.at(-1);
  const isCorrection = last && isWithinAMinute(last.at, edit.at);
  const settled = isCorrection ? history.slice(0, -1) : history;
  if (edit.status === statusAfter(settled)) return settled;
  return [...settled, edit].slice(-KEPT_CHANGES);
}

export function statusAfter(history: readonly HistoryItem[]): Status | null {
  return history.at(-1)?.status ?? null;
}

/** When the status last changed. A slip that was put right at once does not count. */
export function statusSince(row: Progress): string | null {
  return row.history.at(-1)?.at ?? row.status_changed_at;
}
