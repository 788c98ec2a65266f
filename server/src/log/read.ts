import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne, type Database } from '../database/query';

/** The entry called `stored`, as the API gives it. */
export const ENTRY_ANSWER = `
  stored.id, to_char(stored.day, 'YYYY-MM-DD') AS day, stored.pose_id, stored.label,
  stored.side, stored.note, stored.photo_key,
  iso(stored.created_at) AS created_at, iso(stored.updated_at) AS updated_at`;

/** User $1's entries: the latest day first, and each day's in the order logged. */
export const OWN_ENTRIES = `
  SELECT ${ENTRY_ANSWER} FROM log_entries stored WHERE user_id = $1 AND deleted_at IS NULL
  ORDER BY stored.day DESC, stored.created_at, stored.id`;

const LIST_ENTRIES = asJson(`SELECT ${jsonList(OWN_ENTRIES)} AS entries`);

export function listEntries(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_ENTRIES, [userId]);
}
