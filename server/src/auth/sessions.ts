import { hash, randomBytes } from 'node:crypto';
import type { ClientBase } from 'pg';
import { tierAt } from '@/rules/plans';
import type { Tier } from '@/rules/schemas/account';
import { lockUser } from '../database/locks';
import { query, type Database } from '../database/query';
import { together } from '../database/together';
import { SERVER_LIMITS } from '../limits';

/** Who a request comes from. */
export interface Caller {
  userId: string;
  sessionId: string;
  tier: Tier;
}

interface SessionRow {
  /** Of its token among those asked for, from 1. */
  place: number;
  id: string;
  user_id: string;
  renewal_due: boolean;
  premium: boolean | null;
  expires_at: Date | null;
}

const LIFETIME = `interval '${SERVER_LIMITS.sessionDays} days'`;

// The subquery hides the list's length. Seeing it, PostgreSQL would plan every call anew.
export const FIND_SESSIONS = `
  SELECT asked.place::int, s.id, s.user_id, e.premium, e.expires_at,
    s.renewal_due OR s.expires_at < now() + ${LIFETIME} - interval '1 day' AS renewal_due
  FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY asked (token_hash, place)
  JOIN sessions s USING (token_hash) LEFT JOIN entitlements e USING (user_id)
  WHERE s.expires_at > now()`;

const KEEP_MOST_RECENTLY_USED = `
  DELETE FROM sessions WHERE id IN (
    SELECT id FROM sessions WHERE user_id = $1 ORDER BY expires_at DESC OFFSET $2
  )`;

/** Tokens and codes are random enough to need no salt. */
export function hashSecret(secret: string): Buffer {
  return hash('sha256', secret, 'buffer');
}

/** Gives the new session's token, which is stored only as a hash. */
export async function startSession(
  db: ClientBase,
  userId: string
): Promise<string> {
  await makeRoomForSession(db, userId);
  const token = randomBytes(32).toString('base64url');
  await query(
    db,
    `INSERT INTO sessions (token_hash, user_id, expires_at)
     VALUES ($1, $2, now() + ${LIFETIME})`,
    [hashSecret(token), userId]
  );
  return token;
}

/**
 * Gives a function that tells who a token belongs to. Requests that arrive together
 * share one statement. Nothing is cached, so an ended session stops working at once.
 */
export function createCallerLookup(
  db: Database
): (token: string) => Promise<Caller | null> {
  const findSession = together((tokens: readonly string[]) =>
    findSessions(db, tokens)
  );
  return async (token) => {
    const session = await findSession(token);
    return session ? resumeSession(db, session) : null;
  };
}

async function findSessions(
  db: Database,
  tokens: readonly string[]
): Promise<(SessionRow | undefined)[]> {
  const rows = await query<SessionRow>(db, FIND_SESSIONS, [
    tokens.map(hashSecret),
  ]);
  const byPlace = new Map(rows.map((row) => [row.place, row]));
  return tokens.map((_, index) => byPlace.get(index + 1));
}

/** Using a session extends it. To spare writes, that happens once a day, and after another sign-in. */
async function resumeSession(
  db: Database,
  session: SessionRow
): Promise<Caller> {
  const { id, user_id, renewal_due, premium, expires_at } = session;
  if (renewal_due)
    await query(
      db,
      `UPDATE sessions SET expires_at = now() + ${LIFETIME}, renewal_due = false WHERE id = $1`,
      [id]
    );

  const subscription = premium === null ? null : { premium, expires_at };
  return {
    userId: user_id,
    sessionId: id,
    tier: tierAt(subscription, new Date()),
  };
}

/** The session's device token and waiting pushes go with it. */
export async function endSession(
  db: Database,
  sessionId: string
): Promise<void> {
  await query(db, 'DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function isTokenOfDeletedAccount(
  db: Database,
  token: string
): Promise<boolean> {
  const found = await query(
    db,
    'SELECT FROM deleted_sessions WHERE token_hash = $1 AND expires_at > now()',
    [hashSecret(token)]
  );
  return found.length > 0;
}

async function makeRoomForSession(
  db: ClientBase,
  userId: string
): Promise<void> {
  await lockUser(db, userId);
  await query(db, KEEP_MOST_RECENTLY_USED, [
    userId,
    SERVER_LIMITS.sessionsPerAccount - 1,
  ]);
  await query(
    db,
    'UPDATE sessions SET renewal_due = true WHERE user_id = $1 AND NOT renewal_due',
    [userId]
  );
}
