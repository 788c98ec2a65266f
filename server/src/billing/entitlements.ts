import { canTrackProgress, isWithinGrace, tierAt } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Entitlement } from '@/rules/schemas/account';
import type { Caller } from '../auth/sessions';
import { query, type Database } from '../database/query';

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
