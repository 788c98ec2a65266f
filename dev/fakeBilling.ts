import NetInfo from '@react-native-community/netinfo';
import dayjs from 'dayjs';
import * as z from 'zod';
import { getLocales } from 'expo-localization';
import type { Plan } from '@/rules/schemas/account';
import type { Billing, Offer, StoreReceipt } from '@/services/types';
import type { SessionStore } from '@/storage/sessionStore';
import { format } from '@/storage/format';
import { phoneShelf } from '@/storage/shelf';
import type { Disk } from '@/storage/types';
import type { FakeSubscription } from './fakeProofs';
import type { Switches } from './switches';

type Order = FakeSubscription & { pending: boolean };

const HELD = 'fake-subscription';
const FORMAT = format(z.custom<Order>());

const IN_EUROS = { currency: 'EUR', monthly: 4.99, yearly: 39.99 };

const PRICE_LISTS = [
  IN_EUROS,
  { currency: 'USD', monthly: 4.99, yearly: 39.99 },
  { currency: 'GBP', monthly: 4.49, yearly: 34.99 },
  { currency: 'CZK', monthly: 129, yearly: 999 },
  { currency: 'PLN', monthly: 22.99, yearly: 179.99 },
  { currency: 'UAH', monthly: 199, yearly: 1599 },
  { currency: 'BRL', monthly: 24.9, yearly: 199.9 },
];

const PERIOD = { monthly: 'month', yearly: 'year' } as const;

interface FakeBillingOptions {
  switches: Switches;
  sessions: SessionStore;
  disk: Disk;
}

/** A store in which nobody pays. Like a real one, it holds one subscription for the phone. */
export function createFakeBilling({
  switches,
  sessions,
  disk,
}: FakeBillingOptions): Billing {
  const shelf = phoneShelf(disk);

  async function held(): Promise<Order | undefined> {
    const order = await shelf.read(HELD, FORMAT);
    if (!order || dayjs().isAfter(order.expiresAt)) return undefined;
    const { purchase } = switches.getState();
    if (!order.pending || purchase === 'pending') return order;

    if (purchase === 'succeeds')
      await shelf.write(HELD, { ...order, pending: false }, FORMAT);
    else await shelf.remove(HELD);
    return held();
  }

  async function getEntitlement(): Promise<StoreReceipt | null> {
    const order = await held();
    if (!order) return null;
    const { pending, ...subscription } = order;
    const own = order.buyerId === (await sessions.read())?.userId;
    if (pending) return own ? { pending, own } : null;
    return { receipt: JSON.stringify(subscription), own };
  }

  async function subscribe(
    plan: Plan,
    pending = false
  ): Promise<StoreReceipt | null> {
    const session = await sessions.read();
    if (!session) throw new Error('Nobody is signed in');
    const expiresAt = dayjs().add(1, PERIOD[plan]).toISOString();
    const order = { buyerId: session.userId, plan, expiresAt, pending };
    await shelf.write(HELD, order, FORMAT);
    return getEntitlement();
  }

  return {
    getOffers: async () => localOffers(),
    async purchase(plan) {
      const { purchase } = switches.getState();
      await requireConnection();
      if (purchase === 'fails') throw new Error('The purchase is set to fail');
      if (purchase === 'cancels') return null;
      return subscribe(plan, purchase === 'pending');
    },
    async restore() {
      const { restore } = switches.getState();
      await requireConnection();
      if (restore === 'fails') throw new Error('Restoring is set to fail');
      if (restore === 'nothing') return null;
      // A fresh install makes up the shorter plan, which leaves a yearly one on the server as it is.
      return (await getEntitlement()) ?? subscribe('monthly');
    },
    getEntitlement,
    onChange: (callback) => switches.subscribe(callback),
  };
}

function localOffers(): Offer[] {
  const [{ currencyCode }] = getLocales();
  const { currency, monthly, yearly } =
    PRICE_LISTS.find((list) => list.currency === currencyCode) ?? IN_EUROS;
  return [
    { plan: 'monthly', price: monthly, currency },
    { plan: 'yearly', price: yearly, currency },
  ];
}

async function requireConnection(): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (isConnected === false) throw new Error('The store needs a connection');
}
