import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';
import type { Push } from '../types';
import { createCollector, type PushApi, type ShowPush } from './collector';
import { listenInFront } from './listen';
import type { AnyPush } from './message';

const TOKEN = 'push-token';
const FORMAT = format(z.string());

/** This install's end of the line to our server. It knows nothing of system notifications. */
export interface Receiver {
  /** The install's random token, made on first use. */
  token: () => Promise<string>;
  onReceive: Push['onReceive'];
  onInboxChange: Push['onInboxChange'];
  /** Shows what is waiting right now, and tells how many there were. */
  check: (show: ShowPush) => Promise<number>;
  /** Drops the token and the subscribers. A push already on its way is not shown. */
  forget: () => Promise<void>;
}

export function createReceiver(
  shelf: Shelf,
  connect: () => Promise<PushApi | null>
): Receiver {
  const collector = createCollector(shelf, connect);
  const subscribers = new Set<(push: AnyPush) => void>();
  const inboxFetchers = new Set<() => Promise<void>>();
  let listening = new AbortController();
  let checking = new AbortController();
  let newToken: string | undefined;

  const listener = {
    show: (push: AnyPush) => subscribers.forEach((hear) => hear(push)),
    fetchInbox: () => Promise.all([...inboxFetchers].map((fetch) => fetch())),
  };

  /** One held request serves everyone who listens. */
  function subscribe<Callback>(
    callbacks: Set<Callback>,
    callback: Callback
  ): () => void {
    const isIdle = (): boolean => subscribers.size + inboxFetchers.size === 0;
    if (isIdle()) {
      listening = new AbortController();
      listenInFront(collector, listener, listening.signal);
    }
    callbacks.add(callback);
    return () => {
      callbacks.delete(callback);
      if (isIdle()) listening.abort();
    };
  }

  return {
    async token() {
      const stored = await shelf.read(TOKEN, FORMAT);
      if (stored) return stored;
      // Two first calls at once must agree on it.
      const token = (newToken ??= randomUUID());
      await shelf.write(TOKEN, token, FORMAT);
      return token;
    },
    onReceive: (callback) => subscribe(subscribers, callback),
    onInboxChange: (fetchInbox) => subscribe(inboxFetchers, fetchInbox),
    async check(show) {
      const { signal } = checking;
      if (!(await shelf.read(TOKEN, FORMAT))) return 0;
      return (await collector.collect({ wait: false, show, signal })).count;
    },
    async forget() {
      subscribers.clear();
      inboxFetchers.clear();
      listening.abort();
      checking.abort();
      checking = new AbortController();
      newToken = undefined;
      await Promise.all([shelf.remove(TOKEN), collector.settled()]);
    },
  };
}
