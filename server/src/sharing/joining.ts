import type { ClientBase, Pool } from 'pg';
import { LIMITS } from '@/rules/limits';
import { canShare } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { LinkPreview } from '@/rules/schemas/link';
import { readEntitlement } from '../billing/entitlements';
import type { JsonRow } from '../database/json';
import { lockAddress } from '../database/locks';
import { query, transaction, type Database } from '../database/query';
import { readReceivedShare } from './received';
import { addShares, restoreShares } from './sent';

/** How a user stands to the flow behind a link. */
interface Visit {
  preview: LinkPreview;
  flow_id: string;
  owner_id: string;
  email: string;
  email_confirmed: boolean;
  recipients: number;
  /** Their share unless it was revoked, even one that they have removed. */
  standing_share_id: string | null;
  was_revoked: boolean;
  blocks_owner: boolean;
}

const READ_VISIT = `
  SELECT f.id AS flow_id, f.owner_id, visitor.email, visitor.email_confirmed,
    json_build_object(
      'owner_name', owner.display_name,
      'flow_title', f.title,
      'step_count', (SELECT count(*) FROM flow_items WHERE flow_id = f.id),
      'own_flow_id', CASE WHEN owner.id = visitor.id THEN f.id END,
      'share_id', (SELECT id FROM received_shares WHERE flow_id = f.id AND recipient_id = visitor.id)
    ) AS preview,
    (SELECT count(*)::int FROM flow_shares WHERE flow_id = f.id AND revoked_at IS NULL) AS recipients,
    (SELECT id FROM flow_shares WHERE flow_id = f.id AND recipient_email = visitor.email
      AND revoked_at IS NULL) AS standing_share_id,
    EXISTS (SELECT FROM flow_shares WHERE flow_id = f.id AND recipient_email = visitor.email
      AND revoked_at IS NOT NULL) AS was_revoked,
    EXISTS (SELECT FROM blocks WHERE user_id = visitor.id AND sender_id = owner.id) AS blocks_owner
  FROM flow_links link
  JOIN flows f ON f.id = link.flow_id
  JOIN profiles owner ON owner.id = f.owner_id
  JOIN profiles visitor ON visitor.id = $1
  WHERE link.token = $2`;

// As lockUser does, but an owner who has just gone must not sign the visitor out.
const LOCK_OWNER = 'SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE';

const MARK_SEEN = `
  UPDATE flow_shares SET seen_at = now()
  WHERE recipient_id = $1 AND flow_id = $2 AND revoked_at IS NULL AND seen_at IS NULL`;

export async function previewLink(
  pool: Pool,
  userId: string,
  token: string
): Promise<LinkPreview> {
  return (await visitLink(pool, userId, token)).preview;
}

/** Makes an ordinary share. The user asked for it, so it is seen, with no push and no mail. */
export function joinFlow(
  pool: Pool,
  userId: string,
  token: string
): Promise<JsonRow> {
  return transaction(pool, async (db) => {
    const { email, owner_id, flow_id } = await visitLink(db, userId, token);
    await lockAddress(db, email);
    await query(db, LOCK_OWNER, [owner_id]);
    // Again, since anything may have changed before the locks were ours.
    const visit = await visitLink(db, userId, token);
    if (!visit.email_confirmed) throw new Refusal('email_unconfirmed');

    if (visit.standing_share_id) {
      await restoreShares(db, [visit.standing_share_id]);
    } else {
      await requireMayJoin(db, visit);
      await addShares(db, flow_id, [email]);
    }
    await query(db, MARK_SEEN, [userId, flow_id]);
    return readReceivedShare(db, userId, flow_id);
  });
}

async function visitLink(
  db: Database,
  userId: string,
  token: string
): Promise<Visit> {
  const [visit] = await query<Visit>(db, READ_VISIT, [userId, token]);
  if (!visit) throw new Refusal('link_gone');
  if (visit.was_revoked && !visit.standing_share_id)
    throw new Refusal('share_gone');
  if (visit.blocks_owner) throw new Refusal('owner_blocked');
  return visit;
}

async function requireMayJoin(db: ClientBase, visit: Visit): Promise<void> {
  if (visit.preview.own_flow_id) throw new Refusal('own_address');
  const { tier } = await readEntitlement(db, visit.owner_id);
  if (!canShare(tier)) throw new Refusal('link_paused');
  if (visit.recipients >= LIMITS.recipientsPerFlow)
    throw new Refusal('too_many_recipients');
}
