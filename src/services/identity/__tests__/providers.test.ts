import { createHash, randomUUID } from 'node:crypto';
import * as Apple from 'expo-apple-authentication';
import { GoogleOneTapSignIn as Google } from 'react-native-nitro-google-signin';
import { expect, test, vi } from 'vitest';
import { providerSignInSchema } from '@/rules/schemas/signIn';
import { configuredProviders } from '../providers';

vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => randomUUID(),
  digestStringAsync: async (algorithm, text) =>
    createHash(algorithm).update(text).digest('hex'),
}));
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: vi.fn(),
  formatFullName: ({ givenName }) => givenName ?? '',
}));
vi.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: vi.fn(),
    checkPlayServices: vi.fn(),
    presentExplicitSignIn: vi.fn(),
    signOut: vi.fn(),
  },
}));

const all = {
  appleSignIn: true,
  googleWebClientId: 'web',
  googleIosClientId: 'ios',
};
const { apple, google } = configuredProviders('ios', all);

test.each([
  ['ios', {}, []],
  ['android', { googleWebClientId: '' }, []],
  ['ios', all, ['apple', 'google']],
  ['android', all, ['google']],
  ['ios', { googleWebClientId: 'web' }, []],
  ['android', { googleWebClientId: 'web' }, ['google']],
])('%s with the settings %j offers %j', (platform, settings, names) => {
  expect(Object.keys(configuredProviders(platform, settings))).toEqual(names);
});

test('the server gets the nonce that Apple was given', async () => {
  Apple.signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: 'code',
    fullName: { givenName: 'Trainee' },
  });

  expect((await apple.signIn()).proof).toEqual({
    identity_token: 'token',
    authorization_code: 'code',
    name: 'Trainee',
    nonce: Apple.signInAsync.mock.lastCall[0].nonce,
  });
});

test('a later Apple sign-in, which has no name, is still a valid request', async () => {
  Apple.signInAsync.mockResolvedValue({
    identityToken: 'token',
    authorizationCode: null,
    fullName: { givenName: null },
  });

  expect(
    providerSignInSchema.parse((await apple.signIn()).proof).name
  ).toBeUndefined();
});

test('the server gets the nonce that Google was given', async () => {
  Google.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'token', user: { name: null } },
  });

  expect((await google.signIn()).proof).toEqual({
    identity_token: 'token',
    nonce: Google.configure.mock.lastCall[0].nonce,
  });
});

test("Google's address comes with its proof, for a mailed code", async () => {
  Google.presentExplicitSignIn.mockResolvedValue({
    type: 'success',
    data: { idToken: 'token', user: { email: 'trainee@example.com' } },
  });

  expect((await google.signIn()).email).toBe('trainee@example.com');
});

test('closing either sheet is a cancellation', async () => {
  Apple.signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  Google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled' });

  expect([await apple.signIn(), await google.signIn()]).toEqual([null, null]);
});

test('a sheet that fails is not taken for a cancellation', async () => {
  Apple.signInAsync.mockRejectedValue(new Error('No Apple account'));
  Google.presentExplicitSignIn.mockResolvedValue({
    type: 'noSavedCredentialFound',
  });

  await expect(apple.signIn()).rejects.toThrow('No Apple account');
  await expect(google.signIn()).rejects.toThrow('no Google account');
});
