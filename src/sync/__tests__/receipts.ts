import { randomUUID } from 'node:crypto';
import type { ReceiptVerifier } from '../../../server/src/billing/receipts';

export function paidReceipt() {
  return `paid-${randomUUID()}`;
}

/** A store that knows only the receipts above. What they buy outlasts any test. */
export const receipts: ReceiptVerifier = {
  verify: async (receipt) =>
    receipt.startsWith('paid-')
      ? {
          purchaseId: receipt,
          plan: 'yearly',
          expiresAt: new Date('2999-01-01'),
        }
      : null,
};
