import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { startTestApi, type TestApi } from '../../../test/api';
import { minutesFromNow } from '../../../test/flows';
import { refusal } from '../../../test/http';
import { atOnce, countStatuses } from '../../../test/races';

const store = new Map();

let api: TestApi;
beforeAll(async () => {
  const receipts = { verify: async (receipt) => store.get(receipt) ?? null };
  api = await startTestApi({ services: { receipts } });
  return api.close;
});

function receiptFor(days, purchaseId = randomUUID(), plan = 'monthly') {
  const receipt = randomUUID();
  store.set(receipt, {
    purchaseId,
    plan,
    expiresAt: new Date(minutesFromNow(days * 24 * 60)),
  });
  return receipt;
}
const report = (user, receipt) => user.post('/entitlement', { receipt });
const entitlementOf = async (user) => (await user.get('/me')).body.entitlement;

it('unlocks Premium in the same session', async () => {
  const user = await api.signIn('free');
  const { body } = await report(user, receiptFor(365, randomUUID(), 'yearly'));
  expect(body).toMatchObject({
    tier: 'premium',
    premium: true,
    plan: 'yearly',
  });
  expect(
    (await user.get(`/media/${api.poses['heel-hang'].video_key}`)).status
  ).toBe(200);
});

it('never takes the phone’s word', async () => {
  const user = await api.signIn('free');
  expect(
    await user.post('/entitlement', { receipt: 'made-up', premium: true })
  ).toMatchObject(refusal('invalid_receipt'));
  expect(await entitlementOf(user)).toMatchObject({ tier: 'free' });
});

it('counts a past expiry as lapsed', async () => {
  const { body } = await report(await api.signIn('free'), receiptFor(-1));
  expect(body).toMatchObject({ tier: 'lapsed', premium: false });
});

it('extends Premium at a renewal', async () => {
  const [user, purchaseId] = [await api.signIn('lapsed'), randomUUID()];
  await report(user, receiptFor(1, purchaseId));
  const renewal = receiptFor(31, purchaseId);
  expect((await report(user, renewal)).body.expires_at).toBe(
    store.get(renewal).expiresAt.toISOString()
  );
});

it('is not shortened by an older receipt', async () => {
  const [user, purchaseId] = [await api.signIn('free'), randomUUID()];
  const { body } = await report(user, receiptFor(365, purchaseId, 'yearly'));
  await report(user, receiptFor(-1, purchaseId));
  await report(user, receiptFor(5));
  expect(await entitlementOf(user)).toEqual(body);
});

it('keeps the unending Premium that staff gave', async () => {
  const user = await api.signIn('free');
  await api.pool.query('INSERT INTO entitlements (user_id) VALUES ($1)', [
    user.id,
  ]);
  expect((await report(user, receiptFor(30))).body).toMatchObject({
    tier: 'premium',
    expires_at: null,
  });
});

it('moves a purchase, whole, to the account that restores it', async () => {
  const [first, second, purchaseId] = [
    await api.signIn('free'),
    await api.signIn('free'),
    randomUUID(),
  ];
  const { body } = await report(first, receiptFor(30, purchaseId));
  await report(second, receiptFor(-1, purchaseId));
  expect(await entitlementOf(second)).toEqual(body);
  expect(await entitlementOf(first)).toMatchObject({ tier: 'lapsed' });
});

it('gives Premium to one of the accounts that race with one receipt', async () => {
  const users = await atOnce(5, () => api.signIn('free'));
  const receipt = receiptFor(30);
  expect(
    countStatuses(await atOnce(5, (index) => report(users[index], receipt)))
  ).toEqual({ 200: 5 });
  const entitlements = await Promise.all(users.map(entitlementOf));
  expect(entitlements.filter(({ premium }) => premium)).toHaveLength(1);
});
