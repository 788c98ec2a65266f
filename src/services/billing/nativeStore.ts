interface NativeOffer {
  /** What `buy` takes: Apple's product id, or Google's offer token. */
  key: string;
  /** Apple's product id, or Google's base plan id. */
  planId: string;
  /** Google lists a plan once more for each trial or discount on it. */
  promotionId?: string | null;
  price: number;
  currency: string;
}

export interface NativePurchase {
  /** Apple's signed transaction, or Google's purchase token. */
  receipt: string;
  /** Google lists an order that is yet to be paid. Apple does not. */
  pending: boolean;
  /** As `buy` was given it, but in capitals from Apple. */
  accountId?: string | null;
}

type NativeOutcome =
  | { outcome: 'ordered'; purchases: NativePurchase[] }
  /** Apple waits for a parent or a bank. */
  | { outcome: 'asked' }
  | { outcome: 'alreadyOwned' }
  | { outcome: 'cancelled' };

/** What modules/store/ offers on both platforms. A method rejects when the store fails. */
export interface NativeStore {
  offers(productIds: string[]): Promise<NativeOffer[]>;
  buy(offerKey: string, accountId: string): Promise<NativeOutcome>;
  owned(): Promise<NativePurchase[]>;
  /** Only Apple has it. It asks for the store's password, and fetches what is owned anew unless that is cancelled. */
  sync?(): Promise<void>;
  addListener(event: 'onChange', listener: () => void): { remove(): void };
}
