import { randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { Tier } from '@/rules/schemas/account';
import type { SignedIn } from '@/rules/schemas/signIn';
import { readMe } from '../src/account/profile';
import { accountForAddress } from '../src/auth/accounts';
import { startSession } from '../src/auth/sessions';
import { transaction } from '../src/database/query';

export interface Person {
  /** A new address by default. A known one signs in on another phone. */
  email?: string;
  name?: string;
}

export function newAddress(): string {
  return `trainee-${randomUUID().slice(0, 13)}@example.com`;
}

export function newAddresses(count: number): string[] {
  return Array.from({ length: count }, newAddress);
}

/** What signing in answers, without the mail and outside the rate limits. */
export async function signInDirectly(
  pool: Pool,
  tier: Tier,
  { email = newAddress(), name }: Person = {}
): Promise<SignedIn> {
  const userId = await transaction(pool, (db) =>
    accountForAddress(db, { email, name, language: 'en' })
  );
  await setTier(pool, userId, tier);
  return {
    token: await transaction(pool, (db) => startSession(db, userId)),
    ...(await readMe(pool, userId)),
  };
}

/** Sets the plan as staff would. It applies from the user's next request. */
export async function setTier(
  pool: Pool,
  userId: string,
  tier: Tier
): Promise<void> {
  if (tier === 'free') {
    await pool.query('DELETE FROM entitlements WHERE user_id = $1', [userId]);
    return;
  }
  await pool.query(
    `INSERT INTO entitlements (user_id, plan, expires_at)
     VALUES ($1, 'monthly', now() + $2::interval)
     ON CONFLICT (user_id) DO UPDATE SET premium = true, expires_at = excluded.expires_at`,
    [userId, tier === 'premium' ? '30 days' : '-1 day']
  );
}
