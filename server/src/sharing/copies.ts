import type { ClientBase, Pool } from 'pg';
import { BEFORE_ANY_EDIT } from '@/rules/flows/edits';
import { withoutOldSong } from '@/rules/music/song';
import { Refusal } from '@/rules/refusals';
import type { SharedFlow } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { ShareCopy } from '@/rules/schemas/share';
import type { Caller } from '../auth/sessions';
import type { JsonRow } from '../database/json';
import { query } from '../database/query';
import { wholeItems } from '../flows/itemList';
import { poseIdsOf, requireUsablePoses } from '../flows/planChecks';
import { SHARED_FLOW_FIELDS } from '../flows/read';
import { addFlow } from '../flows/write';
import { copyCover } from '../media/covers';

/** The poses and covers that a flow has had, up to the end of one share. */
interface History {
  pose_ids: string[];
  cover_keys: string[];
}

const READ_HISTORY = `
  WITH share AS (
    SELECT s.flow_id, least(s.revoked_at, s.left_at, b.created_at, 'infinity') AS ended_at
    FROM flow_shares s
    LEFT JOIN blocks b ON b.user_id = s.recipient_id AND b.sender_id = s.sender_id
    WHERE s.recipient_id = $1 AND s.id = $2
  )
  SELECT
    ARRAY(SELECT pose_id FROM flow_pose_history
      WHERE flow_id = share.flow_id AND added_at <= ended_at) AS pose_ids,
    ARRAY(SELECT cover_key FROM flow_cover_history
      WHERE flow_id = share.flow_id AND added_at <= ended_at) AS cover_keys
  FROM share`;

// Takes the recipient, the share, the copy's poses and its proof. A true proof makes those poses the history.
const READ_PROOF = `
  SELECT $3::uuid[] AS pose_ids, '{}'::text[] AS cover_keys WHERE copy_proof($2, $1, $3) = $4`;

const READ_UNLESS_ENDED = `
  SELECT ${SHARED_FLOW_FIELDS} FROM received_shares s JOIN flows f ON f.id = s.flow_id
  WHERE s.recipient_id = $1 AND s.id = $2`;

/**
 * The copy is what the request carries. While the share lasts, the flow gives
 * whatever the request leaves out.
 */
export function copyShare(
  pool: Pool,
  caller: Caller,
  shareId: string,
  sent: ShareCopy
): Promise<JsonRow> {
  return addFlow(pool, caller, sent.id, async (db) => {
    const share: [string, string] = [caller.userId, shareId];
    const [original] = await query<SharedFlow>(db, READ_UNLESS_ENDED, share);
    const shown = original && withoutOldSong(original);
    const content = { ...shown, ...sent, updated_at: sent.updated_at };
    const { title, type, cover_key } = content;
    const items = wholeItems(content.items ?? [], original?.items);
    const history = await readHistory(db, share, items, sent.copy_proof);
    if (!history || !title || !type) throw new Refusal('share_gone');

    await requireUsablePoses(db, caller, posesNeverHeld(items, history));
    if (cover_key && history.cover_keys.includes(cover_key))
      content.cover_key = await copyCover(db, caller.userId, cover_key);

    const fields = { ...content, title, type };
    return { fields, items, stamp: BEFORE_ANY_EDIT };
  });
}

/** A share goes with its sender's account. Only the request's proof then tells of it. */
async function readHistory(
  db: ClientBase,
  share: [recipientId: string, shareId: string],
  items: FlowItem[],
  proof: string | undefined
): Promise<History | undefined> {
  const [stored] = await query<History>(db, READ_HISTORY, share);
  if (stored) return stored;
  const claim = [...share, poseIdsOf(items), proof];
  return (await query<History>(db, READ_PROOF, claim))[0];
}

/** Only these are checked: a copy keeps the flow's own poses on every plan. */
function posesNeverHeld(items: FlowItem[], { pose_ids }: History): string[] {
  return poseIdsOf(items).filter((id) => !pose_ids.includes(id));
}
