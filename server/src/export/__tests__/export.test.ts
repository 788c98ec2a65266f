import { beforeAll, beforeEach, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  itemsOf,
  minutesFromNow,
  shareFlow,
} from '../../../test/flows';
import { createEntry } from '../../../test/log';
import { createClass, sendReply } from '../../../test/sharing';
import { newAddress } from '../../../test/users';
import { SECTIONS } from '../sections';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let user: TestUser;
beforeEach(async () => {
  user = await api.signIn('premium');
});

/** The tables that hold nothing that a user wrote. */
const NOT_EXPORTED = {
  'the service’s own': [
    'app_versions',
    'loaded_poses',
    'copy_secret',
    'mail_secret',
    'migrations',
  ],
  'keys to the account or to a flow': [
    'deleted_sessions',
    'device_tokens',
    'flow_links',
    'identities',
    'sessions',
    'sign_in_codes',
  ],
  'counts and deliveries': ['pushes', 'rate_limits', 'share_mails'],
  'summed up in the profile and the entitlement': [
    'entitlements',
    'purchases',
    'unconfirmed_receipts',
    'unsubscribes',
    'withdrawals',
  ],
  'derived from flows': ['flow_cover_history', 'flow_pose_history'],
  'pictures, which the export names by key': ['media'],
};

const exportOf = async (someone) => (await someone.get('/account/export')).body;

async function shareWithMessage(sender, recipient, message) {
  const flow = await createFlow(sender, {
    title: `${message} flow`,
    items: itemsOf(api.poses.mermaid),
  });
  const share = await sender.post(`/flows/${flow.id}/shares`, {
    recipient_email: recipient.email,
    message,
  });
  return share.body.id;
}

it('reads every table that is not listed as holding nothing of the user’s', async () => {
  const statements = Object.values(SECTIONS).join(' ');
  const { rows } = await api.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`
  );
  const unread = rows
    .map(({ tablename }) => tablename)
    .filter((table) => !new RegExp(`(FROM|JOIN) ${table}\\b`).test(statements));
  expect(new Set(unread)).toEqual(new Set(Object.values(NOT_EXPORTED).flat()));
});

it.each(['free', 'lapsed', 'premium'])(
  'holds all that a %s user wrote',
  async (tier) => {
    const friend = await api.signIn('premium');
    await user.put('/progress', {
      pose_id: api.poses.gazelle.id,
      status: 'learning',
      note: 'My note',
      updated_at: minutesFromNow(0),
    });
    await createEntry(user, { note: 'My entry' });
    await createClass(user, { name: 'My class' });
    await shareWithMessage(user, friend, 'My');
    await sendReply(user, await shareWithMessage(friend, user, 'Their'), {
      text: 'My reply',
    });
    await api.setTier(user.id, tier);

    expect(await exportOf(user)).toMatchObject({
      profile: { email: user.email },
      progress: [{ note: 'My note', history: [{ status: 'learning' }] }],
      log: [{ note: 'My entry' }],
      flows: [{ title: 'My flow', items: [{ pose_id: api.poses.mermaid.id }] }],
      classes: [{ name: 'My class' }],
      shares: [{ recipient_email: friend.email, message: 'My' }],
      replies: [{ text: 'My reply' }],
      poses: [{ name: 'Gazelle' }, { name: 'Mermaid' }],
    });
  }
);

it('holds nothing that someone else wrote, nor a sender’s address', async () => {
  const [coach, student] = [
    await api.signIn('premium'),
    await api.signIn('premium'),
  ];
  await createEntry(coach, { note: 'Their entry' });
  await createClass(coach, { name: 'Their class', emails: [user.email] });
  await sendReply(user, await shareWithMessage(coach, user, 'Their'));
  await sendReply(student, await shareWithMessage(user, student, 'My'), {
    text: 'Their reply',
  });

  const file = JSON.stringify(await exportOf(user));
  for (const theirs of ['Their', coach.email, coach.id, student.id])
    expect(file).not.toContain(theirs);
});

it('does not tell a recipient who blocked the user from an address with no account', async () => {
  const blocker = await api.signIn('free');
  const flow = await createFlow(user);
  const share = await shareFlow(user, flow.id, blocker.email);
  await shareFlow(user, flow.id, newAddress());
  await blocker.post(`/shares/${share.id}/report`);

  const [blocked, held] = (await exportOf(user)).shares;
  const differing = Object.keys(held).filter(
    (key) => held[key] !== blocked[key]
  );
  expect(differing).toEqual(['id', 'recipient_email', 'created_at']);
});
