import type { ClientBase } from 'pg';
import { query } from '../database/query';

const CLAIM_PHOTO = `
  UPDATE media SET used_at = now(), is_private = true
  WHERE owner_id = $1 AND key = $2 RETURNING key`;

const RELEASE_PHOTO = `
  UPDATE media SET used_at = now()
  WHERE owner_id = $1 AND key = (SELECT photo_key FROM log_entries WHERE id = $2)`;

/** Whether the picture is this user's. If so, it is now private, and safe from the sweep. */
export async function claimPhoto(
  db: ClientBase,
  userId: string,
  key: string
): Promise<boolean> {
  return (await query(db, CLAIM_PHOTO, [userId, key])).length > 0;
}

/** Call before an entry loses its photo, so that the sweep leaves time to restore it. */
export async function releasePhoto(
  db: ClientBase,
  userId: string,
  entryId: string
): Promise<void> {
  await query(db, RELEASE_PHOTO, [userId, entryId]);
}
