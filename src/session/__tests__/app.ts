import { onTestFinished, vi } from 'vitest';
import type { Services } from '@/services/types';
import {
  createMemoryDisk,
  createMemoryKeychain,
} from '@/storage/__tests__/memoryDisk';
import { createMemoryPhotos } from '@/sync/__tests__/memoryPhotos';
import { loseRequest, pass, startNetwork } from '@/sync/__tests__/network';
import { settled } from '@/sync/__tests__/phone';
import type { TestApi } from '../../../server/test/api';
import { createFlow } from '../../../server/test/flows';
import { openSession } from '../session';
import { toastStore, type Toast } from '../toast';

vi.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
}));

interface Stored {
  disk?: Record<string, string>;
  keychain?: Record<string, string>;
}

/** The app below its screens, on a phone that lasts for one test. */
export async function installApp(apiUrl: string, stored: Stored = {}) {
  const network = await startNetwork(apiUrl);
  const disk = createMemoryDisk(stored.disk);
  const keychain = createMemoryKeychain(stored.keychain);
  const photos = createMemoryPhotos();
  const services = {
    apiUrl: network.url,
    secrets: keychain,
    photoFolderOf: () => photos,
    billing: { getEntitlement: async () => null },
    push: { unregister: async () => {} },
    pictures: { uriOf() {}, adopt() {}, forgetPrivate: async () => {} },
    shareSheet: { forgetFiles: async () => {} },
  } as unknown as Services;

  const toasts: Toast[] = [];
  const stopListening = toastStore.subscribe(
    ({ toast }) => toast && toasts.push(toast)
  );
  let session = await openSession(services, disk);
  const user = () => session.state.getState().user;
  onTestFinished(() => {
    stopListening();
    session.close();
    network.close();
  });

  return {
    services,
    network,
    disk,
    keychain,
    photos,
    toasts,
    get session() {
      return session;
    },
    get userId() {
      return user()?.userId;
    },
    get account() {
      return user()!.account;
    },
    get shown() {
      return user()!.account.shown.getState();
    },
    goOffline: () => network.always(loseRequest),
    /** Mends the network and does what the first screen does. */
    async connect() {
      const { account } = user()!;
      await settled(account);
      network.always(pass);
      account.connect();
      await settled(account);
      await disk.idle();
    },
    async restart() {
      session.close();
      await disk.idle();
      session = await openSession(services, disk);
    },
  };
}

/** A member with one flow, synced once. */
export async function signedInApp(api: TestApi) {
  const user = await api.signIn('premium');
  await createFlow(user);
  const app = await installApp(api.url);
  await app.session.signIn(user);
  await app.connect();
  const signInAgain = async () =>
    app.session.signIn(await api.signIn('premium', { email: user.email }));
  return { user, app, signInAgain };
}
