import { hash } from 'node:crypto';
import { planSoldAs, PLAY_PRODUCT } from '@/rules/offers';
import type { Purchase, ReceiptVerifier } from '../receipts';
import type { PlaySettings } from '../settings';
import {
  createPlayApi,
  type PlayAddresses,
  type PlaySubscription,
} from './playApi';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

const COULD_BE_TOKEN = /^[!-~]{10,2000}$/;

// A cancelled subscription runs to the end of what was paid for.
const RUNNING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];

export function createPlay(
  settings: PlaySettings,
  addresses: PlayAddresses
): ReceiptVerifier {
  const api = createPlayApi(settings, addresses);

  async function verify(token: string): Promise<Purchase | null> {
    if (!COULD_BE_TOKEN.test(token)) return null;
    const now = new Date();
    const subscription = await api.subscription(token);
    const item = subscription?.lineItems.find(
      ({ productId }) => productId === PLAY_PRODUCT
    );
    const plan = planSoldAs('android', item?.offerDetails?.basePlanId);
    if (!subscription || !item || !plan) return null;
    const state = stateOf(subscription);
    if (state === 'PENDING_PURCHASE_CANCELED') return null;

    const unpaid: Purchase = {
      purchaseId: purchaseIdOf(token),
      plan,
      expiresAt: null,
      // Google always tells of the latest period, so only the time of asking orders its answers.
      paidAt: new Date(0),
      statedAt: now,
      buyerId:
        subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      recheck: { receipt: token, at: now },
    };
    if (state === 'PENDING' || !item.expiryTime) return unpaid;

    const { expiryTime, autoRenewingPlan } = item;
    const { acknowledgementState, linkedPurchaseToken } = subscription;
    const running = RUNNING_STATES.includes(state);
    const paid: Purchase = {
      ...unpaid,
      expiresAt: running || expiryTime < now ? expiryTime : now,
      orderId: item.latestSuccessfulOrderId,
      replaces: linkedPurchaseToken && purchaseIdOf(linkedPurchaseToken),
      renewal: {
        expected: running && autoRenewingPlan?.autoRenewEnabled === true,
        // Google moves the expiry to the end of the grace period.
        graceUntil: state === 'IN_GRACE_PERIOD' ? expiryTime : undefined,
      },
    };
    if (running && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING')
      return {
        ...paid,
        acknowledge: () => api.acknowledge(PLAY_PRODUCT, token),
      };
    if (state === 'EXPIRED') return { ...paid, recheck: undefined };
    const at = nextCheck(running, expiryTime, now);
    return { ...paid, recheck: { receipt: token, at } };
  }

  return { verify, voidedOrders: api.voidedOrders };
}

function stateOf({ subscriptionState }: PlaySubscription): string {
  return subscriptionState.replace('SUBSCRIPTION_STATE_', '');
}

function purchaseIdOf(token: string): string {
  return `google:${hash('sha256', token)}`;
}

/** Daily, and at every turn from an hour before a running subscription's end. */
function nextCheck(running: boolean, expiry: Date, now: Date): Date {
  const tomorrow = now.getTime() + DAY_MS;
  const nearTheEnd = Math.max(expiry.getTime() - HOUR_MS, now.getTime());
  return new Date(running ? Math.min(nearTheEnd, tomorrow) : tomorrow);
}
