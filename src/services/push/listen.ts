import { AppState, type AppStateStatus } from 'react-native';
import { wasRefused } from '@/rules/refusals';
import { reportError } from '../reportError';
import type { Collector, ShowPush } from './collector';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;

interface Listener {
  show: ShowPush;
  fetchInbox: () => Promise<unknown>;
}

/** Keeps a request open while the app is in front, until the signal aborts. */
export function listenInFront(
  collector: Collector,
  listener: Listener,
  signal: AbortSignal
): void {
  let visit: AbortController | undefined;

  function follow(state: AppStateStatus): void {
    if (state === 'background') {
      visit?.abort();
      visit = undefined;
    } else if (!visit) {
      visit = new AbortController();
      void keepCollecting(collector, listener, visit.signal);
    }
  }

  const changes = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  signal.addEventListener('abort', () => {
    changes.remove();
    visit?.abort();
  });
}

async function keepCollecting(
  collector: Collector,
  { show, fetchInbox }: Listener,
  signal: AbortSignal
): Promise<void> {
  let pauseMs = FIRST_PAUSE_MS;
  let cursor = '';

  /** The account has a connection of its own, and so learns by asking that its session has ended. */
  async function passOnSignOut(error: unknown): Promise<never> {
    if (wasRefused(error, 'signed_out')) await fetchInbox();
    throw error;
  }

  /** Whether there was any news. The cursor moves only once the phone has the inbox that it stands for. */
  async function hearNews(): Promise<boolean> {
    const collection = { wait: true, inbox: cursor, show, signal };
    const { count, inbox = cursor } = await collector
      .collect(collection)
      .catch(passOnSignOut);
    if (inbox === cursor) return count > 0;
    await fetchInbox();
    cursor = inbox;
    return true;
  }

  while (!signal.aborted) {
    const askedAt = Date.now();
    // Being offline is ordinary here: the push waits on the server for the next try.
    const hadNews = await hearNews().catch((error: unknown) =>
      reportError(error, 'collecting pushes')
    );
    const wasHeld = Date.now() - askedAt >= FIRST_PAUSE_MS;

    // A server that is stopping answers at once, with nothing.
    if (hadNews === undefined || (!hadNews && !wasHeld)) {
      await pause(pauseMs, signal);
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    } else {
      pauseMs = FIRST_PAUSE_MS;
    }
  }
}

/** Half to all of the time, so that phones do not return to a restarted server together. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, (ms * (1 + Math.random())) / 2);
    function finish(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
    if (signal.aborted) finish();
  });
}
