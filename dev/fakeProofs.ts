import * as z from 'zod';
import type { ProviderName } from '@/rules/schemas/signIn';

// What the app's stand-ins hand out, and the dev server's verifiers accept.

/** A fake receipt is this, as JSON. */
export const fakeSubscriptionSchema = z.object({
  buyerId: z.guid(),
  plan: z.enum(['monthly', 'yearly']),
  expiresAt: z.iso.datetime(),
});

export type FakeSubscription = z.output<typeof fakeSubscriptionSchema>;

export function fakeIdentityToken(provider: ProviderName): string {
  return `fake-${provider}-identity`;
}
