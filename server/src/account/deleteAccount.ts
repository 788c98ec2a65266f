import type { Pool } from 'pg';
import type { ProviderName } from '@/rules/schemas/signIn';
import { lockAddress, lockDeletions, lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { readMe } from './profile';

interface ProviderToken {
  provider: ProviderName;
  refresh_token: string;
}

/** Removes all that the user has, and gives the provider tokens left to revoke. */
export function deleteAccount(
  pool: Pool,
  userId: string
): Promise<ProviderToken[]> {
  return transaction(pool, async (db) => {
    const { email } = (await readMe(db, userId)).profile;
    await lockDeletions(db);
    await lockAddress(db, email);
    await lockUser(db, userId);

    const tokens = await query<ProviderToken>(
      db,
      `SELECT provider, refresh_token FROM identities
       WHERE user_id = $1 AND refresh_token IS NOT NULL`,
      [userId]
    );
    // Foreign keys take every row that holds the id. The rest hold the address.
    const { email_confirmed } = await queryOne<{ email_confirmed: boolean }>(
      db,
      'DELETE FROM profiles WHERE id = $1 RETURNING email_confirmed',
      [userId]
    );
    // What waits for an address that they never proved may be someone else's.
    if (email_confirmed) {
      await query(db, 'DELETE FROM flow_shares WHERE recipient_email = $1', [
        email,
      ]);
      await query(db, 'DELETE FROM sign_in_codes WHERE email = $1', [email]);
    }
    return tokens;
  });
}
