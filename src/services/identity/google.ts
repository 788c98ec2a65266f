import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import type { IdentityProvider } from '../types';

interface GoogleClients {
  webClientId: string;
  iosClientId: string | undefined;
}

export function createGoogle(clients: GoogleClients): IdentityProvider {
  return {
    async signIn() {
      // Importing it binds native code, which a build without Google leaves out.
      const { GoogleOneTapSignIn: google } =
        await import('react-native-nitro-google-signin');
      const nonce = await digestStringAsync(
        CryptoDigestAlgorithm.SHA256,
        randomUUID()
      );
      google.configure({ ...clients, nonce });
      await google.checkPlayServices();

      const { type, data } = await google.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error('This phone has no Google account');
      // Our own session takes over, so Google's need not stay on the phone.
      await google.signOut();
      return {
        proof: {
          identity_token: data.idToken,
          name: data.user.name ?? undefined,
          nonce,
        },
        email: data.user.email ?? undefined,
      };
    },
  };
}
