import type { Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { query, queryOne, type Database } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';
import { SERVER_LIMITS } from '../limits';
import { INBOX_REPLIES } from './replies';

const REPLY_COUNT = '(SELECT count(*) FROM replies WHERE share_id = s.id)';

const FITTING_SHARES = jsonList(
  `${selectShares('fitting')} ORDER BY s.created_at DESC, s.id`
);

const READ_SHARE = asJson(
  `${selectShares('received_shares')} WHERE s.recipient_id = $1 AND s.flow_id = $2`
);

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
    SELECT ${FITTING_SHARES} AS shares, ${jsonList(INBOX_REPLIES)} AS replies,
      (SELECT count(*) FROM received) - (SELECT count(*) FROM fitting) AS left_out
  )
  SELECT CASE left_out WHEN 0 THEN json_build_object('shares', shares, 'replies', replies)
    ELSE to_json(inbox) END::text AS json
  FROM inbox`;

// A digest of the state, and not a count of events, so no change can slip between two looks.
const READ_CURSOR = `
  SELECT md5(concat(sum(hashtextextended(entry, 0)))) AS cursor FROM (
    SELECT (s, ${REPLY_COUNT})::text FROM received_shares s WHERE s.recipient_id = $1
    UNION ALL
    SELECT (r.id, r.seen_at, f.revision)::text
    FROM received_replies r JOIN flows f ON f.id = r.flow_id WHERE r.reader_id = $1
  ) entries (entry)`;

const MARK_SEEN = `
  WITH shares AS (
    UPDATE flow_shares SET seen_at = now()
    WHERE recipient_id = $1 AND id = ANY ($2) AND seen_at IS NULL
  )
  UPDATE replies SET seen_at = now() WHERE reader_id = $1 AND id = ANY ($3) AND seen_at IS NULL`;

const MARK_OPENED = `
  UPDATE flow_shares stored
  SET opened_revision = greatest(stored.opened_revision, least($3, s.revision))
  FROM received_shares s WHERE s.id = stored.id AND s.recipient_id = $1 AND s.id = $2
  RETURNING s.id`;

/** The newest shares and replies that fit the limits, and how many shares did not. */
export function readInbox(pool: Pool, userId: string): Promise<JsonRow> {
  return queryOne(pool, READ_INBOX, [userId]);
}

/** Changes whenever a share or reply comes, goes, is edited or is seen. */
export async function readInboxCursor(
  pool: Pool,
  userId: string
): Promise<string> {
  const { cursor } = await queryOne<{ cursor: string }>(pool, READ_CURSOR, [
    userId,
  ]);
  return cursor;
}

/** The user's share of a flow, as the inbox has it. */
export async function readReceivedShare(
  db: Database,
  userId: string,
  flowId: string
): Promise<JsonRow> {
  const [share] = await query<JsonRow>(db, READ_SHARE, [userId, flowId]);
  if (!share) throw new Refusal('share_gone');
  return share;
}

/** Ids that are not in the user's inbox are passed over. */
export async function markSeen(
  pool: Pool,
  userId: string,
  shareIds: string[],
  replyIds: string[]
): Promise<void> {
  await query(pool, MARK_SEEN, [userId, shareIds, replyIds]);
}

/** Never goes back, whichever phone reports last. */
export async function markOpened(
  pool: Pool,
  userId: string,
  shareId: string,
  revision: number
): Promise<void> {
  const [opened] = await query(pool, MARK_OPENED, [userId, shareId, revision]);
  if (!opened) throw new Refusal('share_gone');
}

/** `rows` has the columns of the view `received_shares`. */
function selectShares(rows: string): string {
  return `
    SELECT s.id, sender.display_name AS sender_name,
      iso(s.created_at) AS created_at, iso(s.seen_at) AS seen_at,
      s.message, s.revision, s.opened_revision, ${REPLY_COUNT} AS reply_count, to_json(flow) AS flow,
      copy_proof(s.id, s.recipient_id, ARRAY(SELECT pose_id FROM flow_items WHERE flow_id = s.flow_id))
    FROM ${rows} s
    JOIN profiles sender ON sender.id = s.sender_id
    JOIN (SELECT ${SHARED_FLOW_FIELDS} FROM flows f) flow ON flow.id = s.flow_id`;
}
