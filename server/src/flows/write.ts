import type { ClientBase, Pool } from 'pg';
import { Refusal } from '@/rules/refusals';
import type { FlowChange, NewFlow } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { Caller } from '../auth/sessions';
import type { JsonRow } from '../database/json';
import { editStamp } from '../database/lastWriteWins';
import { lockUser } from '../database/locks';
import { query, transaction } from '../database/query';
import { createRateLimit } from '../http/rateLimit';
import { releaseCover } from '../media/covers';
import { requireRoomForFlow } from './accountLimits';
import { FLOW_COLUMNS } from './columns';
import { writeFields } from './fields';
import { wholeItems } from './itemList';
import { changeItems, storeList } from './items';
import {
  poseIdsOf,
  requireEditable,
  requireRoomInPlan,
  requireUsablePoses,
} from './planChecks';
import { readFlow, requireOwnFlow } from './read';

interface FirstContent {
  fields: Partial<NewFlow> & Pick<NewFlow, 'title' | 'type'>;
  items: FlowItem[];
  /** Edits from before this lose to the content. */
  stamp: string;
}

const ERASED_COLUMNS = [
  ...FLOW_COLUMNS,
  'music_kind',
  'item_stamps',
  'removed_item_ids',
];

const ERASE_FLOW = `
  UPDATE flows SET deleted_at = coalesce(deleted_at, now()),
    ${ERASED_COLUMNS.map((column) => `${column} = DEFAULT`).join()}
  WHERE owner_id = $1 AND id = $2 RETURNING id`;

// Only a recipient's late copy has any use for them.
const FORGET_UNSHARED_POSES = `
  DELETE FROM flow_pose_history
  WHERE flow_id = $1 AND NOT EXISTS (SELECT FROM flow_shares WHERE flow_id = $1)`;

export function createFlow(
  pool: Pool,
  caller: Caller,
  flow: NewFlow
): Promise<JsonRow> {
  return addFlow(pool, caller, flow.id, async (db) => {
    const items = wholeItems(flow.items ?? []);
    await requireUsablePoses(db, caller, poseIdsOf(items));
    return { fields: flow, items, stamp: editStamp(flow.updated_at) };
  });
}

/**
 * Adds a flow within the limits. `prepare` gives its content, and does not run
 * when the id is taken: a repeated request changes nothing.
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

    const { fields, items, stamp } = await prepare(db);
    await requireRoomInPlan(db, caller);
    await requireRoomForFlow(db, userId);
    // Inside the transaction, so that only a flow that is really added counts.
    await createRateLimit(db, 'newFlowsPerUser').spend(userId);
    const [added] = await query(
      db,
      `INSERT INTO flows (id, owner_id, title, type, updated_at)
       VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING id`,
      [flowId, userId, fields.title, fields.type, editStamp(fields.updated_at)]
    );
    // Another user has just taken the id.
    if (!added) throw new Refusal('flow_gone');

    await writeFields(db, userId, flowId, fields, stamp);
    if (fields.items) {
      const list = { items, item_stamps: {}, removed_item_ids: [] };
      await storeList(db, userId, flowId, list, stamp);
    }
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

    const stamp = editStamp(change.updated_at);
    await writeFields(db, userId, flowId, change, stamp);
    await changeItems(db, caller, flowId, change, stamp);
    return readFlow(db, userId, flowId);
  });
}

/** Allowed on every plan. The flow's text and items are erased, and its shares end. */
export function deleteFlow(
  pool: Pool,
  userId: string,
  flowId: string
): Promise<void> {
  return transaction(pool, async (db) => {
    await lockUser(db, userId);
    await releaseCover(db, userId, flowId);
    const [deleted] = await query(db, ERASE_FLOW, [userId, flowId]);
    if (!deleted) throw new Refusal('flow_gone');
    await query(db, 'DELETE FROM flow_items WHERE flow_id = $1', [flowId]);
    await query(db, FORGET_UNSHARED_POSES, [flowId]);
    await query(
      db,
      'UPDATE flow_shares SET revoked_at = now() WHERE flow_id = $1 AND revoked_at IS NULL',
      [flowId]
    );
  });
}
