import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '@/api/client';
import { i18n } from '@/i18n';
import { NoAnswer, Refusal } from '@/rules/refusals';
import type { Me } from '@/rules/schemas/account';
import type { SignedIn } from '@/rules/schemas/signIn';
import type { Services } from '@/services/types';
import { createSessionStore, type StoredSession } from '@/storage/sessionStore';
import { phoneShelf, userShelf } from '@/storage/shelf';
import { takeTurns } from '@/storage/turns';
import type { Disk } from '@/storage/types';
import { openAccount, type Account } from '@/sync/account';
import { openClock } from '@/sync/clock';
import { createQueryClient, onResume } from '@/sync/queryClient';
import { explainRejection } from '@/sync/verdicts';
import { storeErrorLog } from './diagnostics';
import { createEndedSessions } from './endedSessions';
import { openPreferences, type Preferences } from './preferences';
import { clearToast, showFailure, showStorageFault, showToast } from './toast';
import { openWaitingLink, type WaitingLink } from './waitingLink';

interface SignedInUser extends StoredSession {
  account: Account;
}

/** Who is signed in on this phone, and every way for that to change. */
export interface Session {
  state: StoreApi<{ user: SignedInUser | null }>;
  preferences: Preferences;
  waitingLink: WaitingLink;
  /** For the routes that need no token. */
  publicApi: Api;
  /** Holds what those routes answer. Each account has a client of its own. */
  publicQueries: QueryClient;
  signIn: (signedIn: SignedIn) => Promise<void>;
  signOut: () => Promise<void>;
  /** If it rejects with NoAnswer, the account may be gone. The next answer from the server tells. */
  deleteAccount: () => Promise<void>;
  close: () => void;
}

/** Waits only for the disk, so the first screen never waits on the network. */
export async function openSession(
  services: Services,
  disk: Disk
): Promise<Session> {
  const sessions = createSessionStore(services.secrets, disk);
  const phone = phoneShelf(disk);
  const stopStoringErrors = await storeErrorLog(phone);
  const preferences = await openPreferences(phone);
  const waitingLink = await openWaitingLink(phone);
  const clock = await openClock(phone, showStorageFault);
  const connection = { apiUrl: services.apiUrl, onServerTime: clock.hear };
  const ended = createEndedSessions(services.secrets, endOnServer);
  const state = createStore<{ user: SignedInUser | null }>(() => ({
    user: null,
  }));
  // Two changes of user at once could pair one user's edits with the other's token.
  const inTurn = takeTurns();

  async function enter(stored: StoredSession, me?: Me): Promise<void> {
    const { userId, token } = stored;
    const account: Account = await openAccount({
      api: createApi({
        ...connection,
        token,
        onSignedOut: (why) => void inTurn(() => hearOfEnd(account, why)),
      }),
      clock,
      me,
      shelf: userShelf(disk, userId),
      photos: services.photoFolderOf(userId),
      storeReceipt: () => services.billing.getEntitlement(),
      pictures: services.pictures,
      onRefusal: (reason) =>
        showToast({
          kind: 'problem',
          message: i18n.t('sync.refused'),
          detail: explainRejection(reason),
        }),
      onStorageFault: showStorageFault,
    });
    preferences.follow(account);
    state.setState({ user: { ...stored, account } });
  }

  /** With `forgetCache`, edits and drafts wait for the same user to sign in here again. */
  async function leave(
    account: Account,
    forget: () => Promise<void>
  ): Promise<void> {
    account.close();
    // It may name this user's flows, or act on them.
    clearToast();
    preferences.reset();
    state.setState({ user: null });
    const steps = [
      sessions.clear(),
      forget(),
      services.push.unregister(),
      services.pictures.forgetPrivate(),
      services.shareSheet.forgetFiles(),
    ];
    await Promise.all(steps.map((step) => step.catch(showStorageFault)));
  }

  async function hearOfEnd(
    account: Account,
    why: 'expired' | 'deleted'
  ): Promise<void> {
    // A late 401 for an earlier session must not end this one.
    if (state.getState().user?.account !== account) return;
    if (why === 'deleted') {
      await leave(account, account.forgetAll);
      showToast({ kind: 'done', message: i18n.t('settings.deleted') });
    } else {
      await leave(account, account.forgetCache);
      showFailure(new Refusal('signed_out'));
    }
  }

  function endOnServer({ userId, token }: StoredSession): Promise<void> {
    function onSignedOut(why: 'expired' | 'deleted'): void {
      if (why !== 'deleted') return;
      // Nobody can come back for the edits and drafts that signing out left.
      userShelf(disk, userId).destroy().catch(showStorageFault);
      services.photoFolderOf(userId).keepOnly([]).catch(showStorageFault);
    }
    return createApi({ ...connection, token, onSignedOut }).signOut();
  }

  async function signOut(): Promise<void> {
    const { user } = state.getState();
    if (!user) return;
    await Promise.all([
      ended.add(user),
      leave(user.account, user.account.forgetCache),
    ]);
    void ended.tellServer();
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
      await account.api.deleteAccount().catch((error: unknown) => {
        // If only the reply was lost, asking again brings the news.
        if (error instanceof NoAnswer) account.refetch('me');
        throw error;
      });
      await hearOfEnd(account, 'deleted');
    });
  }

  const stored = await sessions.read().catch(showStorageFault);
  if (stored) await enter(stored);
  else preferences.reset();
  const stopTelling = onResume(() => void ended.tellServer());
  void ended.tellServer();

  return {
    state,
    preferences,
    waitingLink,
    publicApi: createApi(connection),
    publicQueries: createQueryClient(),
    signIn: (signedIn) => inTurn(() => signIn(signedIn)),
    signOut: () => inTurn(signOut),
    deleteAccount,
    close() {
      stopStoringErrors();
      stopTelling();
      state.getState().user?.account.close();
    },
  };
}
