import type { ClientBase } from 'pg';
import type { Language } from '@/rules/languages';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { ProviderName } from '@/rules/schemas/signIn';
import { firstCharacters, toSingleLine } from '@/rules/text';
import { lockAddress } from '../database/locks';
import { query, queryOne, type Database } from '../database/query';
import type { Identity } from './identityToken';

interface Arrival {
  /** A mailed code or a provider has shown that it is theirs. */
  email: string;
  language: Language;
  name?: string;
}

interface ProviderArrival extends Identity {
  provider: ProviderName;
  language: Language;
  refreshToken: string | undefined;
}

/** Gives the id of the address's account, which a first sign-in creates. */
export async function accountForAddress(
  db: ClientBase,
  arrival: Arrival
): Promise<string> {
  await lockAddress(db, arrival.email);
  const [existing] = await query<{ id: string; email_confirmed: boolean }>(
    db,
    'SELECT id, email_confirmed FROM profiles WHERE email = $1',
    [arrival.email]
  );
  if (existing?.email_confirmed) return existing.id;

  if (existing) await confirmAddress(db, existing.id);
  const userId = existing?.id ?? (await createProfile(db, arrival));
  await attachHeldShares(db, userId, arrival.email);
  return userId;
}

/** The provider's subject decides. The address matters only the first time. */
export async function accountForIdentity(
  db: ClientBase,
  arrival: ProviderArrival
): Promise<string> {
  const { provider, subject, email, vouched, refreshToken } = arrival;
  if (email) await lockAddress(db, email);
  const [known] = await query<{ user_id: string }>(
    db,
    `UPDATE identities SET refresh_token = coalesce($3, refresh_token)
     WHERE provider = $1 AND subject = $2 RETURNING user_id`,
    [provider, subject, refreshToken]
  );
  if (known) return known.user_id;
  if (!email || !vouched) throw new Refusal('email_unconfirmed');

  const userId = await accountForAddress(db, { ...arrival, email });
  await query(
    db,
    `INSERT INTO identities (provider, subject, user_id, refresh_token)
     VALUES ($1, $2, $3, $4)`,
    [provider, subject, userId, refreshToken]
  );
  return userId;
}

export async function hasAccount(
  db: Database,
  provider: ProviderName,
  subject: string
): Promise<boolean> {
  const known = await query(
    db,
    'SELECT FROM identities WHERE provider = $1 AND subject = $2',
    [provider, subject]
  );
  return known.length > 0;
}

async function createProfile(
  db: ClientBase,
  { email, language, name = '' }: Arrival
): Promise<string> {
  const fullName = toSingleLine(name).normalize() || email.replace(/@.*/, '');
  const { id } = await queryOne<{ id: string }>(
    db,
    `INSERT INTO profiles (email, display_name, language)
     VALUES ($1, $2, $3) RETURNING id`,
    [email, firstCharacters(fullName, LIMITS.displayName).trim(), language]
  );
  return id;
}

/**
 * Only accounts from 1.0.0 are unconfirmed. Whoever claimed the address may be
 * someone else, so their ways in end until they too bring a mailed code.
 */
async function confirmAddress(db: ClientBase, userId: string): Promise<void> {
  await query(db, 'DELETE FROM identities WHERE user_id = $1', [userId]);
  await query(db, 'UPDATE profiles SET email_confirmed = true WHERE id = $1', [
    userId,
  ]);
  await query(db, 'DELETE FROM sessions WHERE user_id = $1', [userId]);
}

async function attachHeldShares(
  db: ClientBase,
  userId: string,
  email: string
): Promise<void> {
  await query(
    db,
    `UPDATE flow_shares SET recipient_id = $1
     WHERE recipient_email = $2 AND recipient_id IS NULL AND revoked_at IS NULL`,
    [userId, email]
  );
}
