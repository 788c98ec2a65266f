import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import type { SharePush } from '@/rules/schemas/device';
import { format } from '@/storage/format';
import type { Shelf } from '@/storage/shelf';
import type { Push } from '../types';
import { createCollector, type PushApi, type ShowPush } from './collector';
import { listenInFront } from './listen';

const TOKEN = 'push-token';
const FORMAT = format(z.string());

/** This install's end of the line to our server. It knows nothing of system notifications. */
export interface Receiver {
  /** The install's random token, made on first use. */
  token: () => Promise<string>;
  onReceive: Push['onReceive'];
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
  const subscribers = new Set<(push: SharePush) => void>();
  let listening = new AbortController();
  let checking = new AbortController();
  let newToken: string | undefined;

  function tellSubscribers(push: SharePush): void {
    for (const subscriber of subscribers) subscriber(push);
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
    onReceive(subscriber) {
      if (subscribers.size === 0) {
        listening = new AbortController();
        listenInFront(collector, tellSubscribers, listening.signal);
      }
      subscribers.add(subscriber);
      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) listening.abort();
      };
    },
    async check(show) {
      const { signal } = checking;
      if (!(await shelf.read(TOKEN, FORMAT))) return 0;
      return collector.collect({ wait: false, show, signal });
    },
    async forget() {
      subscribers.clear();
      listening.abort();
      checking.abort();
      checking = new AbortController();
      newToken = undefined;
      await Promise.all([shelf.remove(TOKEN), collector.settled()]);
    },
  };
}
