import type { ClientBase, Pool } from 'pg';
import { LIMITS } from '@/rules/limits';
import { canShare } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { FlowShares, SentShare } from '@/rules/schemas/share';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { lockAddress, lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { requireOwnFlow } from '../flows/read';
import { SERVER_LIMITS } from '../limits';
import { announceShare } from '../push/announceShare';

const SENT_SHARE_FIELDS = 'id, recipient_email, iso(created_at) AS created_at';

// Looks back over a fixed number of shares, however many the sender has made.
const RECENT_RECIPIENTS = `
  SELECT recipient_email FROM (
    SELECT recipient_email, created_at FROM flow_shares
    WHERE sender_id = $1 ORDER BY created_at DESC LIMIT 200
  ) latest
  GROUP BY recipient_email ORDER BY max(created_at) DESC LIMIT $2`;

const SENDER_STANDING = `
  WITH today AS (
    SELECT recipient_email FROM flow_shares
    WHERE sender_id = $1 AND created_at > now() - interval '1 day'
  )
  SELECT email,
    (SELECT count(*)::int FROM flow_shares
     WHERE flow_id = $2 AND revoked_at IS NULL) AS recipients,
    (SELECT count(*)::int FROM today) AS shares_today,
    (SELECT count(*)::int FROM today WHERE recipient_email = $3) AS to_address_today
  FROM profiles WHERE id = $1`;

const ADD_SHARE = `
  WITH recipient AS (SELECT id FROM profiles WHERE email = $3::text AND email_confirmed)
  INSERT INTO flow_shares (flow_id, sender_id, recipient_email, recipient_id, left_at)
  VALUES ($1, $2, $3, (SELECT id FROM recipient),
    (SELECT now() FROM blocks WHERE user_id = (SELECT id FROM recipient) AND sender_id = $2))
  RETURNING ${SENT_SHARE_FIELDS}`;

const RESTORE_SHARE = `
  UPDATE flow_shares s SET left_at = NULL, seen_at = NULL, restored_at = clock_timestamp()
  WHERE id = $1 AND left_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM blocks WHERE user_id = s.recipient_id AND sender_id = s.sender_id)
  RETURNING id`;

/**
 * Sharing again gives the same share, which arrives anew only if the recipient
 * had removed it. A blocked sender's share counts as removed from the start.
 */
export function shareFlow(
  { pool, services }: Context,
  caller: Caller,
  flowId: string,
  email: string
): Promise<SentShare> {
  return transaction(pool, async (db) => {
    await lockAddress(db, email);
    await lockUser(db, caller.userId);
    await requireOwnFlow(db, caller.userId, flowId);
    if (!canShare(caller.tier)) throw new Refusal('premium_required');

    const [existing] = await query<SentShare>(
      db,
      `SELECT ${SENT_SHARE_FIELDS} FROM flow_shares
       WHERE flow_id = $1 AND recipient_email = $2 AND revoked_at IS NULL`,
      [flowId, email]
    );
    const share =
      existing ?? (await addShare(db, caller.userId, flowId, email));
    if (!existing || (await restoreIfLeft(db, share.id)))
      await announceShare(db, services.push, share.id);
    return share;
  });
}

export async function listShares(
  pool: Pool,
  userId: string,
  flowId: string
): Promise<FlowShares> {
  await requireOwnFlow(pool, userId, flowId);
  const shares = await query<SentShare>(
    pool,
    `SELECT ${SENT_SHARE_FIELDS} FROM flow_shares s
     WHERE flow_id = $1 AND revoked_at IS NULL ORDER BY s.created_at DESC, id`,
    [flowId]
  );
  const recent = await query<{ recipient_email: string }>(
    pool,
    RECENT_RECIPIENTS,
    [userId, SERVER_LIMITS.recentRecipients]
  );
  return { shares, recent: recent.map((row) => row.recipient_email) };
}

/** The sender revokes the share, or the recipient leaves it. Allowed on every plan. */
export async function endShare(
  pool: Pool,
  userId: string,
  shareId: string
): Promise<void> {
  const [ended] = await query(
    pool,
    `UPDATE flow_shares SET
       revoked_at = coalesce(revoked_at, CASE WHEN sender_id = $1 THEN now() END),
       left_at = coalesce(left_at, CASE WHEN recipient_id = $1 THEN now() END)
     WHERE id = $2 AND $1 IN (sender_id, recipient_id) RETURNING id`,
    [userId, shareId]
  );
  if (!ended) throw new Refusal('share_gone');
}

async function addShare(
  db: ClientBase,
  senderId: string,
  flowId: string,
  email: string
): Promise<SentShare> {
  const sender = await queryOne<{
    email: string;
    recipients: number;
    shares_today: number;
    to_address_today: number;
  }>(db, SENDER_STANDING, [senderId, flowId, email]);
  if (sender.email === email) throw new Refusal('own_address');
  if (sender.recipients >= LIMITS.recipientsPerFlow)
    throw new Refusal('too_many_recipients');
  if (sender.shares_today >= SERVER_LIMITS.sharesPerDay)
    throw new Refusal('too_many_shares');
  if (sender.to_address_today >= SERVER_LIMITS.sharesToOneAddressPerDay)
    throw new Refusal('too_many_shares_to_address');

  return queryOne(db, ADD_SHARE, [flowId, senderId, email]);
}

async function restoreIfLeft(
  db: ClientBase,
  shareId: string
): Promise<boolean> {
  return (await query(db, RESTORE_SHARE, [shareId])).length > 0;
}
