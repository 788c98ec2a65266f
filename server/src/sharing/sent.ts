import type { ClientBase, Pool } from 'pg';
import { canShare } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { FlowShares, SentShare, Verdict } from '@/rules/schemas/share';
import { mailboxAddress } from '../auth/address';
import type { Caller } from '../auth/sessions';
import type { Context } from '../context';
import { lockAddresses, lockUser } from '../database/locks';
import { query, transaction } from '../database/query';
import { requireOwnFlow } from '../flows/read';
import { SERVER_LIMITS } from '../limits';
import { queueShareMails } from '../mail/queue';
import { announceShares } from '../push/announce';
import { sortAddresses } from './allowance';

interface Sending {
  flowId: string;
  /** As they were typed. */
  addresses: string[];
  /** Left out, a repeated share keeps the one that it has. */
  message?: string | null;
}

const SENT_SHARE_FIELDS = 'id, recipient_email, iso(created_at) AS created_at';

// Looks back over a fixed number of shares, however many the sender has made.
const RECENT_RECIPIENTS = `
  SELECT recipient_email FROM (
    SELECT recipient_email, created_at FROM flow_shares
    WHERE sender_id = $1 ORDER BY created_at DESC LIMIT 200
  ) latest WHERE recipient_email IS NOT NULL
  GROUP BY recipient_email ORDER BY max(created_at) DESC LIMIT $2`;

const REVOKED_RECIPIENTS = `
  SELECT recipient_email FROM flow_shares WHERE flow_id = $1
  GROUP BY recipient_email HAVING every(revoked_at IS NOT NULL) ORDER BY recipient_email`;

const ADD_SHARES = `
  INSERT INTO flow_shares
    (flow_id, sender_id, opened_revision, message, recipient_email, recipient_id, left_at)
  SELECT f.id, f.owner_id, f.revision, $3, address, recipient.id,
    (SELECT now() FROM blocks WHERE user_id = recipient.id AND sender_id = f.owner_id)
  FROM flows f, unnest($2::text[]) address
  LEFT JOIN profiles recipient ON recipient.email = address AND recipient.email_confirmed
  WHERE f.id = $1
  RETURNING ${SENT_SHARE_FIELDS}`;

const REPEAT_SHARES = `
  UPDATE flow_shares SET message = CASE WHEN $4 THEN $3 ELSE message END
  WHERE flow_id = $1 AND recipient_email = ANY ($2::text[]) AND revoked_at IS NULL
  RETURNING ${SENT_SHARE_FIELDS}`;

const RESTORE_SHARES = `
  UPDATE flow_shares s SET left_at = NULL, seen_at = NULL, restored_at = clock_timestamp(),
    opened_revision = (SELECT revision FROM flows WHERE id = s.flow_id)
  WHERE id = ANY ($1) AND left_at IS NOT NULL
    AND NOT EXISTS (SELECT FROM blocks WHERE user_id = s.recipient_id AND sender_id = s.sender_id)
  RETURNING id`;

/**
 * Gives a verdict for each address. Sharing again gives the same share, which
 * arrives anew only if the recipient had removed it. A blocked sender's share
 * counts as removed from the start. The same statements run whoever is behind
 * an address, so that the time taken tells the sender nothing.
 */
export function shareFlow(
  { pool, services }: Context,
  { userId, tier }: Caller,
  { flowId, addresses, message }: Sending
): Promise<Verdict[]> {
  const read = addresses.map((typed) => mailboxAddress.safeParse(typed).data);
  const emails = read.filter((email) => email !== undefined);

  return transaction(pool, async (db) => {
    await lockAddresses(db, emails);
    await lockUser(db, userId);
    await requireOwnFlow(db, userId, flowId);
    if (!canShare(tier)) throw new Refusal('premium_required');

    const { fresh, repeated, refused } = await sortAddresses(
      db,
      userId,
      flowId,
      emails
    );
    const shares = await addShares(db, flowId, fresh, message);
    const arriving = idsOf(shares);
    if (repeated.length > 0) {
      const values = [flowId, repeated, message, message !== undefined];
      const existing = await query<SentShare>(db, REPEAT_SHARES, values);
      shares.push(...existing);
      arriving.push(...(await restoreShares(db, idsOf(existing))));
    }
    await announceShares(db, services.push, arriving);
    await queueShareMails(db, arriving);

    return read.map((email) => {
      if (!email) return { code: 'invalid_email' };
      const share = shares.find((sent) => sent.recipient_email === email);
      // With neither, another phone has revoked the share in this very moment.
      return share ? { share } : { code: refused.get(email) ?? 'share_gone' };
    });
  });
}

/** The caller holds the locks of the addresses and the flow's owner, and has checked the limits. */
export function addShares(
  db: ClientBase,
  flowId: string,
  emails: string[],
  message: string | null = null
): Promise<SentShare[]> {
  return query(db, ADD_SHARES, [flowId, emails, message]);
}

/** Brings back those that their recipients had removed, and gives their ids. */
export async function restoreShares(
  db: ClientBase,
  shareIds: string[]
): Promise<string[]> {
  return idsOf(await query(db, RESTORE_SHARES, [shareIds]));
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
  const recent = await listAddresses(pool, RECENT_RECIPIENTS, [
    userId,
    SERVER_LIMITS.recentRecipients,
  ]);
  const revoked = await listAddresses(pool, REVOKED_RECIPIENTS, [flowId]);
  return { shares, recent, revoked };
}

async function listAddresses(
  pool: Pool,
  select: string,
  values: unknown[]
): Promise<string[]> {
  const rows = await query<{ recipient_email: string }>(pool, select, values);
  return rows.map((row) => row.recipient_email);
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

function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}
