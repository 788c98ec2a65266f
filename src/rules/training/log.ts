import type { LogEntry } from '../schemas/log';
import { monthOf } from './days';

interface Month {
  /** In the log's order. */
  entries: LogEntry[];
  /** The server's digest of just these entries. Null once the phone has changed them. */
  digest: string | null;
}

/** By month, so that a change has one month to store and to fetch. */
export type Log = Record<string, Month>;

/** The latest day first, and each day's entries as they were logged. */
function inLogOrder(a: LogEntry, b: LogEntry): number {
  if (a.day !== b.day) return a.day > b.day ? -1 : 1;
  return a.created_at + a.id < b.created_at + b.id ? -1 : 1;
}

function byMonth(entries: readonly LogEntry[]): Record<string, LogEntry[]> {
  const months: Record<string, LogEntry[]> = {};
  for (const entry of entries) (months[monthOf(entry.day)] ??= []).push(entry);
  return months;
}

export function entriesIn(log: Log, month: string): LogEntry[] {
  return log[month]?.entries ?? [];
}

/** In the log's order. */
export function entriesWhere(
  log: Log,
  isWanted: (entry: LogEntry) => boolean
): LogEntry[] {
  return Object.entries(log)
    .sort(([a], [b]) => (a > b ? -1 : 1))
    .flatMap(([, { entries }]) => entries.filter(isWanted));
}

export function findEntry(log: Log, id: string): LogEntry | undefined {
  return entriesWhere(log, (entry) => entry.id === id)[0];
}

export function countEntries(log: Log): number {
  return Object.values(log).reduce(
    (sum, { entries }) => sum + entries.length,
    0
  );
}

/** The log with the `added` entries in place of the `removed`. Other months stay the very same. */
export function replaceEntries(
  log: Log,
  removed: readonly LogEntry[],
  added: readonly LogEntry[]
): Log {
  const leaving = new Set(removed);
  const arriving = byMonth(added);
  const changed = { ...log };
  for (const month of Object.keys({ ...byMonth(removed), ...arriving })) {
    const kept = entriesIn(log, month).filter((entry) => !leaving.has(entry));
    const entries = [...kept, ...(arriving[month] ?? [])].sort(inLogOrder);
    if (entries.length > 0) changed[month] = { entries, digest: null };
    else delete changed[month];
  }
  return changed;
}

/** Each day, followed by its entries. */
export function underDays(entries: readonly LogEntry[]): (string | LogEntry)[] {
  const rows: (string | LogEntry)[] = [];
  let day: string | undefined;
  for (const entry of entries) {
    if (entry.day !== day) rows.push(entry.day);
    rows.push(entry);
    day = entry.day;
  }
  return rows;
}
