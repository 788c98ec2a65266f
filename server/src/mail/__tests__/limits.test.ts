import { describe, expect, it } from 'vitest';
import { createFlow, shareFlow } from '../../../test/flows';
import { runWaitingJobs } from '../../../test/jobs';
import { atOnce } from '../../../test/races';
import { shareWithMany } from '../../../test/sharing';
import { beforeEachInStudio } from '../../../test/studio';
import { newAddress, newAddresses } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';

const { mailsToOneAddressPerDay, invitationsPerDay } = SERVER_LIMITS;

let api, coach, student, flow;
beforeEachInStudio((studio) => ({ api, coach, student, flow } = studio));

const shareNewFlow = async (sender, email) =>
  shareFlow(sender, (await createFlow(sender)).id, email);

async function countMails(...emails) {
  await runWaitingJobs(api.pool);
  return emails.flatMap(api.mailbox.mailsTo).length;
}

async function letPass(time) {
  await runWaitingJobs(api.pool);
  await api.pool.query(
    'UPDATE share_mails SET created_at = created_at - $1::interval',
    [time]
  );
}

it.each([
  ['an account', () => student.email],
  ['an address without one', newAddress],
])('sends %s only so many mails a day', async (_who, addressOf) => {
  const email = addressOf();
  await atOnce(mailsToOneAddressPerDay + 2, async () =>
    shareNewFlow(await api.signIn('premium'), email)
  );
  expect(await countMails(email)).toBe(mailsToOneAddressPerDay);

  await letPass('25 hours');
  await shareNewFlow(coach, email);
  expect(await countMails(email)).toBe(mailsToOneAddressPerDay + 1);
});

it.each([
  ['6 days', 1],
  ['8 days', 2],
])(
  'after %s, a second share from one sender makes %i invitations',
  async (time, invitations) => {
    const email = newAddress();
    await shareNewFlow(coach, email);
    await letPass(time);
    await shareNewFlow(coach, email);
    expect(await countMails(email)).toBe(invitations);
  }
);

describe('a sender with one invitation left today', () => {
  const SENT_INVITATIONS = `
    INSERT INTO share_mails (share_id, sender_id, address_hash, is_invitation, is_sent)
    SELECT gen_random_uuid(), $1, n, true, true FROM generate_series(2, $2) n`;
  const SHARES_WITHOUT_MAIL = `
    INSERT INTO flow_shares (flow_id, sender_id, recipient_email, created_at, revoked_at)
    SELECT id, $1, n || '@example.com', now() - interval '1 hour', now()
    FROM flows, generate_series(2, $2) n WHERE owner_id = $1`;

  it.each([
    ['sent invitations', SENT_INVITATIONS],
    ['addresses that needed none', SHARES_WITHOUT_MAIL],
  ])(
    'after %s invites one more, and still shares with all',
    async (_use, useUp) => {
      await api.pool.query(useUp, [coach.id, invitationsPerDay]);
      const emails = newAddresses(3);
      const verdicts = await shareWithMany(coach, flow.id, emails);
      expect(verdicts.map(({ share }) => share.recipient_email)).toEqual(
        emails
      );
      expect(await countMails(...emails)).toBe(1);

      await shareFlow(coach, flow.id, student.email);
      expect(await countMails(student.email)).toBe(1);
    }
  );
});
