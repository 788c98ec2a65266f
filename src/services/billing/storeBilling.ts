import * as z from 'zod';
import { planSoldAs, PRODUCT_IDS } from '@/rules/offers';
import type { PhonePlatform } from '@/rules/schemas/device';
import { format } from '@/storage/format';
import type { SessionStore } from '@/storage/sessionStore';
import { userShelf } from '@/storage/shelf';
import type { Disk } from '@/storage/types';
import type { Billing, Offer, StoreReceipt } from '../types';
import type { NativePurchase, NativeStore } from './nativeStore';

// Apple neither lists a request to buy nor tells of a refusal, so the phone notes when it asked.
const ASKED_AT = 'asked-to-buy';
const ASKED_AT_FORMAT = format(z.number());
const REQUEST_LIFETIME_MS = 24 * 60 * 60_000;

const ASKED: StoreReceipt = { pending: true, own: true };

export interface BillingOptions {
  platform: PhonePlatform;
  sessions: Pick<SessionStore, 'read'>;
  disk: Disk;
}

export function createStoreBilling(
  store: NativeStore,
  { platform, sessions, disk }: BillingOptions
): Billing {
  async function signedInId(): Promise<string> {
    const session = await sessions.read();
    if (!session) throw new Error('Nobody is signed in');
    return session.userId;
  }

  async function getOffers(): Promise<(Offer & { key: string })[]> {
    const offers = await store.offers(PRODUCT_IDS[platform]);
    return offers.flatMap(({ planId, promotionId, ...offer }) => {
      const plan = planSoldAs(platform, planId);
      return plan && !promotionId ? [{ ...offer, plan }] : [];
    });
  }

  async function getEntitlement(): Promise<StoreReceipt | null> {
    const userId = await signedInId();
    const owned = bestOf(await store.owned(), userId);
    const shelf = userShelf(disk, userId);
    const askedAt = await shelf.read(ASKED_AT, ASKED_AT_FORMAT);
    if (askedAt === undefined) return owned;

    if (!owned?.own && Date.now() - askedAt < REQUEST_LIFETIME_MS) return ASKED;
    await shelf.remove(ASKED_AT);
    return owned;
  }

  return {
    getOffers,
    getEntitlement,
    async purchase(plan) {
      const userId = await signedInId();
      // Fetched anew, since Google's offer tokens go stale.
      const offer = (await getOffers()).find((sold) => sold.plan === plan);
      if (!offer) throw new Error(`The store does not sell the ${plan} plan`);

      const result = await store.buy(offer.key, userId);
      if (result.outcome === 'cancelled') return null;
      if (result.outcome === 'asked') {
        await userShelf(disk, userId).write(
          ASKED_AT,
          Date.now(),
          ASKED_AT_FORMAT
        );
        return ASKED;
      }
      const purchases =
        result.outcome === 'ordered' ? result.purchases : await store.owned();
      const bought = bestOf(purchases, userId);
      if (!bought) throw new Error('The store gave no receipt');
      return bought;
    },
    async restore() {
      const held = await getEntitlement();
      if (held?.receipt) return held;
      await store.sync?.();
      return getEntitlement();
    },
    onChange(callback) {
      const subscription = store.addListener('onChange', callback);
      return () => subscription.remove();
    },
  };
}

/** What is paid for comes first. Another account's unpaid order is of no use. */
function bestOf(
  purchases: NativePurchase[],
  userId: string
): StoreReceipt | null {
  const receipts = purchases.map(({ receipt, pending, accountId }) => ({
    receipt,
    pending,
    own: accountId?.toLowerCase() === userId,
  }));
  return (
    receipts.find(({ own, pending }) => own && !pending) ??
    receipts.find(({ pending }) => !pending) ??
    receipts.find(({ own }) => own) ??
    null
  );
}
