import { hash } from 'node:crypto';
import type { ProviderName } from '@/rules/schemas/signIn';
import type { IdentityVerifier } from '../../server/src/auth/identityToken';
import type { ReceiptVerifier } from '../../server/src/billing/receipts';
import { fakeIdentityToken, fakeSubscriptionSchema } from '../fakeProofs';

export const fakeReceiptVerifier: ReceiptVerifier = {
  async verify(receipt) {
    try {
      const { buyerId, plan, expiresAt } = fakeSubscriptionSchema.parse(
        JSON.parse(receipt)
      );
      return {
        // Hashed, because purchases outlive a deleted account and its id must not.
        purchaseId: hash('sha256', buyerId),
        plan,
        expiresAt: new Date(expiresAt),
      };
    } catch {
      return null;
    }
  },
};

export function fakeIdentityVerifier(provider: ProviderName): IdentityVerifier {
  const identity = {
    subject: provider,
    email: `${provider}@lyrid.test`,
    vouched: true,
  };
  return {
    verify: async ({ identity_token }) =>
      identity_token === fakeIdentityToken(provider) ? identity : null,
  };
}
