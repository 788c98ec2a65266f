import type { ProviderName } from '@/rules/schemas/signIn';
import { createAppleVerifier } from './auth/apple';
import { createGoogleVerifier } from './auth/google';
import type { IdentityVerifier } from './auth/identityToken';
import { noStore, type ReceiptVerifier } from './billing/receipts';
import type { Config } from './config';
import { storedPushSender, type PushSender } from './push/sender';

/** What the API asks of the world outside it. The entry point hands these in. */
export interface Services {
  receipts: ReceiptVerifier;
  /** A provider that is not configured is absent, and its sign-ins are refused. */
  identities: Partial<Record<ProviderName, IdentityVerifier>>;
  push: PushSender;
}

export function releaseServices({ apple, googleClientIds }: Config): Services {
  return {
    receipts: noStore,
    identities: {
      apple: apple && createAppleVerifier(apple),
      google: googleClientIds && createGoogleVerifier(googleClientIds),
    },
    push: storedPushSender,
  };
}
