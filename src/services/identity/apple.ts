import * as Apple from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { IdentityProvider } from '../types';

export const apple: IdentityProvider = {
  async signIn() {
    const nonce = randomUUID();
    const credential = await Apple.signInAsync({
      nonce,
      requestedScopes: [
        Apple.AppleAuthenticationScope.EMAIL,
        Apple.AppleAuthenticationScope.FULL_NAME,
      ],
    }).catch((error: { code?: string }) => {
      if (error.code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    });
    if (!credential) return null;

    const { identityToken, authorizationCode, fullName, email } = credential;
    if (!identityToken) throw new Error('Apple gave no identity token');
    return {
      proof: {
        identity_token: identityToken,
        authorization_code: authorizationCode ?? undefined,
        // Every part of the name is empty after the first sign-in.
        name: (fullName && Apple.formatFullName(fullName)) || undefined,
        nonce,
      },
      email: email ?? undefined,
    };
  },
};
