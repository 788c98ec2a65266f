import { createAppStore } from './apple/appStore';
import { createPlay } from './google/play';
import type { PlayAddresses } from './google/playApi';
import type { ReceiptVerifier } from './receipts';
import type { StoreSettings } from './settings';

/** Whom the server believes. */
interface StoreAuthorities {
  /** The SHA-256 fingerprint of the root certificate, in hex. */
  appleRoot: string;
  google: PlayAddresses;
}

export const REAL_STORES: StoreAuthorities = {
  // Apple Root CA - G3, which is valid until April 2039.
  appleRoot: '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179',
  google: {
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiUrl: 'https://androidpublisher.googleapis.com',
  },
};

const SIGNED_JSON = /^eyJ[\w-]*\.[\w-]*\.[\w-]*$/;

/** Both stores as one. Apple's receipts are signed JSON, and any other is Google's. */
export function createStores(
  settings: StoreSettings,
  { appleRoot, google }: StoreAuthorities
): ReceiptVerifier {
  const appStore =
    settings.appStore && createAppStore(settings.appStore, appleRoot);
  const play = settings.play && createPlay(settings.play, google);

  return {
    async verify(receipt) {
      const store = SIGNED_JSON.test(receipt) ? appStore : play;
      return store ? store.verify(receipt) : null;
    },
    readNotification: appStore?.readNotification,
    voidedOrders: play?.voidedOrders,
  };
}
