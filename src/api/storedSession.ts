import type { SessionStore } from '@/storage/sessionStore';
import { createApi, type Api } from './client';

/** The API as whoever is signed in, for work that runs with no screen. */
export async function apiOfStoredSession(
  apiUrl: string,
  sessions: SessionStore
): Promise<Api | null> {
  const session = await sessions.read();
  return session && createApi({ apiUrl, token: session.token });
}
