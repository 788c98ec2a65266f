import type { ClientBase } from 'pg';
import { query } from '../database/query';
import type { Delivery, PushSender } from './sender';

const FOR_SHARES = selectDeliveries(`
  SELECT id AS share_id, NULL::uuid AS reply_id, flow_id, sender_id, recipient_id
  FROM received_shares WHERE id = ANY ($1)`);

const FOR_REPLY = selectDeliveries(`
  SELECT share_id, id AS reply_id, flow_id, writer_id AS sender_id, reader_id AS recipient_id
  FROM received_replies WHERE id = $1`);

/** Pushes each share to its recipient's phones, if it reached someone who wants pushes. */
export async function announceShares(
  db: ClientBase,
  sender: PushSender,
  shareIds: string[]
): Promise<void> {
  await sender.send(db, await query<Delivery>(db, FOR_SHARES, [shareIds]));
}

/** The same for a reply, which goes to the flow's owner. */
export async function announceReply(
  db: ClientBase,
  sender: PushSender,
  replyId: string
): Promise<void> {
  await sender.send(db, await query<Delivery>(db, FOR_REPLY, [replyId]));
}

// The lock keeps each token with this recipient until the transaction has committed.
function selectDeliveries(news: string): string {
  return `
    SELECT d.token, d.platform, news.share_id, news.reply_id,
      sender.display_name AS sender_name, f.title AS flow_title
    FROM (${news}) news
    JOIN profiles recipient ON recipient.id = news.recipient_id AND recipient.push_enabled
    JOIN device_tokens d ON d.user_id = recipient.id
    JOIN profiles sender ON sender.id = news.sender_id
    JOIN flows f ON f.id = news.flow_id
    FOR KEY SHARE OF d`;
}
