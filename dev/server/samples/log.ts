import type { ClientBase } from 'pg';
import { query } from '../../../server/src/database/query';

const NOTES = {
  learning: ['First try, on the low hoop', '', 'Slips when I reach back'],
  competent: ['In and out without a spot', '', 'Both sides fine'],
  mastered: ['Held it for a whole chorus', '', 'Clean three times in a row'],
};

// An entry for each change of status, saved along with it.
const ADD_ENTRIES = `
  INSERT INTO log_entries (id, user_id, day, pose_id, side, note, created_at, updated_at)
  SELECT gen_random_uuid(), user_id, at AT TIME ZONE $3, pose_id,
    ('{left,right}'::side[])[place % 7], $2::jsonb -> status ->> (place % 3), at, at
  FROM (
    SELECT user_id, pose_id, change.*, row_number() OVER (ORDER BY at)::int AS place
    FROM pose_progress, jsonb_to_recordset(history) AS change (status text, at timestamptz)
    WHERE user_id = $1
  ) changes`;

const ADD_TYPED_LINE = `
  INSERT INTO log_entries (id, user_id, day, label, note)
  SELECT gen_random_uuid(), $1, max(day), 'The roll from Lion', 'Ask for its name'
  FROM log_entries WHERE user_id = $1 HAVING count(*) > 0`;

// The catalog's pictures stand in for the trainee's own.
const ADD_PHOTOS = `
  WITH taken AS (
    SELECT e.id, photo_keys[(row_number() OVER (PARTITION BY slug ORDER BY day DESC))::int] AS source
    FROM log_entries e JOIN poses ON poses.id = pose_id WHERE user_id = $1 AND slug = ANY ($2)
  ), copied AS (
    INSERT INTO media (key, content_type, data, owner_id, is_private)
    SELECT 'sample-' || id, content_type, data, $1, true FROM taken JOIN media ON key = source
    RETURNING key
  )
  UPDATE log_entries SET photo_key = key FROM copied WHERE key = 'sample-' || id`;

const PHOTOGRAPHED = ['gazelle', 'mermaid', 'man-in-the-moon'];

/** Writes the log of the classes in which the user got their statuses. */
export async function addLog(db: ClientBase, userId: string): Promise<void> {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await query(db, ADD_ENTRIES, [userId, NOTES, timeZone]);
  await query(db, ADD_TYPED_LINE, [userId]);
  await query(db, ADD_PHOTOS, [userId, PHOTOGRAPHED]);
}
