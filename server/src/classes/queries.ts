import type { ClientBase, Pool } from 'pg';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { Class, ClassChange } from '@/rules/schemas/class';
import { editStamp, setIfNewer, stamped } from '../database/lastWriteWins';
import { lockUser } from '../database/locks';
import { query, queryOne, transaction, type Database } from '../database/query';
import { createRateLimit } from '../http/rateLimit';
import { changeAddresses } from './merging';

const CLASS_FIELDS =
  'id, name, emails, iso(created_at) AS created_at, iso(updated_at) AS updated_at';

const CHANGE_CLASS = `
  UPDATE classes stored SET
    ${setIfNewer('name', '$3', '$4')},
    updated_at = greatest(name_stamp, emails_stamp, $4)
  WHERE owner_id = $1 AND id = $2 AND deleted_at IS NULL
  RETURNING ${CLASS_FIELDS}`;

export function listClasses(db: Database, userId: string): Promise<Class[]> {
  return query(
    db,
    `SELECT ${CLASS_FIELDS} FROM classes c
     WHERE owner_id = $1 AND deleted_at IS NULL ORDER BY c.created_at, id`,
    [userId]
  );
}

/** Creates the class or changes it. */
export function saveClass(
  pool: Pool,
  userId: string,
  classId: string,
  change: ClassChange
): Promise<Class> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const [taken] = await query(db, 'SELECT FROM classes WHERE id = $1', [
      classId,
    ]);
    if (!taken) await addClass(db, userId, classId, change);

    const stamp = editStamp(change.updated_at);
    await changeAddresses(db, userId, classId, change, stamp);
    const [saved] = await query<Class>(db, CHANGE_CLASS, [
      userId,
      classId,
      ...stamped(change.name, stamp),
    ]);
    if (!saved) throw new Refusal('class_gone');
    return saved;
  });
}

/** Erases its name and addresses. The id stays taken. */
export async function deleteClass(
  pool: Pool,
  userId: string,
  classId: string
): Promise<void> {
  const [deleted] = await query(
    pool,
    `UPDATE classes SET deleted_at = coalesce(deleted_at, now()),
       name = NULL, emails = '{}', address_stamps = '{}'
     WHERE owner_id = $1 AND id = $2 RETURNING id`,
    [userId, classId]
  );
  if (!deleted) throw new Refusal('class_gone');
}

async function addClass(
  db: ClientBase,
  userId: string,
  classId: string,
  { name }: ClassChange
): Promise<void> {
  if (!name) throw new Refusal('name_required');
  const { count } = await queryOne<{ count: number }>(
    db,
    'SELECT count(*)::int FROM classes WHERE owner_id = $1 AND deleted_at IS NULL',
    [userId]
  );
  if (count >= LIMITS.classes) throw new Refusal('too_many_classes');

  await createRateLimit(db, 'newClassesPerUser').spend(userId);
  await query(
    db,
    'INSERT INTO classes (id, owner_id, name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [classId, userId, name]
  );
}
