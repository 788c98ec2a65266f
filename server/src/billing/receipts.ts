import type { Plan } from '@/rules/schemas/account';

export interface Purchase {
  /** The same for every renewal of one subscription. */
  purchaseId: string;
  plan: Plan;
  expiresAt: Date;
}

/** The server's half of a store. The app's half is `Billing`. */
export interface ReceiptVerifier {
  /** Null for a receipt that the store disowns. Rejects when the store cannot be asked. */
  verify: (receipt: string) => Promise<Purchase | null>;
}

/** With no store connected, no receipt can be believed. */
export const noStore: ReceiptVerifier = { verify: async () => null };
