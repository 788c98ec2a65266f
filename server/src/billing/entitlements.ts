import type { Pool } from 'pg';
import { canTrackProgress, isWithinGrace, tierAt } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Entitlement } from '@/rules/schemas/account';
import type { Caller } from '../auth/sessions';
import { query, transaction, type Database } from '../database/query';
import type { Purchase } from './receipts';

const RECORD_PURCHASE = `
  INSERT INTO purchases AS stored (id, plan, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (id) DO UPDATE SET plan = excluded.plan, expires_at = excluded.expires_at
  WHERE excluded.expires_at > stored.expires_at`;

const TAKE_FROM_OTHER_ACCOUNT = `
  UPDATE entitlements SET premium = false, purchase_id = NULL,
    expires_at = least(expires_at, now()), updated_at = now()
  WHERE purchase_id = $1 AND user_id <> $2`;

const GRANT_UNLESS_SHORTER = `
  INSERT INTO entitlements AS stored (user_id, plan, expires_at, purchase_id)
  SELECT $2, plan, expires_at, id FROM purchases WHERE id = $1
  ON CONFLICT (user_id) DO UPDATE SET premium = true, plan = excluded.plan,
    expires_at = excluded.expires_at, purchase_id = excluded.purchase_id, updated_at = now()
  WHERE NOT stored.premium OR excluded.expires_at > stored.expires_at`;

export async function readEntitlement(
  db: Database,
  userId: string
): Promise<Entitlement> {
  const [stored] = await query<Omit<Entitlement, 'tier'>>(
    db,
    'SELECT premium, plan, iso(expires_at) AS expires_at FROM entitlements WHERE user_id = $1',
    [userId]
  );
  const tier = tierAt(stored ?? null, new Date());
  return {
    tier,
    premium: tier === 'premium',
    plan: stored?.plan ?? null,
    expires_at: stored?.expires_at ?? null,
  };
}

/** For progress, which may have waited on a phone while Premium ran out. */
export async function requirePremiumAt(
  db: Database,
  { userId, tier }: Caller,
  editedAt: string
): Promise<void> {
  if (canTrackProgress(tier)) return;
  const { expires_at } = await readEntitlement(db, userId);
  if (!isWithinGrace(expires_at, editedAt, new Date()))
    throw new Refusal('premium_required');
}

/** A purchase belongs to the account that reported it last. */
export function grantPurchase(
  pool: Pool,
  userId: string,
  { purchaseId, plan, expiresAt }: Purchase
): Promise<void> {
  return transaction(pool, async (db) => {
    // This also locks the purchase, so two accounts that report it take turns.
    await query(db, RECORD_PURCHASE, [purchaseId, plan, expiresAt]);
    await query(db, TAKE_FROM_OTHER_ACCOUNT, [purchaseId, userId]);
    await query(db, GRANT_UNLESS_SHORTER, [purchaseId, userId]);
  });
}
