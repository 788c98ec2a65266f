import type { Api } from '@/api/client';
import { Refusal } from '@/rules/refusals';
import { reportError } from '@/services/reportError';
import { takeTurns } from '@/storage/turns';
import type { SecretStore } from '@/storage/types';

const KEY = 'lyrid.ended-tokens';

/** A keychain value should stay under 2 KB. */
const KEPT_TOKENS = 20;

/** Sessions that the user has left and the server still counts. Neither method rejects. */
interface EndedSessions {
  /** Resolves once the token is stored, without waiting for the server. */
  add: (token: string) => Promise<void>;
  tellServer: () => Promise<void>;
}

export function createEndedSessions(
  secrets: SecretStore,
  apiOf: (token: string) => Api
): EndedSessions {
  const inTurn = takeTurns();
  const report = (error: unknown): void => reportError(error, 'signing out');

  async function read(): Promise<string[]> {
    return (await secrets.get(KEY))?.split(' ') ?? [];
  }

  function change(next: (tokens: string[]) => string[]): Promise<void> {
    return inTurn(async () => {
      const tokens = next(await read()).slice(-KEPT_TOKENS);
      if (tokens.length > 0) await secrets.set(KEY, tokens.join(' '));
      else await secrets.remove(KEY);
    });
  }

  async function endAll(): Promise<void> {
    for (const token of await read()) {
      await apiOf(token).signOut().catch(passOverEnded);
      await change((tokens) => tokens.filter((other) => other !== token));
    }
  }

  return {
    add: (token) => change((tokens) => [...tokens, token]).catch(report),
    tellServer: () => endAll().catch(report),
  };
}

function passOverEnded(error: unknown): void {
  if (!(error instanceof Refusal && error.code === 'signed_out')) throw error;
}
