import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createSessionStore } from '@/storage/sessionStore';
import type { SecretStore } from '@/storage/types';

export const overlayState = createStore(() => ({
  open: false,
  /** Unknown until the stored session is read. */
  signedIn: undefined as boolean | undefined,
}));

/** The overlay sits outside the app, so it follows the session through the keychain. */
export function watchSession(secrets: SecretStore): SecretStore {
  void createSessionStore(secrets, AsyncStorage)
    .read()
    .then((session) => overlayState.setState({ signedIn: session !== null }));

  return {
    get: secrets.get,
    async set(key, value) {
      await secrets.set(key, value);
      overlayState.setState({ signedIn: true });
    },
    async remove(key) {
      await secrets.remove(key);
      overlayState.setState({ signedIn: false });
    },
  };
}
