import { canTrackProgress, isWithinGrace, tierAt } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Entitlement } from '@/rules/schemas/account';
import type { Caller } from '../auth/sessions';
import { query, type Database } from '../database/query';
import { ENDS_AT } from './settle';

// A receipt from an iPhone says nothing of renewal, so until Apple does, one is expected.
const READ_RENEWAL = `
  SELECT CASE
    WHEN p.grace_until >= p.expires_at THEN 'failed'
    WHEN NOT p.renews AND p.renewal_stated_at > 'epoch' THEN 'off'
    WHEN e.expires_at > p.expires_at THEN 'unconfirmed'
  END
  FROM purchases p WHERE p.user_id = e.user_id AND e.expires_at = e.store_until
  ORDER BY ${ENDS_AT} DESC NULLS LAST LIMIT 1`;

const READ_ENTITLEMENT = `
  SELECT premium, plan, iso(expires_at) AS expires_at, (${READ_RENEWAL}) AS renewal
  FROM entitlements e WHERE user_id = $1`;

export async function readEntitlement(
  db: Database,
  userId: string
): Promise<Entitlement> {
  const [stored] = await query<Omit<Entitlement, 'tier'>>(
    db,
    READ_ENTITLEMENT,
    [userId]
  );
  const tier = tierAt(stored ?? null, new Date());
  return {
    tier,
    premium: tier === 'premium',
    plan: stored?.plan ?? null,
    expires_at: stored?.expires_at ?? null,
    renewal: (tier === 'premium' && stored?.renewal) || undefined,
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
