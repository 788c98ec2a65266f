import { expect, it } from 'vitest';
import { readConfig } from '../../config';

const storesWith = (settings) =>
  readConfig({
    DATABASE_URL: 'postgres://localhost/lyrid',
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'hello@lyrid.test',
    PUBLIC_URL: 'https://api.lyrid.test',
    ...settings,
  }).stores;

it('turns on only the store whose settings are there', () => {
  expect(
    storesWith({ APP_STORE_BUNDLE_ID: 'app.lyrid', APP_STORE_APPLE_ID: '1234' })
  ).toEqual({ appStore: { bundleId: 'app.lyrid', appleId: 1234 } });
});

it('reads Google’s key as it is pasted from the key file', () => {
  const { play } = storesWith({
    PLAY_PACKAGE_NAME: 'app.lyrid',
    PLAY_CLIENT_EMAIL: 'billing@lyrid.test',
    PLAY_PRIVATE_KEY: String.raw`-----BEGIN PRIVATE KEY-----\nkey\n`,
  });
  expect(play.privateKey).toBe('-----BEGIN PRIVATE KEY-----\nkey\n');
});

it('names all that a partial set lacks', () => {
  expect(() =>
    storesWith({ APP_STORE_APPLE_ID: '1234', PLAY_PACKAGE_NAME: 'app.lyrid' })
  ).toThrow(
    'APP_STORE_BUNDLE_ID is not set\nPLAY_CLIENT_EMAIL is not set\nPLAY_PRIVATE_KEY is not set'
  );
});
