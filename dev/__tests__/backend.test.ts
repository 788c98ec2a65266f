import NetInfo from '@react-native-community/netinfo';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createApi } from '@/api/client';
import { STATUSES } from '@/rules/schemas/progress';
import { readSignInCode } from '@/rules/signInCode';
import { disk } from '@/services/push/__tests__/fakePhone';
import { createReceiver } from '@/services/push/receiver';
import { phoneShelf } from '@/storage/shelf';
import { createBlankDatabase } from '../../server/test/database';
import { newFlow } from '../../server/test/flows';
import { newAddress, signInDirectly } from '../../server/test/users';
import { createFakeBilling } from '../fakeBilling';
import { createFakeProviders } from '../fakeIdentity';
import { createFakePush } from '../fakePush';
import { startDevBackend } from '../server/backend';
import { SAMPLE_FLOWS } from '../server/samples/flows';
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

let neighbour, databaseName, databaseUrl, backend;

beforeAll(async () => {
  // The backend has to create its own database, beside this one.
  neighbour = await createBlankDatabase();
  const url = new URL(neighbour.url);
  url.pathname += '_dev';
  databaseName = url.pathname.slice(1);
  databaseUrl = url.href;
  backend = await startDevBackend({ databaseUrl });
});

afterAll(async () => {
  await backend?.close();
  await neighbour.pool.query(
    `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`
  );
  await neighbour.drop();
});

const apiAs = (token?) => createApi({ apiUrl: backend.apiUrl, token });

/** Follows redirects and each page's first link until one leads to the app. */
async function followToApp(url) {
  if (url.startsWith(`${backend.previewUrl}/sign-in?`))
    return readSignInCode(url);
  const response = await fetch(url, { redirect: 'manual' });
  const next =
    response.headers.get('location') ??
    /href="(.*?)"/.exec(await response.text())[1];
  return followToApp(new URL(next.replaceAll('&amp;', '&'), url).href);
}

async function signIn(login) {
  const code = await followToApp(backend.loginUrl(login));
  return apiAs((await apiAs().signInWithCode(code, 'en')).token);
}

async function newUser(tier, positions?) {
  const { token, profile } = await signInDirectly(backend.pool, tier);
  const api = apiAs(token);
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

test.each([
  ['free', 'free'],
  ['premium', 'premium'],
  ['coach', 'premium'],
  ['lapsed', 'lapsed'],
  ['empty-free', 'free'],
  ['empty-premium', 'premium'],
])(
  'the %s login is on the %s tier, with every pose of its sample flows',
  async (login, tier) => {
    const api = await signIn(login);
    const sizes = (flows) =>
      new Map(flows.map(({ title, items }) => [title, items.length]));

    expect((await api.me()).entitlement.tier).toBe(tier);
    expect(sizes((await api.flows()).flows)).toEqual(
      sizes(SAMPLE_FLOWS[login] ?? [])
    );
  }
);

test('the premium trainee has every status, notes, favorites, music and a half-read inbox', async () => {
  const api = await signIn('premium');
  const { progress } = await api.progress();
  const { flows } = await api.flows();
  const { shares } = await api.inbox();

  expect(progress.map((row) => row.status)).toEqual(
    expect.arrayContaining([...STATUSES])
  );
  expect(progress.some((row) => row.note && row.is_favorite)).toBe(true);
  expect(new Set(flows.map((flow) => flow.music_kind))).toEqual(
    new Set(['spotify', 'youtube', null])
  );
  expect(shares.map((share) => share.seen_at === null)).toEqual([
    true,
    true,
    false,
  ]);
});

test.each(['empty-free', 'empty-premium'])(
  'the %s login has nothing',
  async (login) => {
    const api = await signIn(login);

    expect(await api.progress()).toEqual({ progress: [] });
    expect(await api.inbox()).toEqual({ shares: [] });
  }
);

test('an edit to the sample data survives a restart', async () => {
  const before = await signIn('coach');
  const [flow] = (await before.flows()).flows;
  await before.changeFlow(flow.id, {
    description: 'Edited',
    updated_at: new Date().toISOString(),
  });
  const edited = await before.flows();

  await backend.close();
  backend = await startDevBackend({ databaseUrl });

  expect(edited.flows[0].description).toBe('Edited');
  expect(await (await signIn('coach')).flows()).toEqual(edited);
});

test('the top mail on the mailbox page signs in whoever asked last', async () => {
  const email = newAddress();
  await apiAs().requestMagicLink(newAddress(), 'en');
  await apiAs().requestMagicLink(` ${email.toUpperCase()}`, 'en');

  const code = await followToApp(backend.mailboxUrl);

  expect((await apiAs().signInWithCode(code, 'en')).profile.email).toBe(email);
});

test('on a phone a sign-in link offers Expo Go and the debug build', async () => {
  const response = await fetch(backend.loginUrl('free'), {
    headers: { 'user-agent': 'Mozilla/5.0 (iPhone)' },
  });
  const page = await response.text();

  expect(page).toMatch(/"exp:\/\/127\.0\.0\.1:\d+\/--\/sign-in\?code=\w{12}"/);
  expect(page).toMatch(/"lyrid:\/\/sign-in\?code=\w{12}"/);
});

test.each(['apple', 'google'])(
  'the %s stand-in returns to one account',
  async (name) => {
    const provider = createFakeProviders(createSwitches())[name];

    const first = await apiAs().signInWithProvider(
      name,
      await provider.signIn()
    );
    const second = await apiAs().signInWithProvider(
      name,
      await provider.signIn()
    );

    expect(second.profile).toEqual(first.profile);
  }
);

test('the fake store prices both plans in the local currency', async () => {
  const { billing } = await newUser('free');

  expect(await billing.getOffers()).toMatchObject([
    { plan: 'monthly', currency: 'CZK' },
    { plan: 'yearly', currency: 'CZK' },
  ]);
});

test('one account restoring does not take the purchase of another', async () => {
  const buyer = await newUser('free');
  const restorer = await newUser('free');

  await buyer.api.reportReceipt(
    (await buyer.billing.purchase('monthly')).receipt
  );
  expect(await restorer.billing.getEntitlement()).toBeNull();
  await restorer.api.reportReceipt((await restorer.billing.restore()).receipt);

  expect((await buyer.api.me()).entitlement).toMatchObject({
    tier: 'premium',
    plan: 'monthly',
  });
  expect((await restorer.api.me()).entitlement.tier).toBe('premium');
});

test('the fake store cancels, and finds nothing, on demand', async () => {
  const { billing } = await newUser('free', {
    purchase: 'cancels',
    restore: 'nothing',
  });

  expect([await billing.purchase('yearly'), await billing.restore()]).toEqual([
    null,
    null,
  ]);
});

test.each(['purchase', 'restore'])(
  '%s fails on demand, and offline',
  async (action) => {
    const { billing } = await newUser('free', { [action]: 'fails' });
    await expect(billing[action]('yearly')).rejects.toThrow('set to fail');

    NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
    await expect(billing[action]('yearly')).rejects.toThrow(
      'needs a connection'
    );
  }
);

test('a share reaches the fake push, and tapping it opens that share', async () => {
  const sender = await newUser('premium');
  const { api, push, email } = await newUser('free');
  const opened = vi.fn();
  await push.requestPermission();
  await api.registerDevice(await push.register());
  const arrival = new Promise((resolve) => push.onReceive(resolve));
  push.onOpen(opened);

  const flow = await sender.api.createFlow(newFlow());
  const share = await sender.api.shareFlow(flow.id, email);
  const received = await arrival;
  push.tapLastNotification();

  expect(push.record.getState().sends).toEqual([received]);
  expect(opened.mock.calls).toEqual([[share.id]]);
  await push.unregister();
});

test('the fake push gives no token once its prompt is denied', async () => {
  const { push } = await newUser('free', { notificationPrompt: 'deny' });

  expect(await push.requestPermission()).toBe('denied');
  expect(await push.register()).toBeNull();
});
