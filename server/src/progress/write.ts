import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import type { ProgressChange } from '@/rules/schemas/progress';
import { asJson, type JsonRow } from '../database/json';
import { editStamp, setIfNewer } from '../database/lastWriteWins';
import { query } from '../database/query';
import { together } from '../database/together';
import { PROGRESS_COLUMNS, PROGRESS_FIELDS } from './read';

/** An edit, as the row that it makes for a pose that has none. */
type NewRow = Record<string, unknown> & { user_id: string; pose_id: string };

/** The stamp of a field that an edit leaves out. */
const NEVER = '-infinity';

const ROW_COLUMNS = `
  user_id, pose_id, updated_at, status_changed_at, status_edits,
  ${PROGRESS_COLUMNS.map((column) => `${column}, ${column}_stamp`).join()}`;

const stampOf = (column: string): string =>
  `nullif(excluded.${column}_stamp, '${NEVER}')`;

// An unknown pose gives no row. The order keeps two such statements from waiting for each other.
// A status that loses is kept among the edits too: it has its place in the history.
export const SAVE_ROWS = `
  INSERT INTO pose_progress AS stored (${ROW_COLUMNS})
  SELECT ${ROW_COLUMNS} FROM json_populate_recordset(NULL::pose_progress, $1)
  WHERE (SELECT true FROM poses WHERE id = pose_id) ORDER BY user_id, pose_id
  ON CONFLICT (user_id, pose_id) DO UPDATE SET
    ${PROGRESS_COLUMNS.map((column) => setIfNewer(column, `excluded.${column}`, stampOf(column))).join()},
    updated_at = greatest(stored.updated_at, excluded.updated_at),
    status_edits = trim_status_edits(stored.status_edits || excluded.status_edits),
    status_changed_at = CASE
      WHEN ${stampOf('status')} >= stored.status_stamp AND excluded.status IS DISTINCT FROM stored.status
      THEN excluded.status_stamp ELSE stored.status_changed_at END
  RETURNING user_id, pose_id, (${asJson(`SELECT ${PROGRESS_FIELDS}`)})`;

/** Gives a function that saves an edit. Edits that arrive together share one statement, and so one commit. */
export function createProgressWriter(
  pool: Pool
): (userId: string, change: ProgressChange) => Promise<JsonRow> {
  const save = together(async (rows: readonly NewRow[]) => {
    const saved = await query<NewRow & JsonRow>(pool, SAVE_ROWS, [
      JSON.stringify(rows),
    ]);
    return rows.map(({ user_id, pose_id }) =>
      saved.find((row) => row.user_id === user_id && row.pose_id === pose_id)
    );
  });

  return async (userId, change) => {
    const progress = await save(newRow(userId, change));
    if (!progress) throw new Refusal('unknown_pose');
    return progress;
  };
}

export function newRow(userId: string, change: ProgressChange): NewRow {
  const { status } = change;
  const stamp = editStamp(change.updated_at);
  const row: NewRow = {
    is_favorite: false,
    note: '',
    ...change,
    user_id: userId,
    updated_at: stamp,
    status_changed_at: status ? stamp : null,
    status_edits: status === undefined ? {} : { [stamp]: status },
  };
  for (const column of PROGRESS_COLUMNS)
    row[`${column}_stamp`] = change[column] === undefined ? NEVER : stamp;
  return row;
}
