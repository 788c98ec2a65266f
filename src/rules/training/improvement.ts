import type { LogEntry } from '../schemas/log';
import {
  STATUSES,
  type HistoryItem,
  type ProgressByPose,
  type Status,
} from '../schemas/progress';
import { addDays, dayOf, monthOf, startOfWeek } from './days';
import { statusAfter } from './history';
import { entriesIn, entriesWhere, type Log } from './log';

export const WEEKS_SHOWN = 12;

/** One tap on Save stamps an entry and its status well within this. */
const SAME_SAVE_MS = 2000;

export type DatedChange = HistoryItem & { day: string };

interface MonthFigures {
  days: number;
  /** Different poses and typed lines. */
  poses: number;
  /** Poses whose status is higher than when the month began. */
  movedUp: number;
}

function wasSavedWith({ at }: HistoryItem, entry: LogEntry): boolean {
  return Math.abs(Date.parse(entry.created_at) - Date.parse(at)) < SAME_SAVE_MS;
}

/** The status that the pose got with this entry, or else on its day. */
export function statusReached(
  entry: LogEntry,
  history: readonly HistoryItem[]
): Status | null {
  return statusAfter(
    history.filter(
      (change) => wasSavedWith(change, entry) || dayOf(change.at) === entry.day
    )
  );
}

/**
 * A pose's history by calendar day. A status saved with an entry dates from that
 * entry's day, but never from before the change that it follows.
 */
export function datedHistory(
  history: readonly HistoryItem[],
  entries: readonly LogEntry[]
): DatedChange[] {
  let day = '';
  return history.map((change) => {
    const entry = entries.find((one) => wasSavedWith(change, one));
    const ownDay = entry?.day ?? dayOf(change.at);
    if (ownDay > day) day = ownDay;
    return { ...change, day };
  });
}

export function daysTrained(log: Log, month: string): number {
  return new Set(entriesIn(log, month).map(({ day }) => day)).size;
}

export function monthFigures(
  log: Log,
  progress: ProgressByPose,
  month: string
): MonthFigures {
  const names = entriesIn(log, month).map(
    ({ pose_id, label }) => pose_id ?? label?.toLowerCase()
  );
  return {
    days: daysTrained(log, month),
    poses: new Set(names).size,
    movedUp: countMovedUp(log, progress, month),
  };
}

function countMovedUp(
  log: Log,
  progress: ProgressByPose,
  month: string
): number {
  // What was saved before this belongs to an earlier month in every time zone.
  const eve = addDays(`${month}-01`, -1);
  const recent = entriesWhere(log, ({ updated_at }) => updated_at >= eve);
  const rankAfter = (changes: HistoryItem[]): number =>
    STATUSES.findIndex((status) => status === statusAfter(changes));

  return Object.values(progress).filter(({ pose_id, history }) => {
    const dated = datedHistory(
      history.filter(({ at }) => at >= eve),
      recent.filter((entry) => entry.pose_id === pose_id)
    );
    const inMonth = dated.filter(({ day }) => monthOf(day) >= month).length;
    return (
      rankAfter(history) > rankAfter(history.slice(0, history.length - inMonth))
    );
  }).length;
}

/** How many entries each of the last weeks has. This week is last. */
export function entriesByWeek(log: Log, today: string): number[] {
  return Array.from({ length: WEEKS_SHOWN }, (_, index) => {
    const first = addDays(startOfWeek(today), 7 * (index + 1 - WEEKS_SHOWN));
    const last = addDays(first, 6);
    return [...new Set([monthOf(first), monthOf(last)])]
      .flatMap((month) => entriesIn(log, month))
      .filter(({ day }) => day >= first && day <= last).length;
  });
}
