import { Refusal } from '@/rules/refusals';
import type { ProgressChange } from '@/rules/schemas/progress';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { editStamp, setIfNewer, stamped } from '../database/lastWriteWins';
import { query, queryOne, type Database } from '../database/query';

const PROGRESS_FIELDS = `
  pose_id, status, is_favorite, note,
  iso(status_changed_at) AS status_changed_at, iso(updated_at) AS updated_at`;

const LIST_PROGRESS = asJson(`
  SELECT ${jsonList(`SELECT ${PROGRESS_FIELDS} FROM pose_progress WHERE user_id = $1`)} AS progress`);

export const CHANGE_PROGRESS = `
  WITH changed AS (
    INSERT INTO pose_progress AS stored (
      user_id, pose_id, updated_at, status, status_stamp, status_changed_at,
      is_favorite, is_favorite_stamp, note, note_stamp
    )
    SELECT $1, id, $3,
      $4::pose_status, coalesce($5::timestamptz, '-infinity'),
      CASE WHEN $4 IS NOT NULL THEN $5 END,
      coalesce($6, false), coalesce($7::timestamptz, '-infinity'),
      coalesce($8, ''), coalesce($9::timestamptz, '-infinity')
    FROM poses WHERE id = $2
    ON CONFLICT (user_id, pose_id) DO UPDATE SET
      ${setIfNewer('status', '$4', '$5')},
      ${setIfNewer('is_favorite', '$6', '$7')},
      ${setIfNewer('note', '$8', '$9')},
      status_changed_at = CASE
        WHEN $5 >= stored.status_stamp AND $4 IS DISTINCT FROM stored.status THEN $5
        ELSE stored.status_changed_at END,
      updated_at = greatest(stored.updated_at, $5, $7, $9)
    RETURNING *
  )
  ${asJson(`SELECT ${PROGRESS_FIELDS} FROM changed`)}`;

export function listProgress(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_PROGRESS, [userId]);
}

export async function changeProgress(
  db: Database,
  userId: string,
  change: ProgressChange
): Promise<JsonRow> {
  const stamp = editStamp(change.updated_at);
  const [progress] = await query<JsonRow>(db, CHANGE_PROGRESS, [
    userId,
    change.pose_id,
    stamp,
    ...stamped(change.status, stamp),
    ...stamped(change.is_favorite, stamp),
    ...stamped(change.note, stamp),
  ]);
  if (!progress) throw new Refusal('unknown_pose');
  return progress;
}
