import type { Disk, SecretStore } from './types';

const TOKEN_KEY = 'lyrid.session-token';
const USER_KEY = 'lyrid/session-user';

export interface StoredSession {
  userId: string;
  token: string;
}

export interface SessionStore {
  read: () => Promise<StoredSession | null>;
  write: (session: StoredSession) => Promise<void>;
  clear: () => Promise<void>;
}

/**
 * The token lives in the keychain, which outlasts an iOS reinstall. The user id
 * lives on disk, which does not, so a fresh install starts signed out.
 */
export function createSessionStore(
  secrets: SecretStore,
  disk: Disk
): SessionStore {
  return {
    async read() {
      const userId = await disk.getItem(USER_KEY);
      if (!userId) return null;
      const token = await secrets.get(TOKEN_KEY);
      return token ? { userId, token } : null;
    },
    async write({ userId, token }) {
      // A quit between these steps must not pair one user's id with another's token.
      await disk.multiRemove([USER_KEY]);
      await secrets.set(TOKEN_KEY, token);
      await disk.setItem(USER_KEY, userId);
    },
    async clear() {
      // Either is enough to sign out, so neither waits on the other.
      await Promise.all([
        disk.multiRemove([USER_KEY]),
        secrets.remove(TOKEN_KEY),
      ]);
    },
  };
}
