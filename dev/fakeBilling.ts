import NetInfo from '@react-native-community/netinfo';
import dayjs from 'dayjs';
import * as z from 'zod';
import { getLocales } from 'expo-localization';
import type { Plan } from '@/rules/schemas/account';
import type { Billing, Offer, StoreReceipt } from '@/services/types';
import type { SessionStore } from '@/storage/sessionStore';
import { format } from '@/storage/format';
import { userShelf } from '@/storage/shelf';
import type { Disk } from '@/storage/types';
import type { FakeSubscription } from './fakeProofs';
import type { Switches } from './switches';

const HELD = 'fake-subscription';
const FORMAT = format(z.custom<FakeSubscription>());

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

/** A store in which each Lyrid account is its own customer, and nobody pays. */
export function createFakeBilling({
  switches,
  sessions,
  disk,
}: FakeBillingOptions): Billing {
  async function held(): Promise<FakeSubscription | undefined> {
    const session = await sessions.read();
    return session
      ? userShelf(disk, session.userId).read(HELD, FORMAT)
      : undefined;
  }

  async function subscribe(plan: Plan): Promise<StoreReceipt> {
    const session = await sessions.read();
    if (!session) throw new Error('Nobody is signed in');
    const subscription: FakeSubscription = {
      buyerId: session.userId,
      plan,
      expiresAt: dayjs().add(1, PERIOD[plan]).toISOString(),
    };
    await userShelf(disk, session.userId).write(HELD, subscription, FORMAT);
    return receiptFor(subscription);
  }

  return {
    getOffers: async () => localOffers(),
    async purchase(plan) {
      const { purchase } = switches.getState();
      await requireConnection();
      if (purchase === 'fails') throw new Error('The purchase is set to fail');
      return purchase === 'cancels' ? null : subscribe(plan);
    },
    async restore() {
      const { restore } = switches.getState();
      await requireConnection();
      if (restore === 'fails') throw new Error('Restoring is set to fail');
      if (restore === 'nothing') return null;
      return subscribe((await held())?.plan ?? 'yearly');
    },
    async getEntitlement() {
      const subscription = await held();
      return subscription ? receiptFor(subscription) : null;
    },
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

function receiptFor(subscription: FakeSubscription): StoreReceipt {
  return { receipt: JSON.stringify(subscription) };
}

async function requireConnection(): Promise<void> {
  const { isConnected } = await NetInfo.fetch();
  if (isConnected === false) throw new Error('The store needs a connection');
}
