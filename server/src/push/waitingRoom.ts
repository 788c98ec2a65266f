import { EventEmitter } from 'node:events';
import type { SharePush } from '@/rules/schemas/device';

interface WaitingRoom {
  /** Resolves once the session has pushes, or with none when the time is up or `phone` closes. */
  hold: (sessionId: string, phone: EventEmitter) => Promise<SharePush[]>;
  wake: (sessionId: string) => void;
  wakeAll: () => void;
  /** Answers every held request now, and holds no more. */
  close: () => void;
}

/** Where this process's held requests wait. They use no database connection meanwhile. */
export function createWaitingRoom(
  collect: (sessionId: string) => Promise<SharePush[]>,
  holdMs: number
): WaitingRoom {
  const sessions = new EventEmitter().setMaxListeners(0);
  let closed = false;

  async function hold(
    sessionId: string,
    phone: EventEmitter
  ): Promise<SharePush[]> {
    let over = false;
    let resume = (): void => {};
    const wake = (): void => resume();
    const end = (): void => {
      over = true;
      resume();
    };

    const timer = setTimeout(end, holdMs);
    phone.once('close', end);
    sessions.on(sessionId, wake);
    try {
      do {
        // Made before looking, so that a push stored meanwhile still wakes it.
        const woken = new Promise<void>((resolve) => (resume = resolve));
        const pushes = await collect(sessionId);
        if (pushes.length > 0 || closed) return pushes;
        await woken;
      } while (!over && !closed);
      return [];
    } finally {
      clearTimeout(timer);
      phone.off('close', end);
      sessions.off(sessionId, wake);
    }
  }

  function wakeAll(): void {
    for (const sessionId of sessions.eventNames()) sessions.emit(sessionId);
  }

  return {
    hold,
    wake: (sessionId) => sessions.emit(sessionId),
    wakeAll,
    close: () => {
      closed = true;
      wakeAll();
    },
  };
}
