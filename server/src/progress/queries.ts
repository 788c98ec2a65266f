import { Refusal } from '@/rules/refusals';
import {
  progressChangeSchema,
  type ProgressChange,
} from '@/rules/schemas/progress';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { editStamp, sentFields, setIfNewer } from '../database/lastWriteWins';
import { query, queryOne, type Database } from '../database/query';

/** The columns that the user writes. Each has a stamp beside it. */
const PROGRESS_COLUMNS = progressChangeSchema
  .omit({ pose_id: true, updated_at: true })
  .keyof().options;

const PROGRESS_FIELDS = `
  pose_id, ${PROGRESS_COLUMNS.join()}, history,
  iso(status_changed_at) AS status_changed_at, iso(updated_at) AS updated_at`;

/** User $1's rows. In a fixed order, so that the same rows have the same ETag. */
export const OWN_PROGRESS = `
  SELECT ${PROGRESS_FIELDS} FROM pose_progress WHERE user_id = $1 ORDER BY pose_id`;

const LIST_PROGRESS = asJson(`SELECT ${jsonList(OWN_PROGRESS)} AS progress`);

const DATE_NEW_STATUS = `
  status_changed_at = CASE
    WHEN $3 >= stored.status_stamp AND excluded.status IS DISTINCT FROM stored.status THEN $3
    ELSE stored.status_changed_at END`;

// Also one that loses: it has its place in the history.
const KEEP_STATUS_EDIT = `
  status_edits = trim_status_edits(stored.status_edits || excluded.status_edits)`;

/**
 * The statement for an edit of these columns. It takes the user, the pose, the
 * stamp, a new row's `status_changed_at`, and then a value for each column.
 */
export function changeStatement(columns: typeof PROGRESS_COLUMNS): string {
  const names = ['user_id', 'pose_id', 'updated_at', 'status_changed_at'];
  const values = ['$1', 'id', '$3::timestamptz', '$4'];
  const assignments = ['updated_at = greatest(stored.updated_at, $3)'];
  for (const [index, column] of columns.entries()) {
    names.push(column, `${column}_stamp`);
    values.push(`$${5 + index}`, '$3');
    assignments.push(setIfNewer(column, `excluded.${column}`, '$3'));
  }
  if (columns.includes('status')) {
    const status = `$${5 + columns.indexOf('status')}::pose_status`;
    names.push('status_edits');
    values.push(`jsonb_build_object(iso($3), ${status})`);
    assignments.push(DATE_NEW_STATUS, KEEP_STATUS_EDIT);
  }

  return `
    WITH changed AS (
      INSERT INTO pose_progress AS stored (${names.join()})
      SELECT ${values.join()} FROM poses WHERE id = $2
      ON CONFLICT (user_id, pose_id) DO UPDATE SET ${assignments.join()}
      RETURNING *
    )
    ${asJson(`SELECT ${PROGRESS_FIELDS} FROM changed`)}`;
}

export function listProgress(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_PROGRESS, [userId]);
}

export async function changeProgress(
  db: Database,
  userId: string,
  change: ProgressChange
): Promise<JsonRow> {
  const stamp = editStamp(change.updated_at);
  const columns = sentFields(PROGRESS_COLUMNS, change);
  const [progress] = await query<JsonRow>(db, changeStatement(columns), [
    userId,
    change.pose_id,
    stamp,
    change.status ? stamp : null,
    ...columns.map((column) => change[column]),
  ]);
  if (!progress) throw new Refusal('unknown_pose');
  return progress;
}
