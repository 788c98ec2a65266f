import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '@/api/client';
import { i18n } from '@/i18n';
import { explainFailure } from '@/i18n/explain';
import { Refusal } from '@/rules/refusals';
import type { Me } from '@/rules/schemas/account';
import type { SignedIn } from '@/rules/schemas/signIn';
import type { Services } from '@/services/types';
import { createSessionStore, type StoredSession } from '@/storage/sessionStore';
import { phoneShelf, userShelf } from '@/storage/shelf';
import type { Disk } from '@/storage/types';
import { openAccount, type Account } from '@/sync/account';
import { openClock } from '@/sync/clock';
import { createQueryClient } from '@/sync/queryClient';
import { openPreferences, type Preferences } from './preferences';
import { showFailure, showStorageFault, showToast } from './toast';

interface SignedInUser {
  userId: string;
  account: Account;
}

/** Who is signed in on this phone, and every way for that to change. */
export interface Session {
  state: StoreApi<{ user: SignedInUser | null }>;
  preferences: Preferences;
  /** For the routes that need no token. */
  publicApi: Api;
  /** Holds what those routes answer. Each account has a client of its own. */
  publicQueries: QueryClient;
  signIn: (signedIn: SignedIn) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

/** Reads only the disk, so the first screen never waits on the network. */
export async function openSession(
  services: Services,
  disk: Disk
): Promise<Session> {
  const sessions = createSessionStore(services.secrets, disk);
  const phone = phoneShelf(disk);
  const preferences = await openPreferences(phone);
  const clock = await openClock(phone, showStorageFault);
  const connection = { apiUrl: services.apiUrl, onServerTime: clock.hear };
  const state = createStore<{ user: SignedInUser | null }>(() => ({
    user: null,
  }));

  async function enter(
    { userId, token }: StoredSession,
    me?: Me
  ): Promise<void> {
    const account: Account = await openAccount({
      api: createApi({
        ...connection,
        token,
        onSignedOut: () => expire(account),
      }),
      clock,
      shelf: userShelf(disk, userId),
      phoneShelf: phone,
      onRefusal: (refusal) =>
        showToast({
          kind: 'problem',
          message: i18n.t('sync.refused'),
          detail: explainFailure(refusal),
        }),
      onStorageFault: showStorageFault,
    });
    if (me) await account.cache.update('me', () => me);
    preferences.follow(account);
    state.setState({ user: { userId, account } });
  }

  /** Unsent edits and drafts stay, for when the same user signs in here again. */
  async function leave(): Promise<void> {
    const { user } = state.getState();
    if (!user) return;
    user.account.close();
    state.setState({ user: null });
    const steps = [
      sessions.clear(),
      user.account.forgetCache(),
      services.push.unregister(),
      services.pictures.forgetAll(),
    ];
    await Promise.all(steps.map((step) => step.catch(showStorageFault)));
  }

  function expire(account: Account): void {
    // A late 401 for an earlier session must not end this one.
    if (state.getState().user?.account !== account) return;
    showFailure(new Refusal('signed_out'));
    void leave();
  }

  async function signOut(): Promise<void> {
    // Offline the server is not told. Its session then expires, with the token erased.
    state
      .getState()
      .user?.account.api.signOut()
      .catch(() => {});
    await leave();
  }

  const stored = await sessions.read();
  if (stored) await enter(stored);

  return {
    state,
    preferences,
    publicApi: createApi(connection),
    publicQueries: createQueryClient(),
    signOut,
    async signIn({ token, ...me }) {
      await signOut();
      const session = { userId: me.profile.id, token };
      await sessions.write(session).catch(showStorageFault);
      await enter(session, me);
    },
    async deleteAccount() {
      const { user } = state.getState();
      if (!user) return;
      await user.account.api.deleteAccount();
      await leave();
      await userShelf(disk, user.userId).clear().catch(showStorageFault);
    },
  };
}
