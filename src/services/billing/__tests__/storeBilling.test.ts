import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { disk } from '../../push/__tests__/fakePhone';
import { createBilling } from '..';

const offer = (key, planId, price, promotionId?) => ({
  key,
  planId,
  price,
  promotionId,
  currency: 'EUR',
});
const product = (id, price) => offer(id, id, price);

/** What each store lists for a product id. */
const ON_SALE = {
  'app.lyrid.premium.monthly': [product('app.lyrid.premium.monthly', 4.99)],
  'app.lyrid.premium.yearly': [product('app.lyrid.premium.yearly', 39.99)],
  premium: [
    offer('trial-token', 'monthly', 4.99, 'trial'),
    offer('monthly-token', 'monthly', 4.99, null),
    offer('weekly-token', 'weekly', 1.99, null),
    offer('yearly-token', 'yearly', 39.99, null),
  ],
};

function phoneOn(platform) {
  const session = { userId: randomUUID() };
  const owned = [];
  const listeners = new Set();
  const store = {
    offers: async (ids) => ids.flatMap((id) => ON_SALE[id]),
    buy: vi.fn(async (key, userId) => {
      const accountId = platform === 'ios' ? userId.toUpperCase() : userId;
      owned.push({ receipt: `for ${key}`, pending: false, accountId });
      return { outcome: 'ordered', purchases: owned.slice(-1) };
    }),
    owned: async () => owned,
    sync: platform === 'ios' ? vi.fn() : undefined,
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const sessions = { read: async () => session };
  const launch = () => createBilling(store, { platform, sessions, disk });
  return { billing: launch(), launch, store, owned, session, listeners };
}

afterEach(() => vi.useRealTimers());

describe.each([
  ['ios', 'app.lyrid.premium.monthly'],
  ['android', 'monthly-token'],
])('on %s', (platform, monthlyKey) => {
  test('the offers are our two plans at their own prices', async () => {
    expect(await phoneOn(platform).billing.getOffers()).toMatchObject([
      { plan: 'monthly', price: 4.99, currency: 'EUR' },
      { plan: 'yearly', price: 39.99, currency: 'EUR' },
    ]);
  });

  test('a purchase is made in the name of the account', async () => {
    expect(await phoneOn(platform).billing.purchase('monthly')).toEqual({
      receipt: `for ${monthlyKey}`,
      pending: false,
      own: true,
    });
  });

  test('a cancelled purchase gives nothing', async () => {
    const { billing, store } = phoneOn(platform);
    store.buy.mockResolvedValue({ outcome: 'cancelled' });
    expect(await billing.purchase('yearly')).toBeNull();
  });

  test('another account finds the receipt, but not as its own', async () => {
    const { billing, session } = phoneOn(platform);
    const { receipt } = await billing.purchase('yearly');
    session.userId = randomUUID();
    expect(await billing.restore()).toMatchObject({ receipt, own: false });
  });

  test('there may be nothing to restore', async () => {
    expect(await phoneOn(platform).billing.restore()).toBeNull();
  });
});

test('Apple’s password is asked for only by a Restore that finds nothing', async () => {
  const { billing, store, owned } = phoneOn('ios');
  store.sync.mockImplementation(async () =>
    owned.push({ receipt: 'synced', pending: false })
  );
  expect(await billing.getEntitlement()).toBeNull();
  expect(await billing.restore()).toMatchObject({ receipt: 'synced' });
  await billing.restore();
  expect(store.sync).toHaveBeenCalledOnce();
});

describe('a request to a parent', () => {
  async function ask() {
    const phone = phoneOn('ios');
    phone.store.buy.mockResolvedValue({ outcome: 'asked' });
    await phone.billing.purchase('yearly');
    return phone;
  }

  test('is still pending after a restart', async () => {
    const { launch } = await ask();
    expect(await launch().getEntitlement()).toMatchObject({ pending: true });
  });

  test('ends with its approval', async () => {
    const { billing, owned, session } = await ask();
    owned.push({
      receipt: 'approved',
      pending: false,
      accountId: session.userId,
    });
    expect(await billing.getEntitlement()).toEqual({
      receipt: 'approved',
      pending: false,
      own: true,
    });
  });

  test('lapses after a day', async () => {
    const { billing } = await ask();
    vi.setSystemTime(Date.now() + 24 * 60 * 60_000);
    expect(await billing.getEntitlement()).toBeNull();
  });

  test('is not shown to another account', async () => {
    const { billing, session } = await ask();
    session.userId = randomUUID();
    expect(await billing.getEntitlement()).toBeNull();
  });
});

describe('on Google Play', () => {
  test('a slow payment has a receipt, for its buyer alone', async () => {
    const { billing, owned, session } = phoneOn('android');
    owned.push({ receipt: 'unpaid', pending: true, accountId: session.userId });
    expect(await billing.getEntitlement()).toMatchObject({
      receipt: 'unpaid',
      pending: true,
    });
    session.userId = randomUUID();
    expect(await billing.getEntitlement()).toBeNull();
  });

  test('buying what is already owned gives its receipt, or fails', async () => {
    const { billing, store, owned } = phoneOn('android');
    store.buy.mockResolvedValue({ outcome: 'alreadyOwned' });
    await expect(billing.purchase('yearly')).rejects.toThrow('no receipt');
    owned.push({ receipt: 'earlier', pending: false });
    expect(await billing.purchase('yearly')).toMatchObject({
      receipt: 'earlier',
    });
  });
});

test('the store’s updates are heard until that is stopped', () => {
  const { billing, listeners } = phoneOn('ios');
  const heard = vi.fn();
  const stop = billing.onChange(heard);
  listeners.forEach((listener) => listener());
  stop();
  listeners.forEach((listener) => listener());
  expect(heard).toHaveBeenCalledOnce();
});
