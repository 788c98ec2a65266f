import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { canShare } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Caller } from '../auth/sessions';
import { lockUser } from '../database/locks';
import { query, transaction, type Database } from '../database/query';
import { requireOwnFlow } from '../flows/read';

const TOKEN_BYTES = 16;

const SET_TOKEN = `
  INSERT INTO flow_links (flow_id, token) VALUES ($1, $2)
  ON CONFLICT (flow_id) DO UPDATE SET token = excluded.token`;

const REVOKE = `
  UPDATE flow_shares SET revoked_at = coalesce(revoked_at, now())
  WHERE flow_id = $1 AND id = $2 RETURNING id`;

/** The token of the flow's link, or null while that is off. */
export async function readLink(
  db: Database,
  userId: string,
  flowId: string
): Promise<string | null> {
  await requireOwnFlow(db, userId, flowId);
  const [link] = await query<{ token: string }>(
    db,
    'SELECT token FROM flow_links WHERE flow_id = $1',
    [flowId]
  );
  return link?.token ?? null;
}

/**
 * A link that is on stays as it is, so that a repeated request spoils no printed code.
 * With a share to revoke, that ends and the link is replaced: both or neither.
 */
export function turnLinkOn(
  pool: Pool,
  { userId, tier }: Caller,
  flowId: string,
  shareToRevoke?: string
): Promise<string> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const current = await readLink(db, userId, flowId);
    if (!canShare(tier)) throw new Refusal('premium_required');
    if (shareToRevoke) {
      const [revoked] = await query(db, REVOKE, [flowId, shareToRevoke]);
      if (!revoked) throw new Refusal('share_gone');
    } else if (current) {
      return current;
    }

    const token = randomBytes(TOKEN_BYTES).toString('hex');
    await query(db, SET_TOKEN, [flowId, token]);
    return token;
  });
}

/** Allowed on every plan. Those who joined keep their shares. */
export function turnLinkOff(
  pool: Pool,
  userId: string,
  flowId: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await requireOwnFlow(db, userId, flowId);
    await query(db, 'DELETE FROM flow_links WHERE flow_id = $1', [flowId]);
  });
}
