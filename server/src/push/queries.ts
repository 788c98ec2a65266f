import type { Pool } from 'pg';
import type { DeviceToken, SharePush } from '@/rules/schemas/device';
import type { Caller } from '../auth/sessions';
import { lockDevice, lockUser } from '../database/locks';
import { query, transaction } from '../database/query';

const COLLECT_PUSHES = `
  WITH stored AS (
    SELECT p.* FROM pushes p JOIN device_tokens d ON d.token = p.device_token
    WHERE d.session_id = $1
  ), due AS (
    SELECT p.id, p.share_id, p.created_at,
      sender.display_name AS sender_name, f.title AS flow_title
    FROM stored p
    JOIN received_shares s ON s.id = p.share_id AND s.seen_at IS NULL
    JOIN profiles recipient ON recipient.id = s.recipient_id AND recipient.push_enabled
    JOIN profiles sender ON sender.id = s.sender_id
    JOIN flows f ON f.id = s.flow_id
  ), dropped AS (
    DELETE FROM pushes WHERE id IN (SELECT id FROM stored EXCEPT SELECT id FROM due)
  )
  SELECT id, share_id, sender_name, flow_title FROM due ORDER BY created_at, id`;

/** A token belongs to one session, and a session has one token. */
export function registerDevice(
  pool: Pool,
  { userId, sessionId }: Caller,
  { token, platform }: DeviceToken
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockDevice(db, token);
    await lockUser(db, userId);
    // Deleting drops the pushes that waited for the phone's last account.
    await query(
      db,
      `DELETE FROM device_tokens
       WHERE (token = $1 AND user_id <> $2) OR (session_id = $3 AND token <> $1)`,
      [token, userId, sessionId]
    );
    await query(
      db,
      `INSERT INTO device_tokens (token, user_id, session_id, platform) VALUES ($1, $2, $3, $4)
       ON CONFLICT (token) DO UPDATE SET session_id = $3, platform = $4, updated_at = now()`,
      [token, userId, sessionId, platform]
    );
  });
}

/** The session's waiting pushes, oldest first. Those no longer wanted are dropped. */
export function collectPushes(
  pool: Pool,
  sessionId: string
): Promise<SharePush[]> {
  return query(pool, COLLECT_PUSHES, [sessionId]);
}

export async function acknowledgePush(
  pool: Pool,
  sessionId: string,
  pushId: string
): Promise<void> {
  await query(
    pool,
    `DELETE FROM pushes p USING device_tokens d
     WHERE p.id = $2 AND d.token = p.device_token AND d.session_id = $1`,
    [sessionId, pushId]
  );
}
