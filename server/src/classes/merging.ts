import { hash } from 'node:crypto';
import type { ClientBase } from 'pg';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { ClassChange } from '@/rules/schemas/class';
import { changedAddresses, mergeAddresses } from '@/rules/sharing/classes';
import { query } from '../database/query';

/** For each class. That is its longest list, replaced five times over. */
const CHANGES_REMEMBERED = 500;

/** When each address was last added or removed. */
type Stamps = Record<string, string>;

interface StoredList {
  emails: string[];
  address_stamps: Stamps;
  is_newer: boolean;
}

const READ_LIST = `
  SELECT emails, address_stamps, emails_stamp > $3 AS is_newer FROM classes
  WHERE owner_id = $1 AND id = $2 AND deleted_at IS NULL FOR NO KEY UPDATE`;

const WRITE_LIST = `
  UPDATE classes SET emails = $2, address_stamps = $3,
    emails_stamp = greatest(emails_stamp, $4::timestamptz)
  WHERE id = $1`;

/**
 * Merges an edit that names its base: the later stamp wins, address by address.
 * Any other replaces the list, unless that is newer.
 */
export async function changeAddresses(
  db: ClientBase,
  userId: string,
  classId: string,
  { emails: edited, base_emails }: ClassChange,
  stamp: string
): Promise<void> {
  if (!edited) return;
  const [stored] = await query<StoredList>(db, READ_LIST, [
    userId,
    classId,
    stamp,
  ]);
  if (!stored) throw new Refusal('class_gone');
  if (!base_emails && stored.is_newer) return;
  const edit = { base: base_emails ?? stored.emails, edited };

  // Hashed, so that a removed address is not kept.
  const keyOf = (email: string): string => hash('sha256', classId + email);
  const stamps = stored.address_stamps;
  const changed = changedAddresses(edit).filter(
    (email) => (stamps[keyOf(email)] ?? '') <= stamp
  );
  const emails = mergeAddresses(stored.emails, edit, changed);
  if (emails.length > LIMITS.classAddresses)
    throw new Refusal('class_too_large');

  for (const email of changed) stamps[keyOf(email)] = stamp;
  await query(db, WRITE_LIST, [classId, emails, latestOf(stamps), stamp]);
}

function latestOf(stamps: Stamps): Stamps {
  const byAge = Object.entries(stamps).sort(([, a], [, b]) =>
    a.localeCompare(b)
  );
  return Object.fromEntries(byAge.slice(-CHANGES_REMEMBERED));
}
