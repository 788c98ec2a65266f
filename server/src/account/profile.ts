import { Refusal } from '@/rules/refusals';
import type { Me, Profile, ProfileChange } from '@/rules/schemas/account';
import { readEntitlement } from '../billing/entitlements';
import { editStamp, setIfNewer, stamped } from '../database/lastWriteWins';
import { query, type Database } from '../database/query';

const CHANGE_PROFILE = `
  UPDATE profiles stored SET
    ${setIfNewer('display_name', '$2', '$3')},
    ${setIfNewer('language', '$4', '$5')},
    ${setIfNewer('theme', '$6', '$7')},
    ${setIfNewer('push_enabled', '$8', '$9')},
    ${setIfNewer('mail_enabled', '$10', '$11')},
    phone_language = coalesce($12, phone_language),
    updated_at = greatest(updated_at, $3, $5, $7, $9, $11)
  WHERE id = $1`;

// An unsubscribe turns the switch off, also one from before the account.
const READ_PROFILE = `
  SELECT id, email, display_name, language, theme, push_enabled,
    mail_enabled AND NOT EXISTS (
      SELECT FROM unsubscribes WHERE email_confirmed AND address_hash = hash_address(email)
    ) AS mail_enabled,
    iso(created_at) AS created_at, iso(updated_at) AS updated_at
  FROM profiles WHERE id = $1`;

const SUBSCRIBE_AGAIN = `
  DELETE FROM unsubscribes u USING profiles p
  WHERE p.id = $1 AND p.email_confirmed AND u.address_hash = hash_address(p.email)
    AND u.created_at <= $2`;

export async function readMe(db: Database, userId: string): Promise<Me> {
  const [profile] = await query<Profile>(db, READ_PROFILE, [userId]);
  if (!profile) throw new Refusal('signed_out');
  return { profile, entitlement: await readEntitlement(db, userId) };
}

export async function changeProfile(
  db: Database,
  userId: string,
  change: ProfileChange
): Promise<void> {
  const stamp = editStamp(change.updated_at);
  await query(db, CHANGE_PROFILE, [
    userId,
    ...stamped(change.display_name, stamp),
    ...stamped(change.language, stamp),
    ...stamped(change.theme, stamp),
    ...stamped(change.push_enabled, stamp),
    ...stamped(change.mail_enabled, stamp),
    change.phone_language,
  ]);
  if (change.mail_enabled) await query(db, SUBSCRIBE_AGAIN, [userId, stamp]);
}
