import { wasRefused } from '@/rules/refusals';
import { reportError } from '@/services/reportError';
import type { StoredSession } from '@/storage/sessionStore';
import { takeTurns } from '@/storage/turns';
import type { SecretStore } from '@/storage/types';

const KEY = 'lyrid.ended-sessions';

/** A keychain value should stay under 2 KB. */
const KEPT_SESSIONS = 15;

/** Sessions that the user has left and the server still counts. Neither method rejects. */
interface EndedSessions {
  /** Resolves once the session is stored, without waiting for the server. */
  add: (session: StoredSession) => Promise<void>;
  tellServer: () => Promise<void>;
}

export function createEndedSessions(
  secrets: SecretStore,
  endOnServer: (session: StoredSession) => Promise<void>
): EndedSessions {
  const inTurn = takeTurns();
  const report = (error: unknown): void => reportError(error, 'signing out');

  async function read(): Promise<StoredSession[]> {
    return JSON.parse((await secrets.get(KEY)) ?? '[]');
  }

  function change(
    next: (ended: StoredSession[]) => StoredSession[]
  ): Promise<void> {
    return inTurn(async () => {
      const ended = next(await read()).slice(-KEPT_SESSIONS);
      if (ended.length > 0) await secrets.set(KEY, JSON.stringify(ended));
      else await secrets.remove(KEY);
    });
  }

  async function endAll(): Promise<void> {
    for (const session of await read()) {
      await endOnServer(session).catch(passOverEnded);
      await change((ended) =>
        ended.filter(({ token }) => token !== session.token)
      );
    }
  }

  return {
    add: ({ userId, token }) =>
      change((ended) => [...ended, { userId, token }]).catch(report),
    tellServer: () => endAll().catch(report),
  };
}

function passOverEnded(error: unknown): void {
  if (!wasRefused(error, 'signed_out')) throw error;
}
