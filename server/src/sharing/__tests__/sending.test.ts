import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestApi, type TestApi, type TestUser } from '../../../test/api';
import {
  createFlow,
  flowsOf,
  inboxOf,
  itemsOf,
  shareFlow,
} from '../../../test/flows';
import { createHttpClient, refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';
import { newAddress } from '../../../test/users';
import { SERVER_LIMITS } from '../../limits';

let api: TestApi;
beforeAll(async () => {
  api = await startTestApi();
  return api.close;
});

let coach: TestUser, student: TestUser, flow;
beforeEach(async () => {
  coach = await api.signIn('premium', { name: 'Coach' });
  student = await api.signIn('free');
  flow = await createFlow(coach, {
    items: [{ ...itemsOf(api.poses.gazelle)[0], cue: 'Slowly' }],
  });
});

const share = (recipient_email) =>
  coach.post(`/flows/${flow.id}/shares`, { recipient_email });
const sheet = async () => (await coach.get(`/flows/${flow.id}/shares`)).body;

it('makes one share for an address, however it is typed and however often', async () => {
  const answers = await atOnce(6, (index) =>
    share(index % 2 ? student.email : ` ${student.email.toUpperCase()} `)
  );
  const { shares } = await sheet();
  for (const { body } of answers) expect([body]).toEqual(shares);
  expect(await flowsOf(coach)).toMatchObject([{ share_count: 1 }]);
});

it('reaches an international domain under its other spelling', async () => {
  const abroad = await api.signIn('free', { email: 'student@müller.test' });
  await share('student@xn--mller-kva.test');
  expect(await inboxOf(abroad)).toHaveLength(1);
});

it('refuses the sender’s own address', async () => {
  expect(await share(coach.email.toUpperCase())).toMatchObject(
    refusal('own_address')
  );
});

it.each([
  'student',
  'a@example.com, b@example.com',
  'a@example.com\nBcc: b@example.com',
])('refuses the address %j', async (address) => {
  expect(await share(address)).toMatchObject(refusal('invalid_email'));
});

describe('a sender whose revoked shares leave room for one more today', () => {
  beforeEach(async () => {
    await api.pool.query(
      `INSERT INTO flow_shares (flow_id, sender_id, recipient_email, revoked_at)
       SELECT $1, $2, n || '@example.com', now() FROM generate_series(2, $3) n`,
      [flow.id, coach.id, SERVER_LIMITS.sharesPerDay]
    );
  });
  const shareThrice = async () =>
    countStatuses(await atOnce(3, () => share(newAddress())));

  it('can send only that one', async () => {
    expect(await shareThrice()).toEqual({ 200: 1, 429: 2 });
  });

  it('can send more a day later', async () => {
    await api.pool.query(
      `UPDATE flow_shares SET created_at = now() - interval '26 hours' WHERE sender_id = $1`,
      [coach.id]
    );
    expect(await shareThrice()).toEqual({ 200: 3 });
  });
});

it('holds a share until its address first signs in', async () => {
  const email = newAddress();
  const { body: held } = await share(email);
  await api.guest.post('/auth/magic-link', { email });
  const { body } = await api.guest.post('/auth/verify', {
    code: api.mailbox.codeFor(email),
  });
  expect(await inboxOf(createHttpClient(api.url, body.token))).toMatchObject([
    { id: held.id, seen_at: null },
  ]);
});

it('answers alike for an address with an account and one without', async () => {
  for (const recipient_email of [student.email, newAddress()])
    expect((await share(recipient_email)).body).toEqual({
      id: expect.any(String),
      recipient_email,
      created_at: expect.any(String),
    });
});

it('shows the sender nothing of what the recipient does', async () => {
  const { body } = await share(student.email);
  const before = [await sheet(), await flowsOf(coach)];
  await student.post('/inbox/seen', { ids: [body.id] });
  await student.delete(`/shares/${body.id}`);
  await student.post(`/shares/${body.id}/report`);
  expect([await sheet(), await flowsOf(coach)]).toEqual(before);
  expect((await share(student.email)).body).toEqual(body);
});

it('offers the recipients of any flow, newest first and once each', async () => {
  const [other, friend] = [await createFlow(coach), newAddress()];
  await shareFlow(coach, other.id, student.email);
  await shareFlow(coach, other.id, friend);
  await share(student.email);
  expect((await sheet()).recent).toEqual([student.email, friend]);
});

it('revokes a share, also twice', async () => {
  const { body } = await share(student.email);
  expect(
    countStatuses(await atOnce(2, () => coach.delete(`/shares/${body.id}`)))
  ).toEqual({ 204: 2 });
  expect((await sheet()).shares).toEqual([]);
});

it('lists a revoked address until it is shared with again', async () => {
  const { body } = await share(student.email);
  await coach.delete(`/shares/${body.id}`);
  expect((await sheet()).revoked).toEqual([student.email]);
  await share(student.email);
  expect((await sheet()).revoked).toEqual([]);
});

it('does not list as revoked someone who removed the share', async () => {
  const { body } = await share(student.email);
  await student.delete(`/shares/${body.id}`);
  expect((await sheet()).revoked).toEqual([]);
});

it.each(['sender', 'recipient'])(
  'delivers anew after the %s ended the share',
  async (who) => {
    const { body } = await share(student.email);
    await student.post('/inbox/seen', { ids: [body.id] });
    await (who === 'sender' ? coach : student).delete(`/shares/${body.id}`);
    await share(student.email);
    expect(await inboxOf(student)).toMatchObject([{ seen_at: null }]);
  }
);

it('keeps a lapsed sender’s shares visible', async () => {
  await share(student.email);
  await api.setTier(coach.id, 'lapsed');
  expect(await inboxOf(student)).toHaveLength(1);
});

it('loses no share that races with its recipient’s first sign-in', async () => {
  const inboxes = await atOnce(12, async () => {
    const email = newAddress();
    await api.guest.post('/auth/magic-link', { email });
    const [{ body }] = await Promise.all([
      api.guest.post('/auth/verify', { code: api.mailbox.codeFor(email) }),
      share(email),
    ]);
    return inboxOf(createHttpClient(api.url, body.token));
  });
  for (const inbox of inboxes) expect(inbox).toHaveLength(1);
});
