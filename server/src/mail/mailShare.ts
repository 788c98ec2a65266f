import * as z from 'zod';
import type { Context } from '../context';
import { query } from '../database/query';
import { sendWithinLimits, type MailClaim } from './allowance';
import { isUnknownMailbox, type Mailer } from './mailer';
import { queueShareMails } from './queue';
import { shareMail, type MailedShare } from './shareMail';
import { unsubscribeToken } from './unsubscribe';

interface WantedMail extends MailedShare, MailClaim {
  email: string;
  /** The same at every attempt, so that a mailbox can tell a repeat. */
  mail_id: string;
}

const jobSchema = z.object({ shareId: z.string(), wasHeld: z.boolean() });

// Asked when the mail is due, so a share that was revoked or seen meanwhile gets none.
const FIND_WANTED_MAIL = `
  SELECT s.id AS share_id, s.sender_id, s.recipient_email AS email, address_hash,
    md5(s.id || iso(received_shares.created_at)) AS mail_id,
    recipient.id IS NULL AS is_invitation, sender.display_name AS sender_name, f.title AS flow_title,
    coalesce(nullif(recipient.language, 'system'), recipient.phone_language,
      nullif(sender.language, 'system'), sender.phone_language) AS language
  FROM received_shares JOIN flow_shares s USING (id)
  CROSS JOIN hash_address(s.recipient_email) address_hash
  JOIN flows f ON f.id = s.flow_id
  JOIN profiles sender ON sender.id = s.sender_id
  LEFT JOIN profiles recipient ON recipient.id = s.recipient_id
  LEFT JOIN unsubscribes USING (address_hash)
  WHERE s.id = $1 AND s.seen_at IS NULL AND unsubscribes.created_at IS NULL
    AND (recipient.id IS NULL OR (recipient.push_enabled AND recipient.mail_enabled))`;

/** The job that `queueShareMails` queues. When it throws, the queue tries again later. */
export async function mailShare(
  { config, pool }: Context,
  mailer: Mailer,
  job: unknown
): Promise<void> {
  const { shareId, wasHeld } = jobSchema.parse(job);
  const [wanted] = await query<WantedMail>(pool, FIND_WANTED_MAIL, [shareId]);
  if (!wanted) return;
  // They have just signed up, and get the same time to see it as any account.
  if (wasHeld && !wanted.is_invitation) return queueShareMails(pool, [shareId]);

  await sendWithinLimits(pool, wanted, async () => {
    const token = await unsubscribeToken(pool, wanted.address_hash);
    const mail = shareMail(wanted, config.publicUrl, token);
    const messageId = `<${wanted.mail_id}@${new URL(config.publicUrl).hostname}>`;
    await mailer
      .send(wanted.email, { ...mail, messageId })
      .catch(throwUnlessHopeless);
  });
}

function throwUnlessHopeless(error: Error): void {
  if (isUnknownMailbox(error)) return;
  // The queue stores and logs this text, and a mail server's answer may quote the address.
  throw new Error(error.message.replace(/\S+@\S+/g, '(address)'));
}
