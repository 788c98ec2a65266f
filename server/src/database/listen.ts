import { setTimeout as sleep } from 'node:timers/promises';
import type { Client } from 'pg';
import { connect } from './pool';

const RECONNECT_MS = 1000;

interface Listener {
  onMessage: (payload: string) => void;
  /** Messages sent while the connection was down are lost, so catch up here. */
  onConnected: () => void;
  onError: (error: unknown) => void;
}

/** Listens on a connection of its own, reconnecting until the returned function is called. */
export function listen(
  databaseUrl: string,
  channel: string,
  listener: Listener
): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  let current: Client | undefined;

  async function listenUntilLost(): Promise<void> {
    const client = await connect(databaseUrl);
    current = client;
    try {
      const ended = new Promise((resolve) => client.once('end', resolve));
      client.on('notification', ({ payload = '' }) =>
        listener.onMessage(payload)
      );
      client.once('error', listener.onError);
      await client.query(`LISTEN ${channel}`);
      listener.onConnected();
      if (!signal.aborted) await ended;
    } finally {
      await client.end();
    }
  }

  async function keepListening(): Promise<void> {
    while (!signal.aborted) {
      await listenUntilLost().catch((error: unknown) => {
        if (!signal.aborted) listener.onError(error);
      });
      // Stopping cuts the pause short by rejecting it.
      await sleep(RECONNECT_MS, null, { signal }).catch(() => {});
    }
  }

  const listening = keepListening();
  return async () => {
    stopping.abort();
    await current?.end();
    await listening;
  };
}
