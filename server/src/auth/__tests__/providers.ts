import { randomUUID } from 'node:crypto';
import { exportPKCS8, generateKeyPair } from 'jose';
import { afterAll, beforeEach } from 'vitest';
import { startTestApi } from '../../../test/api';
import { createHttpClient } from '../../../test/http';
import { newAddress } from '../../../test/users';
import { createAppleVerifier } from '../apple';
import { createGoogleVerifier } from '../google';
import { startProviderServer } from './providerServer';

export const ISSUED = {
  apple: { iss: 'https://appleid.apple.com', aud: 'app.lyrid' },
  google: {
    iss: 'accounts.google.com',
    aud: 'android-client',
    hd: 'example.com',
  },
};

export const claimsOf = (name, claims = {}) => ({
  ...ISSUED[name],
  sub: randomUUID(),
  exp: Date.now() / 1000 + 600,
  email: newAddress(),
  email_verified: true,
  ...claims,
});

/** An API for the file, which trusts a stand-in for Apple and Google. */
export async function openProviders() {
  const provider = await startProviderServer();
  const teamKey = await generateKeyPair('ES256', { extractable: true });
  const privateKey = await exportPKCS8(teamKey.privateKey);
  const apple = createAppleVerifier(
    { clientId: 'app.lyrid', teamId: 'TEAM', keyId: 'KEY', privateKey },
    provider.url
  );
  const google = createGoogleVerifier(
    ['ios-client', 'android-client'],
    `${provider.url}/certs`
  );
  const api = await startTestApi({
    services: { identities: { apple, google } },
  });

  beforeEach(() => provider.failing.clear());
  afterAll(async () => {
    await api.close();
    provider.close();
  });

  return {
    api,
    provider,
    teamKey,
    signIn: async (name, claims = {}, fields = {}) => {
      const identity_token = await provider.sign(claimsOf(name, claims));
      return api.guest.post(`/auth/${name}`, { identity_token, ...fields });
    },
    phoneOf: ({ body }) => createHttpClient(api.url, body.token),
  };
}
