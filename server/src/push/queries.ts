import type { Pool } from 'pg';
import type { DeviceToken, ReplyPush, SharePush } from '@/rules/schemas/device';
import type { Caller } from '../auth/sessions';
import { jsonList } from '../database/json';
import { lockDevice, lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';

const SHARE_PUSHES = jsonList(`
  SELECT id, share_id, sender_name, flow_title
  FROM due WHERE reply_id IS NULL ORDER BY created_at, id`);

const REPLY_PUSHES = jsonList(`
  SELECT id, share_id, sender_name, flow_title, reply_id, flow_id, text
  FROM due WHERE reply_id IS NOT NULL ORDER BY created_at, id`);

const COLLECT_PUSHES = `
  WITH stored AS (
    SELECT p.* FROM pushes p JOIN device_tokens d ON d.token = p.device_token
    WHERE d.session_id = $1
  ), due AS (
    SELECT p.*, news.flow_id, news.text,
      (SELECT display_name FROM profiles WHERE id = news.sender_id) AS sender_name,
      (SELECT title FROM flows WHERE id = news.flow_id) AS flow_title
    FROM stored p, LATERAL (
      SELECT flow_id, sender_id, recipient_id, NULL AS text FROM received_shares
      WHERE id = p.share_id AND p.reply_id IS NULL AND seen_at IS NULL
      UNION ALL
      SELECT flow_id, writer_id, reader_id, text FROM received_replies
      WHERE id = p.reply_id AND seen_at IS NULL
      LIMIT 1
    ) news
    WHERE (SELECT push_enabled FROM profiles WHERE id = news.recipient_id)
  ), dropped AS (
    DELETE FROM pushes WHERE id IN (SELECT id FROM stored EXCEPT SELECT id FROM due)
  )
  SELECT ${SHARE_PUSHES} AS pushes, ${REPLY_PUSHES} AS replies`;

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
): Promise<{ pushes: SharePush[]; replies: ReplyPush[] }> {
  return queryOne(pool, COLLECT_PUSHES, [sessionId]);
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
