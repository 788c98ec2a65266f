import type { LogEntry } from '../schemas/log';
import { entriesWhere, type Log } from './log';

const RECENT_PHOTOS = 30;

type PhotoEntry = LogEntry & { photo_key: string };

function hasPhoto(entry: LogEntry): entry is PhotoEntry {
  return entry.photo_key !== null;
}

/** Of entries in the log's order, the first with a photo, and the latest if that is another. */
export function firstAndLatestPhoto(
  entries: readonly LogEntry[]
): PhotoEntry[] {
  const photos = entries.filter(hasPhoto);
  const first = photos.find(({ day }) => day === photos.at(-1)?.day);
  const latest = photos.findLast(({ day }) => day === photos[0]?.day);
  if (!first || !latest) return [];
  return first === latest ? [first] : [first, latest];
}

/** The keys of the photos that show without a connection: the most recent, and each pose's first and latest. */
export function photosForOffline(log: Log): string[] {
  const photos = entriesWhere(log, hasPhoto).filter(hasPhoto);
  const byPose: Record<string, PhotoEntry[]> = {};
  for (const entry of photos)
    if (entry.pose_id) (byPose[entry.pose_id] ??= []).push(entry);
  return [
    ...photos.slice(0, RECENT_PHOTOS),
    ...Object.values(byPose).flatMap(firstAndLatestPhoto),
  ].map((entry) => entry.photo_key);
}
