import * as z from 'zod';
import { keySetting } from '../keySetting';

export interface AppStoreSettings {
  bundleId: string;
  appleId: number;
}

export interface PlaySettings {
  packageName: string;
  clientEmail: string;
  privateKey: string;
}

/** A store that is not configured is absent, and its receipts are refused. */
export interface StoreSettings {
  appStore?: AppStoreSettings;
  play?: PlaySettings;
}

const appId = z
  .string()
  .regex(/^[\w-]+(\.[\w-]+)+$/, 'must look like app.lyrid')
  .default('');

const APP_STORE_FIELDS = {
  APP_STORE_BUNDLE_ID: appId,
  APP_STORE_APPLE_ID: z
    .string()
    .regex(/^\d+$/, 'must be the number under App Information')
    .default(''),
};

const PLAY_FIELDS = {
  PLAY_PACKAGE_NAME: appId,
  PLAY_CLIENT_EMAIL: z.email('must be the key file’s client_email').default(''),
  PLAY_PRIVATE_KEY: keySetting('must be the key file’s private_key'),
};

export const STORE_FIELDS = { ...APP_STORE_FIELDS, ...PLAY_FIELDS };

/** Each store needs all of its settings or none. */
export const STORE_SETTINGS = [APP_STORE_FIELDS, PLAY_FIELDS].map(Object.keys);

export function storeSettingsFrom(
  settings: Record<keyof typeof STORE_FIELDS, string>
): StoreSettings {
  const stores: StoreSettings = {};
  if (settings.APP_STORE_BUNDLE_ID)
    stores.appStore = {
      bundleId: settings.APP_STORE_BUNDLE_ID,
      appleId: Number(settings.APP_STORE_APPLE_ID),
    };
  if (settings.PLAY_PACKAGE_NAME)
    stores.play = {
      packageName: settings.PLAY_PACKAGE_NAME,
      clientEmail: settings.PLAY_CLIENT_EMAIL,
      privateKey: settings.PLAY_PRIVATE_KEY,
    };
  return stores;
}
