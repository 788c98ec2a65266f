import type { Pool } from 'pg';
import { Refusal, type RefusalCode } from '@/rules/refusals';
import type { Block } from '@/rules/schemas/share';
import { lockUser } from '../database/locks';
import { query, transaction } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';

/** The statements that report one kind of thing. Each takes its id as $1. */
interface Reporting {
  /** Finds and locks whoever sent it to user $2. */
  findSender: string;
  file: string;
  hide: string;
  gone: RefusalCode;
}

const OF_SHARE: Reporting = {
  findSender: `
    SELECT sender.id FROM flow_shares s JOIN profiles sender ON sender.id = s.sender_id
    WHERE s.id = $1 AND s.recipient_id = $2 FOR KEY SHARE OF sender`,
  file: `
    INSERT INTO reports (share_id, reporter_id, sender_id, flow, message)
    SELECT s.id, s.recipient_id, s.sender_id, to_jsonb(flow), s.message
    FROM flow_shares s
    JOIN (SELECT ${SHARED_FLOW_FIELDS} FROM flows f) flow ON flow.id = s.flow_id
    WHERE s.id = $1
    ON CONFLICT DO NOTHING`,
  hide: 'UPDATE flow_shares SET left_at = coalesce(left_at, now()) WHERE id = $1',
  gone: 'share_gone',
};

const OF_REPLY: Reporting = {
  findSender: `
    SELECT writer.id FROM replies r
    JOIN flow_shares s ON s.id = r.share_id
    JOIN profiles writer ON writer.id = s.recipient_id
    WHERE r.id = $1 AND r.reader_id = $2 FOR KEY SHARE OF writer`,
  file: `
    INSERT INTO reports (reply_id, reporter_id, sender_id, reply)
    SELECT r.id, r.reader_id, s.recipient_id, r.text
    FROM replies r JOIN flow_shares s ON s.id = r.share_id
    WHERE r.id = $1
    ON CONFLICT DO NOTHING`,
  hide: 'UPDATE replies SET hidden_at = coalesce(hidden_at, now()) WHERE id = $1',
  gone: 'not_found',
};

/** An ended share can be reported too, so that revoking is no way to dodge a report. */
export function reportShare(
  pool: Pool,
  userId: string,
  shareId: string
): Promise<void> {
  return report(pool, OF_SHARE, userId, shareId);
}

/** The writer keeps the flow until its owner revokes it. */
export function reportReply(
  pool: Pool,
  userId: string,
  replyId: string
): Promise<void> {
  return report(pool, OF_REPLY, userId, replyId);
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

/** Files a report for staff, hides what was reported and blocks its sender. */
function report(
  pool: Pool,
  { findSender, file, hide, gone }: Reporting,
  userId: string,
  id: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const [sender] = await query<{ id: string }>(db, findSender, [id, userId]);
    if (!sender) throw new Refusal(gone);

    await query(db, file, [id]);
    await query(db, hide, [id]);
    await query(
      db,
      'INSERT INTO blocks (user_id, sender_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, sender.id]
    );
  });
}
