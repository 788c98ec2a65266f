import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import type { Block } from '@/rules/schemas/share';
import { lockUser } from '../database/locks';
import { query, transaction } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';

const FILE_REPORT = `
  INSERT INTO reports (share_id, reporter_id, sender_id, flow)
  SELECT s.id, s.recipient_id, s.sender_id, to_jsonb(flow)
  FROM flow_shares s
  JOIN (SELECT ${SHARED_FLOW_FIELDS} FROM flows f) flow ON flow.id = s.flow_id
  WHERE s.id = $1
  ON CONFLICT DO NOTHING`;

/**
 * Files a report for staff, removes the share and blocks its sender. An ended
 * share can be reported too, so that revoking is no way to dodge a report.
 */
export function reportShare(
  pool: Pool,
  userId: string,
  shareId: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const [sender] = await query<{ id: string }>(
      db,
      `SELECT sender.id FROM flow_shares s JOIN profiles sender ON sender.id = s.sender_id
       WHERE s.recipient_id = $1 AND s.id = $2 FOR KEY SHARE OF sender`,
      [userId, shareId]
    );
    if (!sender) throw new Refusal('share_gone');

    await query(db, FILE_REPORT, [shareId]);
    await query(
      db,
      'UPDATE flow_shares SET left_at = coalesce(left_at, now()) WHERE id = $1',
      [shareId]
    );
    await query(
      db,
      'INSERT INTO blocks (user_id, sender_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, sender.id]
    );
  });
}

export function listBlocks(pool: Pool, userId: string): Promise<Block[]> {
  return query(
    pool,
    `SELECT b.id, sender.display_name AS sender_name, iso(b.created_at) AS created_at
     FROM blocks b JOIN profiles sender ON sender.id = b.sender_id
     WHERE b.user_id = $1 ORDER BY b.created_at DESC, b.id`,
    [userId]
  );
}

export async function unblock(
  pool: Pool,
  userId: string,
  blockId: string
): Promise<void> {
  const [removed] = await query(
    pool,
    'DELETE FROM blocks WHERE user_id = $1 AND id = $2 RETURNING id',
    [userId, blockId]
  );
  if (!removed) throw new Refusal('not_found');
}
