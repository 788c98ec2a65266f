import { DatabaseError, type ClientBase, type Pool } from 'pg';
import { LIMITS } from '@/rules/limits';
import { Refusal, type RefusalCode } from '@/rules/refusals';
import {
  ENTRY_FIELDS,
  type EntryChange,
  type LogEntry,
} from '@/rules/schemas/log';
import { editStamp, sentFields, setIfNewer } from '../database/lastWriteWins';
import { lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { createRateLimit } from '../http/rateLimit';
import { claimPhoto, releasePhoto } from '../media/entryPhotos';
import { ENTRY_ANSWER } from './read';

// Only the table can check these, since an edit's fields may win or lose one by one.
const REFUSAL_BY_CONSTRAINT: Record<string, RefusalCode> = {
  has_a_day_until_deleted: 'invalid_day',
  has_a_pose_or_a_label_until_deleted: 'label_required',
  log_entries_pose_id_fkey: 'unknown_pose',
};

const ADD_ENTRY = `
  INSERT INTO log_entries (user_id, id, day, pose_id, label, created_at, updated_at)
  VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT DO NOTHING`;

// The edit comes as a row of the table. A field that it leaves out has no stamp.
const CHANGE_ENTRY = `
  UPDATE log_entries stored SET
    ${ENTRY_FIELDS.map((field) => setIfNewer(field, `edit.${field}`, `edit.${field}_stamp`)).join()},
    updated_at = greatest(stored.updated_at, edit.updated_at)
  FROM json_populate_record(NULL::log_entries, $3) edit
  WHERE stored.user_id = $1 AND stored.id = $2 AND stored.deleted_at IS NULL
  RETURNING ${ENTRY_ANSWER}`;

const ERASE_ENTRY = `
  UPDATE log_entries SET deleted_at = coalesce(deleted_at, now()),
    ${ENTRY_FIELDS.map((field) => `${field} = DEFAULT`).join()}
  WHERE user_id = $1 AND id = $2 RETURNING id`;

/** Creates the entry or changes it. The last write wins, field by field. */
export function saveEntry(
  pool: Pool,
  userId: string,
  entryId: string,
  sent: EntryChange
): Promise<LogEntry> {
  const change = { ...sent, updated_at: editStamp(sent.updated_at) };
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await addIfNew(db, userId, entryId, change).catch(refuseBrokenRule);
    return changeEntry(db, userId, entryId, change).catch(refuseBrokenRule);
  });
}

/** Erases what the user wrote. The id stays taken, so a restored entry gets a new one. */
export function deleteEntry(
  pool: Pool,
  userId: string,
  entryId: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await releasePhoto(db, userId, entryId);
    const [deleted] = await query(db, ERASE_ENTRY, [userId, entryId]);
    if (!deleted) throw new Refusal('entry_gone');
  });
}

async function addIfNew(
  db: ClientBase,
  userId: string,
  entryId: string,
  { day, pose_id, label, created_at, updated_at }: EntryChange
): Promise<void> {
  const [taken] = await query(db, 'SELECT FROM log_entries WHERE id = $1', [
    entryId,
  ]);
  if (taken) return;

  const { count } = await queryOne<{ count: number }>(
    db,
    'SELECT count(*)::int FROM log_entries WHERE user_id = $1 AND deleted_at IS NULL',
    [userId]
  );
  if (count >= LIMITS.logEntries) throw new Refusal('too_many_entries');

  await createRateLimit(db, 'newEntriesPerUser').spend(userId);
  const times = [editStamp(created_at ?? updated_at), updated_at];
  await query(db, ADD_ENTRY, [userId, entryId, day, pose_id, label, ...times]);
}

async function changeEntry(
  db: ClientBase,
  userId: string,
  entryId: string,
  change: EntryChange
): Promise<LogEntry> {
  const edit: Record<string, unknown> = { ...change };
  const photo = change.photo_key;
  // A key that is unknown or someone else's must not cost the rest of the edit.
  if (typeof photo === 'string' && !(await claimPhoto(db, userId, photo)))
    edit.photo_key = undefined;
  if (edit.photo_key !== undefined) await releasePhoto(db, userId, entryId);

  for (const field of sentFields(ENTRY_FIELDS, edit))
    edit[`${field}_stamp`] = change.updated_at;
  const values = [userId, entryId, edit];
  const [saved] = await query<LogEntry>(db, CHANGE_ENTRY, values);
  if (!saved) throw new Refusal('entry_gone');
  return saved;
}

function refuseBrokenRule(error: unknown): never {
  const constraint = error instanceof DatabaseError && error.constraint;
  const code = constraint && REFUSAL_BY_CONSTRAINT[constraint];
  throw code ? new Refusal(code) : error;
}
