import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { EntryChange, LogEntry, LogList } from '@/rules/schemas/log';
import { accepted, minutesFromNow } from './flows';
import type { HttpClient } from './http';

const FIVE_YEARS_IN_DAYS = 1826;

/** Logs a typed line, written an hour ago so that later edits win. */
export function createEntry(
  user: HttpClient,
  fields: Partial<EntryChange> = {}
): Promise<LogEntry> {
  return accepted(
    user.put<LogEntry>(`/log/${randomUUID()}`, {
      day: '2026-03-09',
      label: 'The roll from Lion',
      updated_at: minutesFromNow(-60),
      ...fields,
    })
  );
}

export async function entriesOf(user: HttpClient): Promise<LogEntry[]> {
  return (await accepted(user.get<LogList>('/log'))).entries;
}

/** Spreads entries over five years and the whole catalog, straight in the database. */
export async function insertEntries(
  pool: Pool,
  userId: string,
  count: number
): Promise<void> {
  await pool.query(
    `INSERT INTO log_entries (id, user_id, day, pose_id, note)
     SELECT gen_random_uuid(), $1, current_date - n * $3 / $2, ids[1 + n % cardinality(ids)],
       'Slips when I reach back'
     FROM generate_series(0, $2 - 1) n, (SELECT array_agg(id) AS ids FROM poses) catalog`,
    [userId, count, FIVE_YEARS_IN_DAYS]
  );
}
