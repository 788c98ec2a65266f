import type { Pool } from 'pg';
import { jsonList, type JsonRow } from '../database/json';
import { query, queryOne } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';
import { SERVER_LIMITS } from '../limits';

const FITTING_SHARES = jsonList(`
  SELECT s.id, sender.display_name AS sender_name,
    iso(s.created_at) AS created_at, iso(s.seen_at) AS seen_at, to_json(flow) AS flow
  FROM fitting s
  JOIN profiles sender ON sender.id = s.sender_id
  JOIN (SELECT ${SHARED_FLOW_FIELDS} FROM flows f) flow ON flow.id = s.flow_id
  ORDER BY s.created_at DESC, s.id`);

// An empty flow counts as one item. Each sender is cut first, so that one cannot
// crowd out the others.
const READ_INBOX = `
  WITH received AS MATERIALIZED (
    SELECT s.*, (SELECT greatest(count(*), 1) FROM flow_items WHERE flow_id = s.flow_id) AS size
    FROM received_shares s WHERE s.recipient_id = $1
  ), by_sender AS (
    SELECT *, sum(size) OVER (PARTITION BY sender_id ORDER BY created_at DESC, id) AS sender_total
    FROM received
  ), together AS (
    SELECT *, sum(size) OVER (ORDER BY created_at DESC, id) AS total
    FROM by_sender WHERE sender_total <= ${SERVER_LIMITS.inboxItemsPerSender}
  ), fitting AS (
    SELECT * FROM together WHERE total <= ${SERVER_LIMITS.inboxItems}
  ), inbox AS MATERIALIZED (
    SELECT ${FITTING_SHARES} AS shares,
      (SELECT count(*) FROM received) - (SELECT count(*) FROM fitting) AS left_out
  )
  SELECT CASE left_out WHEN 0 THEN json_build_object('shares', shares)
    ELSE to_json(inbox) END::text AS json
  FROM inbox`;

/** The newest shares that fit the limits, and how many did not. */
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
