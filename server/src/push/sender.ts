import type { ClientBase } from 'pg';
import type { DeviceToken, SharePush } from '@/rules/schemas/device';
import { query } from '../database/query';

/** One push for one phone. */
export interface Delivery extends DeviceToken, Omit<SharePush, 'id'> {
  /** Null when the push is about the share itself. */
  reply_id: string | null;
}

export interface PushSender {
  /**
   * Runs in the transaction of the share or reply, `db`: rejecting undoes that.
   * It must take as long with no deliveries, or a sender could time who has an account.
   */
  send: (db: ClientBase, deliveries: Delivery[]) => Promise<void>;
}

const STORE_PUSHES = `
  INSERT INTO pushes (device_token, share_id, reply_id)
  SELECT * FROM json_to_recordset($1) AS delivery (token text, share_id uuid, reply_id uuid)
  ON CONFLICT DO NOTHING`;

/** Keeps each push for its phone to collect. The news of the share or reply wakes the phone. */
export const storedPushSender: PushSender = {
  send: async (db, deliveries) => {
    await query(db, STORE_PUSHES, [JSON.stringify(deliveries)]);
  },
};
