import type { ClientBase } from 'pg';
import type { Plan } from '@/rules/schemas/account';
import { query } from '../database/query';

// A renewal that the store has yet to confirm is trusted a day at a time, for up to 30 days.
const TRUSTED_UNTIL = `
  CASE WHEN p.renews AND p.expires_at < now() + interval '1 hour'
  THEN least(now() + interval '1 day', p.expires_at + interval '30 days') END`;

/** When the Premium of the purchase `p` ends. Null while it is unpaid. */
export const ENDS_AT = `
  CASE WHEN p.expires_at IS NOT NULL THEN least(
    greatest(p.expires_at, p.grace_until, ${TRUSTED_UNTIL}),
    p.revoked_at,
    (SELECT min(created_at) FROM withdrawals WHERE id IN (p.id, p.order_id))
  ) END`;

const LONGEST_PURCHASE = `
  SELECT plan, ${ENDS_AT} AS until FROM purchases p
  WHERE user_id = $1 AND expires_at IS NOT NULL ORDER BY until DESC LIMIT 1`;

const FORMER_PURCHASE = `
  SELECT plan, least(expires_at, now()) AS until FROM entitlements
  WHERE user_id = $1 AND expires_at = store_until`;

const STAFF_GRANT = `
  SELECT CASE WHEN expires_at = store_until THEN granted_until ELSE expires_at END AS until
  FROM entitlements WHERE user_id = $1 AND premium
    AND (granted_until IS NOT NULL OR (expires_at = store_until) IS NOT TRUE)`;

const WRITE_ENTITLEMENT = `
  INSERT INTO entitlements (user_id, plan, store_until, granted_until, expires_at)
  VALUES ($1, $2, $3, $4, coalesce($3::timestamptz, $4::timestamptz))
  ON CONFLICT (user_id) DO UPDATE SET premium = true, plan = excluded.plan,
    store_until = excluded.store_until, granted_until = excluded.granted_until,
    expires_at = excluded.expires_at, updated_at = now()`;

interface Bought {
  plan: Plan;
  until: Date;
}

/** Sums each account's purchases and its grant from staff up in the one row that requests read. */
export async function settleEntitlements(
  db: ClientBase,
  userIds: (string | null)[]
): Promise<void> {
  const accounts = await query<{ id: string }>(
    db,
    'SELECT id FROM profiles WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds]
  );
  for (const { id } of accounts) await settle(db, id);
}

async function settle(db: ClientBase, userId: string): Promise<void> {
  // Staff write this row without locking the account.
  await query(db, 'SELECT FROM entitlements WHERE user_id = $1 FOR UPDATE', [
    userId,
  ]);
  const bought = await readBought(db, userId);
  if (!bought) return;
  const [grant] = await query<{ until: Date | null }>(db, STAFF_GRANT, [
    userId,
  ]);

  const grantIsLonger = grant && (!grant.until || grant.until >= bought.until);
  const counted = grantIsLonger ? undefined : bought;
  await query(db, WRITE_ENTITLEMENT, [
    userId,
    counted?.plan,
    counted?.until,
    grant?.until,
  ]);
}

/** For an account whose only purchase has moved away, what it had ends now. */
async function readBought(
  db: ClientBase,
  userId: string
): Promise<Bought | undefined> {
  const [longest] = await query<Bought>(db, LONGEST_PURCHASE, [userId]);
  if (longest) return longest;
  const [ended] = await query<Bought>(db, FORMER_PURCHASE, [userId]);
  return ended;
}
