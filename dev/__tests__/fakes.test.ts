import NetInfo from '@react-native-community/netinfo';
import { afterAll, expect, test, vi } from 'vitest';
import { createApi } from '@/api/client';
import { disk } from '@/services/push/__tests__/fakePhone';
import { createReceiver } from '@/services/push/receiver';
import { phoneShelf } from '@/storage/shelf';
import { startTestApi } from '../../server/test/api';
import { newFlow } from '../../server/test/flows';
import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import { fakeReceiptVerifier } from '../server/verifiers';
import { createSwitches } from '../switches';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-constants', () => ({ default: {} }));
vi.mock('expo-localization', () => ({
  getLocales: () => [{ currencyCode: 'CZK' }],
}));
vi.mock('@react-native-community/netinfo', () => ({
  default: { fetch: vi.fn(async () => ({ isConnected: true })) },
}));
vi.mock('react-native', async () => ({
  ...(await import('@/services/push/__tests__/fakePhone')).reactNative,
  Platform: { OS: 'web' },
}));

const server = await startTestApi({
  services: { receipts: fakeReceiptVerifier },
});
afterAll(() => server.close());

async function newUser(tier, positions?) {
  const { token, profile } = await server.signIn(tier);
  const api = createApi({ apiUrl: server.url, token });
  const switches = createSwitches(positions);
  const sessions = { read: async () => ({ userId: profile.id, token }) };
  return {
    api,
    email: profile.email,
    billing: createFakeBilling({ switches, sessions, disk }),
    push: createFakePush(
      switches,
      createReceiver(phoneShelf(disk), async () => api)
    ),
  };
}

test('the fake store prices both plans in the local currency', async () => {
  const { billing } = await newUser('free');

  expect(await billing.getOffers()).toMatchObject([
    { plan: 'monthly', currency: 'CZK' },
    { plan: 'yearly', currency: 'CZK' },
  ]);
});

test('the fake store has one receipt for the phone, whoever is signed in', async () => {
  const { receipt } = await (await newUser('free')).billing.purchase('monthly');
  const { billing } = await newUser('free');

  expect(await billing.restore()).toEqual({ receipt, own: false });
});

test.each(['monthly', 'yearly'])(
  'Restore on a fresh install keeps the %s plan',
  async (plan) => {
    const { api, billing } = await newUser('free');
    await api.reportReceipt((await billing.purchase(plan)).receipt);
    await phoneShelf(disk).removeFolder('');

    const { receipt } = await billing.restore();

    expect(await api.reportReceipt(receipt)).toMatchObject({
      tier: 'premium',
      plan,
    });
  }
);

test.each([
  ['purchase', 'cancels'],
  ['restore', 'nothing'],
])('%s set to "%s" gives no receipt', async (action, position) => {
  const { billing } = await newUser('free', { [action]: position });

  expect(await billing[action]('yearly')).toBeNull();
});

test.each(['purchase', 'restore'])('%s fails on demand', async (action) => {
  const { billing } = await newUser('free', { [action]: 'fails' });

  await expect(billing[action]('yearly')).rejects.toThrow('set to fail');
});

test.each(['purchase', 'restore'])('%s fails offline', async (action) => {
  const { billing } = await newUser('free');
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });

  await expect(billing[action]('yearly')).rejects.toThrow('needs a connection');
});

test('a share reaches the fake push, and tapping it opens that share', async () => {
  const sender = await newUser('premium');
  const { api, push, email } = await newUser('free');
  const opened = vi.fn();
  await push.requestPermission();
  await api.registerDevice(await push.register());
  const arrival = new Promise((resolve) => push.onReceive(resolve));
  push.onOpen(opened);

  const flow = await sender.api.post('/flows', newFlow());
  const { verdicts } = await sender.api.shareFlow(flow.id, [email]);
  const received = await arrival;
  push.tapLastNotification();

  expect(push.record.getState().sends).toEqual([received]);
  expect(opened.mock.calls).toEqual([[{ shareId: verdicts[0].share.id }]]);
  await push.unregister();
});

test('the fake push gives no token once its prompt is denied', async () => {
  const { push } = await newUser('free', { notificationPrompt: 'deny' });

  expect(await push.requestPermission()).toBe('denied');
  expect(await push.register()).toBeNull();
});
