import type { ClientBase } from 'pg';
import { Refusal } from '@/rules/refusals';
import { query } from './query';

// Each lock lasts until its transaction ends. Take them in this file's order,
// so that no two transactions wait for each other.

/** Makes account deletions take turns. Two would reach the rows that they share in opposite orders. */
export function lockDeletions(db: ClientBase): Promise<void> {
  return lockName(db, 'deletions');
}

/** Makes sign-ups, deletions and shares that concern one address take turns. */
export function lockAddress(db: ClientBase, email: string): Promise<void> {
  return lockName(db, `address ${email}`);
}

export function lockDevice(db: ClientBase, token: string): Promise<void> {
  return lockName(db, `device ${token}`);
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

async function lockName(db: ClientBase, name: string): Promise<void> {
  await query(db, 'SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    name,
  ]);
}
