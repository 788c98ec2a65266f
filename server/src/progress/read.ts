import { progressChangeSchema } from '@/rules/schemas/progress';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne, type Database } from '../database/query';

/** The columns that the user writes. Each has a stamp beside it. */
export const PROGRESS_COLUMNS = progressChangeSchema
  .omit({ pose_id: true, updated_at: true })
  .keyof().options;

export const PROGRESS_FIELDS = `
  pose_id, ${PROGRESS_COLUMNS.join()}, history,
  iso(status_changed_at) AS status_changed_at, iso(updated_at) AS updated_at`;

/** User $1's rows. In a fixed order, so that the same rows have the same ETag. */
export const OWN_PROGRESS = `
  SELECT ${PROGRESS_FIELDS} FROM pose_progress WHERE user_id = $1 ORDER BY pose_id`;

const LIST_PROGRESS = asJson(`SELECT ${jsonList(OWN_PROGRESS)} AS progress`);

export function listProgress(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_PROGRESS, [userId]);
}
