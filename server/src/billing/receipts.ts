import type { Plan } from '@/rules/schemas/account';

/** What a store says of one period of a subscription. */
export interface Purchase {
  /** The same for every renewal of one subscription. */
  purchaseId: string;
  plan: Plan;
  /** Null while the first payment is pending. */
  expiresAt: Date | null;
  /** A later period replaces an earlier one. Without this, the later expiry does. */
  paidAt?: Date;
  /** Of two statements on one period, the later counts. It is now by default. */
  statedAt?: Date;
  revokedAt?: Date;
  /** What `voidedOrders` would call this period. */
  orderId?: string;
  /** The id of a purchase that ends because this one takes its place. */
  replaces?: string;
  /** The account that the app named when it bought. */
  buyerId?: string;
  /** Someone chose to buy this period. It is no automatic renewal. */
  boughtAnew?: boolean;
  renewal?: { expected: boolean; graceUntil?: Date };
  /** When to verify which receipt again, for a store that sends no notifications. */
  recheck?: { receipt: string; at: Date };
  /** Present while the store waits to hear that the buyer has been served. */
  acknowledge?: () => Promise<void>;
}

/** The server's half of a store. The app's half is `Billing`. */
export interface ReceiptVerifier {
  /** Null for a receipt that the store disowns. Rejects when the store cannot be asked. */
  verify: (receipt: string) => Promise<Purchase | null>;
  /** The purchases that one of Apple's notifications tells of. Null if it is not genuine. */
  readNotification?: (signedPayload: string) => Promise<Purchase[] | null>;
  /** The orders that were lately refunded or charged back. */
  voidedOrders?: () => Promise<string[]>;
}
