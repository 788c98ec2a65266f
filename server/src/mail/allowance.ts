import type { Pool } from 'pg';
import { lockMailClaims } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { SERVER_LIMITS } from '../limits';

export interface MailClaim {
  share_id: string;
  sender_id: string;
  address_hash: string;
  is_invitation: boolean;
}

interface Counts {
  to_address_today: number;
  invitations_today: number;
  addresses_before: number;
  invited_lately: boolean;
}

const RELEASE = 'DELETE FROM share_mails WHERE share_id = $1 AND NOT is_sent';

const COUNT_MAILS = `
  WITH today AS NOT MATERIALIZED (
    SELECT * FROM share_mails WHERE created_at > now() - interval '1 day'
  )
  SELECT
    (SELECT count(*)::int FROM today WHERE address_hash = $3) AS to_address_today,
    (SELECT count(*)::int FROM today WHERE sender_id = $2 AND is_invitation) AS invitations_today,
    (SELECT count(DISTINCT earlier.recipient_email)::int
      FROM flow_shares s JOIN flow_shares earlier USING (sender_id)
      WHERE s.id = $1 AND earlier.created_at > s.created_at - interval '1 day'
        AND (earlier.created_at, earlier.id) < (s.created_at, s.id)) AS addresses_before,
    EXISTS (SELECT FROM share_mails WHERE sender_id = $2 AND address_hash = $3 AND is_invitation
      AND created_at > now() - interval '${SERVER_LIMITS.daysBetweenInvitations} days') AS invited_lately`;

const CLAIM = `
  INSERT INTO share_mails (share_id, sender_id, address_hash, is_invitation)
  VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING RETURNING share_id`;

/** Runs `send` if the limits allow the mail, and the share has had none. One that fails is not counted. */
export async function sendWithinLimits(
  pool: Pool,
  mail: MailClaim,
  send: () => Promise<void>
): Promise<void> {
  if (!(await claim(pool, mail))) return;
  try {
    await send();
  } catch (error) {
    await query(pool, RELEASE, [mail.share_id]);
    throw error;
  }
  await query(
    pool,
    'UPDATE share_mails SET is_sent = true WHERE share_id = $1',
    [mail.share_id]
  );
}

function claim(
  pool: Pool,
  { share_id, sender_id, address_hash, is_invitation }: MailClaim
): Promise<boolean> {
  const mail = [share_id, sender_id, address_hash];
  return transaction(pool, async (db) => {
    await lockMailClaims(db);
    // A process that was killed while sending has left its claim behind.
    await query(db, RELEASE, [share_id]);

    const counts = await queryOne<Counts>(db, COUNT_MAILS, mail);
    if (counts.to_address_today >= SERVER_LIMITS.mailsToOneAddressPerDay)
      return false;
    if (is_invitation && !mayInvite(counts)) return false;
    return (await query(db, CLAIM, [...mail, is_invitation])).length > 0;
  });
}

/**
 * Addresses with an account use up the day's invitations too. Otherwise a sender
 * could tell who has one, by whether an invitation to themselves still went out.
 */
function mayInvite(counts: Counts): boolean {
  const used = Math.max(counts.invitations_today, counts.addresses_before);
  return !counts.invited_lately && used < SERVER_LIMITS.invitationsPerDay;
}
