import { jest } from '@jest/globals';
import type { AppStateStatus } from 'react-native';
import { createStore, useStore } from 'zustand';

/** What the phone's operating system knows. Tests change it, and the native modules tell the app. */
export const system = createStore(() => ({
  online: true,
  appState: 'active' as AppStateStatus,
  locales: [{ languageTag: 'en-US', currencyCode: 'USD' }],
  keychain: {} as Record<string, string | undefined>,
  /** The last link that the app was opened with. */
  newestLink: null as string | null,
  inExpoGo: false,
  voices: ['en-US', 'de-DE'],
  /** What the phone has said aloud, oldest first. */
  said: [] as { text: string; language: string }[],
  /** The screen stays on while there is any. */
  wakeLocks: [] as string[],
}));

type System = ReturnType<typeof system.getState>;

export function watch<Key extends keyof System>(
  key: Key,
  listener: (value: System[Key]) => void
) {
  return system.subscribe((now, before) => {
    if (now[key] !== before[key]) listener(now[key]);
  });
}

const connection = () => ({ isConnected: system.getState().online });

export const netInfo = {
  configure() {},
  fetch: async () => connection(),
  refresh: async () => connection(),
  addEventListener(listener: (state: object) => void) {
    listener(connection());
    return watch('online', () => listener(connection()));
  },
};

export const localization = {
  getLocales: () => system.getState().locales,
  useLocales: () => useStore(system, ({ locales }) => locales),
};

async function setSecret(key: string, value?: string) {
  system.setState(({ keychain }) => ({
    keychain: { ...keychain, [key]: value },
  }));
}

export const secureStore = {
  getItemAsync: async (key: string) => system.getState().keychain[key] ?? null,
  setItemAsync: setSecret,
  deleteItemAsync: (key: string) => setSecret(key),
};

export const speech = {
  getAvailableVoicesAsync: async () =>
    system.getState().voices.map((language) => ({ language })),
  speak(text: string, { language }: { language: string }) {
    system.setState(({ said }) => ({ said: [...said, { text, language }] }));
  },
  stop: jest.fn(async () => {}),
};

export const keepAwake = {
  // Expo's development tools call this.
  useKeepAwake() {},
  async activateKeepAwakeAsync(tag: string) {
    system.setState(({ wakeLocks }) => ({ wakeLocks: [...wakeLocks, tag] }));
  },
  async deactivateKeepAwake(tag: string) {
    system.setState(({ wakeLocks }) => ({
      wakeLocks: wakeLocks.filter((held) => held !== tag),
    }));
  },
};

export const linking = {
  getLinkingURL: () => system.getState().newestLink,
  clearInitialURL: () => system.setState({ newestLink: null }),
};

export const hermes = {
  enablePromiseRejectionTracker:
    jest.fn<
      (tracker: { onUnhandled: (id: number, error: Error) => void }) => void
    >(),
};
