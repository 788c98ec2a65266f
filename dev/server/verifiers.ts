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
        buyerId,
        expiresAt: new Date(expiresAt),
      };
    } catch {
      return null;
    }
  },
};

/** A token followed by a space and an address is someone whom the provider does not vouch for. */
export function fakeIdentityVerifier(provider: ProviderName): IdentityVerifier {
  return {
    async verify({ identity_token }) {
      const [token, email] = identity_token.split(' ');
      if (token !== fakeIdentityToken(provider)) return null;
      return email
        ? { subject: email, email, vouched: false }
        : { subject: provider, email: `${provider}@lyrid.test`, vouched: true };
    },
  };
}
