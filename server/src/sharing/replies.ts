import type { ClientBase, Pool } from 'pg';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { NewReply, Reply, SentReply } from '@/rules/schemas/reply';
import type { Context } from '../context';
import { query, queryOne, transaction } from '../database/query';
import { requireOwnFlow } from '../flows/read';
import { SERVER_LIMITS } from '../limits';
import { announceReply } from '../push/announce';

const SENT_REPLY_FIELDS =
  'id, share_id, item_id, text, iso(created_at) AS created_at';

// Makes a share's replies take turns with each other, and with its ending.
const LOCK_SHARE =
  'SELECT FROM flow_shares WHERE recipient_id = $1 AND id = $2 FOR NO KEY UPDATE';

const FIND_UNLESS_ENDED =
  'SELECT FROM received_shares WHERE recipient_id = $1 AND id = $2';

// A blocked writer's reply is hidden from the start, and they cannot tell.
const ADD_REPLY = `
  INSERT INTO replies (id, share_id, reader_id, text, item_id, hidden_at)
  SELECT $2, s.id, s.sender_id, $3,
    (SELECT id FROM flow_items WHERE flow_id = s.flow_id AND id = $4),
    (SELECT now() FROM blocks WHERE user_id = s.sender_id AND sender_id = s.recipient_id)
  FROM flow_shares s WHERE s.id = $1
  ON CONFLICT DO NOTHING RETURNING ${SENT_REPLY_FIELDS}`;

/** Selects the replies in the inbox of user $1. Each writer is cut first, so that none can crowd out the rest. */
export const INBOX_REPLIES = selectReplies(`
  SELECT * FROM (
    SELECT *, row_number() OVER (PARTITION BY writer_id ORDER BY created_at DESC, id) AS place
    FROM received_replies WHERE reader_id = $1
  ) by_writer
  WHERE place <= ${SERVER_LIMITS.inboxRepliesPerWriter}
  ORDER BY created_at DESC, id LIMIT ${SERVER_LIMITS.inboxReplies}`);

const FLOW_REPLIES = selectReplies(
  'SELECT * FROM received_replies WHERE flow_id = $1'
);

/**
 * Allowed on every plan. A repeated request changes nothing, and a reply to a
 * step that has been removed since goes to the whole flow.
 */
export function sendReply(
  { pool, services }: Context,
  userId: string,
  shareId: string,
  { id, text, item_id }: NewReply
): Promise<SentReply> {
  return transaction(pool, async (db) => {
    await requireShare(db, LOCK_SHARE, [userId, shareId]);
    const [repeated] = await query<SentReply>(
      db,
      `SELECT ${SENT_REPLY_FIELDS} FROM replies WHERE share_id = $1 AND id = $2`,
      [shareId, id]
    );
    if (repeated) return repeated;

    await requireShare(db, FIND_UNLESS_ENDED, [userId, shareId]);
    await requireRoomForReply(db, shareId);
    const [added] = await query<SentReply>(db, ADD_REPLY, [
      shareId,
      id,
      text,
      item_id,
    ]);
    // A reply to another share has the id.
    if (!added) throw new Refusal('not_found');
    await announceReply(db, services.push, id);
    return added;
  });
}

export async function listReplies(
  pool: Pool,
  userId: string,
  flowId: string
): Promise<Reply[]> {
  await requireOwnFlow(pool, userId, flowId);
  return query(pool, FLOW_REPLIES, [flowId]);
}

/** `rows` selects from the view `received_replies`. */
function selectReplies(rows: string): string {
  return `
    SELECT r.id, r.share_id, r.flow_id, f.title AS flow_title, writer.display_name AS sender_name,
      (SELECT id FROM flow_items WHERE flow_id = r.flow_id AND id = r.item_id) AS item_id,
      r.text, iso(r.created_at) AS created_at, iso(r.seen_at) AS seen_at
    FROM (${rows}) r
    JOIN flows f ON f.id = r.flow_id
    JOIN profiles writer ON writer.id = r.writer_id
    ORDER BY r.created_at DESC, r.id`;
}

async function requireShare(
  db: ClientBase,
  select: string,
  values: string[]
): Promise<void> {
  const [share] = await query(db, select, values);
  if (!share) throw new Refusal('share_gone');
}

async function requireRoomForReply(
  db: ClientBase,
  shareId: string
): Promise<void> {
  const { count } = await queryOne<{ count: number }>(
    db,
    'SELECT count(*)::int FROM replies WHERE share_id = $1',
    [shareId]
  );
  if (count >= LIMITS.repliesPerShare) throw new Refusal('too_many_replies');
}
