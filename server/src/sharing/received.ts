import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import type { SharedFlow } from '@/rules/schemas/flow';
import type { Caller } from '../auth/sessions';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { query, queryOne } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';
import { addFlow } from '../flows/write';
import { copyCover } from '../media/covers';

// A copy saved offline is made only when the phone reconnects, and must not
// outrank the edits that are queued behind it.
const BEFORE_ANY_EDIT = new Date(0).toISOString();

const READ_INBOX = asJson(`
  SELECT ${jsonList(`
    SELECT s.id, sender.display_name AS sender_name,
      iso(s.created_at) AS created_at, iso(s.seen_at) AS seen_at, to_json(flow) AS flow
    FROM received_shares s
    JOIN profiles sender ON sender.id = s.sender_id
    JOIN (SELECT ${SHARED_FLOW_FIELDS} FROM flows f) flow ON flow.id = s.flow_id
    WHERE s.recipient_id = $1
    ORDER BY s.created_at DESC, s.id`)} AS shares`);

export function readInbox(pool: Pool, userId: string): Promise<JsonRow> {
  return queryOne(pool, READ_INBOX, [userId]);
}

/** Ids that are not in the user's inbox are passed over. */
export async function markSeen(
  pool: Pool,
  userId: string,
  shareIds: string[]
): Promise<void> {
  await query(
    pool,
    `UPDATE flow_shares SET seen_at = now()
     WHERE recipient_id = $1 AND id = ANY ($2) AND seen_at IS NULL`,
    [userId, shareIds]
  );
}

/** The copy keeps every pose, including those that the caller's plan locks. */
export function copyShare(
  pool: Pool,
  caller: Caller,
  shareId: string,
  flowId: string
): Promise<JsonRow> {
  return addFlow(pool, caller, flowId, async (db) => {
    const [original] = await query<SharedFlow>(
      db,
      `SELECT ${SHARED_FLOW_FIELDS} FROM received_shares s JOIN flows f ON f.id = s.flow_id
       WHERE s.recipient_id = $1 AND s.id = $2`,
      [caller.userId, shareId]
    );
    if (!original) throw new Refusal('share_gone');

    const cover_key =
      original.cover_key &&
      (await copyCover(db, caller.userId, original.cover_key));
    const fields = { ...original, cover_key, updated_at: undefined };
    return { fields, items: original.items, stamp: BEFORE_ANY_EDIT };
  });
}
