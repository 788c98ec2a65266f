import type { ClientBase, Pool } from 'pg';
import { parseMusicLink } from '@/rules/music';
import { Refusal } from '@/rules/refusals';
import type { FlowChange, NewFlow } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { Caller } from '../auth/sessions';
import type { JsonRow } from '../database/json';
import { editStamp, setIfNewer, stamped } from '../database/lastWriteWins';
import { lockUser } from '../database/locks';
import { query, queryOne, transaction } from '../database/query';
import { claimCover, releaseCover } from '../media/covers';
import {
  requireEditable,
  requireRoomForFlow,
  requireUsablePoses,
} from './planChecks';
import { readFlow, requireOwnFlow } from './read';

// A copy saved offline is made only when the phone reconnects, and must not
// outrank the edits that are queued behind it.
const BEFORE_ANY_EDIT = new Date(0).toISOString();

/** A copy has no `updated_at`. */
type FirstContent = Omit<NewFlow, 'id' | 'updated_at'> & {
  updated_at?: string;
};

const WRITE_FIELDS = `
  UPDATE flows stored SET
    ${setIfNewer('title', '$2', '$3')},
    ${setIfNewer('type', '$4', '$5')},
    ${setIfNewer('description', '$6', '$7')},
    ${setIfNewer('cover_key', '$8', '$9')},
    ${setIfNewer('music_url', '$10', '$11')},
    music_kind = CASE WHEN $11 >= music_url_stamp THEN $12 ELSE music_kind END,
    items_stamp = greatest(items_stamp, $13::timestamptz),
    updated_at = greatest(updated_at, $3, $5, $7, $9, $11, $13)
  WHERE id = $1
  RETURNING items_stamp = $13 AS items_win`;

export function createFlow(
  pool: Pool,
  caller: Caller,
  flow: NewFlow
): Promise<JsonRow> {
  return addFlow(pool, caller, flow.id, async (db) => {
    await requireUsablePoses(db, caller, flow.id, flow.items ?? []);
    return flow;
  });
}

/**
 * Adds a flow within the plan's limit. `prepare` gives its content, and does not
 * run when the id is taken: a repeated request changes nothing.
 */
export function addFlow(
  pool: Pool,
  caller: Caller,
  flowId: string,
  prepare: (db: ClientBase) => Promise<FirstContent>
): Promise<JsonRow> {
  const { userId } = caller;
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    const [taken] = await query(db, 'SELECT FROM flows WHERE id = $1', [
      flowId,
    ]);
    if (taken) return readFlow(db, userId, flowId);

    const flow = await prepare(db);
    await requireRoomForFlow(db, caller);
    const [added] = await query(
      db,
      `INSERT INTO flows (id, owner_id, title, type, updated_at)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id`,
      [flowId, userId, flow.title, flow.type, editStamp(flow.updated_at)]
    );
    // Another user has just taken the id.
    if (!added) throw new Refusal('flow_gone');

    const updated_at = flow.updated_at ?? BEFORE_ANY_EDIT;
    await writeFields(db, userId, flowId, { ...flow, updated_at });
    if (flow.items) await replaceItems(db, flowId, flow.items);
    return readFlow(db, userId, flowId);
  });
}

export function changeFlow(
  pool: Pool,
  caller: Caller,
  flowId: string,
  change: FlowChange
): Promise<JsonRow> {
  const { userId } = caller;
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await requireOwnFlow(db, userId, flowId);
    await requireEditable(db, caller, flowId);

    const { items_win } = await writeFields(db, userId, flowId, change);
    if (change.items && items_win) {
      await requireUsablePoses(db, caller, flowId, change.items);
      await replaceItems(db, flowId, change.items);
    }
    return readFlow(db, userId, flowId);
  });
}

/** Allowed on every plan. The flow's shares end with it. */
export function deleteFlow(
  pool: Pool,
  userId: string,
  flowId: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await releaseCover(db, userId, flowId);
    const [deleted] = await query(
      db,
      `UPDATE flows SET deleted_at = coalesce(deleted_at, now()), cover_key = NULL
       WHERE owner_id = $1 AND id = $2 RETURNING id`,
      [userId, flowId]
    );
    if (!deleted) throw new Refusal('flow_gone');
    await query(
      db,
      'UPDATE flow_shares SET revoked_at = now() WHERE flow_id = $1 AND revoked_at IS NULL',
      [flowId]
    );
  });
}

/** Writes all but the items, and tells whether the edit's items are the newest. */
async function writeFields(
  db: ClientBase,
  userId: string,
  flowId: string,
  change: FlowChange
): Promise<{ items_win: boolean | null }> {
  const stamp = editStamp(change.updated_at);

  let coverKey = change.cover_key;
  // A key that is unknown or someone else's must not cost the rest of the edit.
  if (typeof coverKey === 'string' && !(await claimCover(db, userId, coverKey)))
    coverKey = undefined;
  if (coverKey !== undefined) await releaseCover(db, userId, flowId);

  return queryOne(db, WRITE_FIELDS, [
    flowId,
    ...stamped(change.title, stamp),
    ...stamped(change.type, stamp),
    ...stamped(change.description, stamp),
    ...stamped(coverKey, stamp),
    ...stamped(change.music_url, stamp),
    parseMusicLink(change.music_url ?? '')?.kind,
    change.items && stamp,
  ]);
}

async function replaceItems(
  db: ClientBase,
  flowId: string,
  items: FlowItem[]
): Promise<void> {
  await query(db, 'DELETE FROM flow_items WHERE flow_id = $1', [flowId]);
  await query(
    db,
    `INSERT INTO flow_items (flow_id, id, pose_id, position, cue)
     SELECT $1, id, pose_id, position, cue
     FROM json_populate_recordset(NULL::flow_items, $2)`,
    [
      flowId,
      JSON.stringify(items.map((item, position) => ({ ...item, position }))),
    ]
  );
}
