import type { ClientBase } from 'pg';
import type { DeviceToken, SharePush } from '@/rules/schemas/device';
import { query } from '../database/query';

/** Carries the id of a session that has a push waiting. */
export const PUSH_CHANNEL = 'push_waiting';

export interface PushSender {
  /** Runs in the share's transaction, `db`: rejecting undoes the share. */
  send: (
    db: ClientBase,
    devices: DeviceToken[],
    push: Omit<SharePush, 'id'>
  ) => Promise<void>;
}

/** Keeps a push for each phone to collect, and wakes those that are waiting. */
export const storedPushSender: PushSender = {
  send: async (db, devices, { share_id }) => {
    await query(
      db,
      `WITH stored AS (
         INSERT INTO pushes (device_token, share_id) SELECT unnest($1::text[]), $2
         ON CONFLICT DO NOTHING
       )
       SELECT pg_notify($3, session_id::text) FROM device_tokens WHERE token = ANY ($1)`,
      [devices.map(({ token }) => token), share_id, PUSH_CHANNEL]
    );
  },
};
