import { randomUUID } from 'node:crypto';
import type { ClientBase, Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import { lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { SERVER_LIMITS } from '../limits';
import { IS_IN_USE } from './inUse';

/** Gives the key of the stored JPEG. */
export function storeCover(
  pool: Pool,
  userId: string,
  jpeg: Buffer
): Promise<string> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const key = newCoverKey();
    await query(
      db,
      `INSERT INTO media (key, content_type, data, owner_id)
       VALUES ($1, 'image/jpeg', $2, $3)`,
      [key, jpeg, userId]
    );
    await requireWithinLimits(db, userId);
    return key;
  });
}

/** Gives the user a cover of their own, which outlives the original. */
export async function copyCover(
  db: ClientBase,
  userId: string,
  originalKey: string
): Promise<string | null> {
  const [copy] = await query<{ key: string }>(
    db,
    `INSERT INTO media (key, content_type, data, owner_id)
     SELECT $1, content_type, data, $2 FROM media WHERE key = $3 AND NOT is_private RETURNING key`,
    [newCoverKey(), userId, originalKey]
  );
  await requireWithinLimits(db, userId);
  return copy?.key ?? null;
}

/** Whether the cover is this user's. If so, it is now safe from the sweep. */
export async function claimCover(
  db: ClientBase,
  userId: string,
  key: string
): Promise<boolean> {
  const claimed = await query(
    db,
    'UPDATE media SET used_at = now() WHERE owner_id = $1 AND key = $2 RETURNING key',
    [userId, key]
  );
  return claimed.length > 0;
}

/** Call before a flow loses its cover, so that its unused days count from now. */
export async function releaseCover(
  db: ClientBase,
  userId: string,
  flowId: string
): Promise<void> {
  await query(
    db,
    `UPDATE media SET used_at = now()
     WHERE owner_id = $1 AND key = (SELECT cover_key FROM flows WHERE id = $2)`,
    [userId, flowId]
  );
}

function newCoverKey(): string {
  return `cover-${randomUUID()}.jpg`;
}

/** Call after adding a picture. A refusal undoes the transaction. */
async function requireWithinLimits(
  db: ClientBase,
  userId: string
): Promise<void> {
  const { bytes, unused } = await queryOne<{ bytes: number; unused: number }>(
    db,
    `SELECT coalesce(sum(octet_length(data)), 0)::float AS bytes,
       count(*) FILTER (WHERE NOT ${IS_IN_USE})::int AS unused
     FROM media WHERE owner_id = $1`,
    [userId]
  );
  if (bytes > SERVER_LIMITS.pictureBytesPerAccount)
    throw new Refusal('too_many_pictures');
  if (unused > SERVER_LIMITS.unusedCovers) throw new Refusal('too_many_covers');
}
