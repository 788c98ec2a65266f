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
import { takeTurns } from '@/storage/turns';
import type { Disk } from '@/storage/types';
import { openAccount, type Account } from '@/sync/account';
import { openClock } from '@/sync/clock';
import { createQueryClient } from '@/sync/queryClient';
import { openPreferences, type Preferences } from './preferences';
import { clearToast, showFailure, showStorageFault, showToast } from './toast';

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
  // Two changes of user at once could pair one user's edits with the other's token.
  const inTurn = takeTurns();

  async function enter(
    { userId, token }: StoredSession,
    me?: Me
  ): Promise<void> {
    const account: Account = await openAccount({
      api: createApi({
        ...connection,
        token,
        onSignedOut: () => void inTurn(() => expire(account)),
      }),
      clock,
      shelf: userShelf(disk, userId),
      storeReceipt: () => services.billing.getEntitlement(),
      onRefusal: (refusal) =>
        showToast({
          kind: 'problem',
          message: i18n.t('sync.refused'),
          detail: explainFailure(refusal),
        }),
      onStorageFault: showStorageFault,
    });
    if (me) await account.cache.put('me', me);
    preferences.follow(account);
    state.setState({ user: { userId, account } });
  }

  /** With `forgetCache`, edits and drafts wait for the same user to sign in here again. */
  async function leave(
    account: Account,
    forget: () => Promise<void>
  ): Promise<void> {
    account.close();
    // It may name this user's flows, or act on them.
    clearToast();
    state.setState({ user: null });
    const steps = [
      sessions.clear(),
      forget(),
      services.push.unregister(),
      services.pictures.forgetAll(),
    ];
    await Promise.all(steps.map((step) => step.catch(showStorageFault)));
  }

  async function expire(account: Account): Promise<void> {
    // A late 401 for an earlier session must not end this one.
    if (state.getState().user?.account !== account) return;
    await leave(account, account.forgetCache);
    showFailure(new Refusal('signed_out'));
  }

  async function signOut(): Promise<void> {
    const account = state.getState().user?.account;
    if (!account) return;
    // Offline the server is not told. Its session then expires, with the token erased.
    account.api.signOut().catch(() => {});
    await leave(account, account.forgetCache);
  }

  async function signIn({ token, ...me }: SignedIn): Promise<void> {
    await signOut();
    const session = { userId: me.profile.id, token };
    await sessions.write(session).catch(showStorageFault);
    await enter(session, me);
  }

  async function deleteAccount(): Promise<void> {
    // Read before its turn comes, by when someone else may have signed in.
    const account = state.getState().user?.account;
    await inTurn(async () => {
      if (!account || state.getState().user?.account !== account)
        throw new Refusal('signed_out');
      await account.api.deleteAccount();
      await leave(account, account.forgetAll);
    });
  }

  const stored = await sessions.read().catch(showStorageFault);
  if (stored) await enter(stored);

  return {
    state,
    preferences,
    publicApi: createApi(connection),
    publicQueries: createQueryClient(),
    signIn: (signedIn) => inTurn(() => signIn(signedIn)),
    signOut: () => inTurn(signOut),
    deleteAccount,
  };
}
