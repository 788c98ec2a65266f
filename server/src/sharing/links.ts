import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { canShare } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Caller } from '../auth/sessions';
import { lockUser } from '../database/locks';
import { query, transaction, type Database } from '../database/query';
import { requireOwnFlow } from '../flows/read';

const TOKEN_BYTES = 16;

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

/** A link that is on stays as it is, so that a repeated request spoils no printed code. */
export function turnLinkOn(
  pool: Pool,
  { userId, tier }: Caller,
  flowId: string
): Promise<string> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const current = await readLink(db, userId, flowId);
    if (!canShare(tier)) throw new Refusal('premium_required');
    if (current) return current;

    const token = randomBytes(TOKEN_BYTES).toString('hex');
    await query(db, 'INSERT INTO flow_links (flow_id, token) VALUES ($1, $2)', [
      flowId,
      token,
    ]);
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
