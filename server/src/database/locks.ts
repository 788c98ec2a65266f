import type { ClientBase } from 'pg';
import { Refusal } from '@/rules/refusals';
import { query } from './query';

// Each lock lasts until its transaction ends. Take them in this file's order,
// so that no two transactions wait for each other.

/** Makes account deletions take turns. Two would reach the rows that they share in opposite orders. */
export function lockDeletions(db: ClientBase): Promise<void> {
  return lockNames(db, ['deletions']);
}

/** Makes sign-ups, deletions and shares that concern one address take turns. */
export function lockAddress(db: ClientBase, email: string): Promise<void> {
  return lockAddresses(db, [email]);
}

export function lockAddresses(db: ClientBase, emails: string[]): Promise<void> {
  return lockNames(db, emails.map((email) => `address ${email}`).sort());
}

export function lockDevice(db: ClientBase, token: string): Promise<void> {
  return lockNames(db, [`device ${token}`]);
}

/** Claims are quick, and only jobs make them, so they all take turns. */
export function lockMailClaims(db: ClientBase): Promise<void> {
  return lockNames(db, ['share mails']);
}

/** Makes one user's writes take turns, so that counting and then adding is safe. */
export async function lockUser(db: ClientBase, userId: string): Promise<void> {
  const [user] = await query(
    db,
    'SELECT FROM profiles WHERE id = $1 FOR NO KEY UPDATE',
    [userId]
  );
  if (!user) throw new Refusal('signed_out');
}

async function lockNames(db: ClientBase, names: string[]): Promise<void> {
  await query(
    db,
    'SELECT pg_advisory_xact_lock(hashtextextended(name, 0)) FROM unnest($1::text[]) name',
    [names]
  );
}
