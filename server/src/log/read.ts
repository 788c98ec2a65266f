import type { MonthRange } from '@/rules/schemas/log';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne, type Database } from '../database/query';

/** The entry called `stored`, as the API gives it. */
export const ENTRY_ANSWER = `
  stored.id, to_char(stored.day, 'YYYY-MM-DD') AS day, stored.pose_id, stored.label,
  stored.side, stored.note, stored.photo_key,
  iso(stored.created_at) AS created_at, iso(stored.updated_at) AS updated_at`;

const OWN_ROWS = 'log_entries stored WHERE user_id = $1 AND deleted_at IS NULL';

/** The latest day first, and each day's entries in the order logged. */
const LOG_ORDER = 'stored.day DESC, stored.created_at, stored.id';

/** User $1's entries. */
export const OWN_ENTRIES = `SELECT ${ENTRY_ANSWER} FROM ${OWN_ROWS} ORDER BY ${LOG_ORDER}`;

const LIST_ENTRIES = asJson(`SELECT ${jsonList(OWN_ENTRIES)} AS entries`);

// Of the rows themselves, so it also tells of an edit by staff or a restored backup.
const DIGEST = 'to_hex(bit_xor(hash_record_extended(stored, 0)))';

const ENTRIES = `json_agg((SELECT entry FROM (SELECT ${ENTRY_ANSWER}) entry) ORDER BY ${LOG_ORDER})`;

const LIST_DIGESTS = asJson(`SELECT ${byMonth(DIGEST, OWN_ROWS)} AS digests`);

const LIST_MONTHS = asJson(
  `SELECT ${byMonth(
    `json_build_object('digest', ${DIGEST}, 'entries', ${ENTRIES})`,
    `${OWN_ROWS} AND day >= $2 AND day < $3::date + interval '1 month'`
  )} AS months`
);

export function listEntries(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_ENTRIES, [userId]);
}

export function listDigests(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_DIGESTS, [userId]);
}

export function listMonths(
  db: Database,
  userId: string,
  { from, to }: MonthRange
): Promise<JsonRow> {
  return queryOne(db, LIST_MONTHS, [userId, `${from}-01`, `${to}-01`]);
}

/** An expression for a JSON object with the aggregate of each month's rows. */
function byMonth(aggregate: string, rows: string): string {
  return `(
    SELECT coalesce(json_object_agg(to_char(month, 'YYYY-MM'), value ORDER BY month), '{}')
    FROM (
      SELECT date_trunc('month', day::timestamp) AS month, ${aggregate} AS value
      FROM ${rows} GROUP BY month
    ) months)`;
}
