import type { ProviderName } from '@/rules/schemas/signIn';
import { createAppleVerifier } from './auth/apple';
import { createGoogleVerifier } from './auth/google';
import type { IdentityVerifier } from './auth/identityToken';
import type { ReceiptVerifier } from './billing/receipts';
import { createStores, REAL_STORES } from './billing/stores';
import type { Config } from './config';
import { storedPushSender, type PushSender } from './push/sender';

/** What the API asks of the world outside it. The entry point hands these in. */
export interface Services {
  receipts: ReceiptVerifier;
  /** A provider that is not configured is absent, and its sign-ins are refused. */
  identities: Partial<Record<ProviderName, IdentityVerifier>>;
  push: PushSender;
}

export function releaseServices(config: Config): Services {
  const { apple, googleClientIds, stores } = config;
  return {
    receipts: createStores(stores, REAL_STORES),
    identities: {
      apple: apple && createAppleVerifier(apple),
      google: googleClientIds && createGoogleVerifier(googleClientIds),
    },
    push: storedPushSender,
  };
}
