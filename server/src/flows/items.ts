import type { ClientBase } from 'pg';
import { LIMITS } from '@/rules/limits';
import { addedPoseIds } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { FlowChange } from '@/rules/schemas/flow';
import type { Caller } from '../auth/sessions';
import { query, queryOne } from '../database/query';
import { requireRoomForItems } from './accountLimits';
import { ITEM_COLUMNS } from './columns';
import { mergeInto, recordEdit, wholeItems, type ItemList } from './itemList';
import { poseIdsOf, requireUsablePoses } from './planChecks';
import { FLOW_ITEMS } from './read';

const READ_LIST = `
  SELECT ${FLOW_ITEMS} AS items, item_stamps, removed_item_ids, items_stamp > $2 AS is_newer
  FROM flows f WHERE id = $1`;

const STAMP_LIST = `
  UPDATE flows SET item_stamps = $2, removed_item_ids = $3,
    items_stamp = greatest(items_stamp, $4::timestamptz), updated_at = greatest(updated_at, $4)
  WHERE id = $1`;

const ADD_ITEMS = `
  INSERT INTO flow_items (flow_id, ${ITEM_COLUMNS.join()})
  SELECT $1, ${ITEM_COLUMNS.join()} FROM json_populate_recordset(NULL::flow_items, $2)`;

/** Merges an edit that names its base. Any other replaces the list, unless that is newer. */
export async function changeItems(
  db: ClientBase,
  caller: Caller,
  flowId: string,
  { items: sent, base_items }: FlowChange,
  stamp: string
): Promise<void> {
  if (!sent) return;
  const stored = await queryOne<ItemList & { is_newer: boolean }>(
    db,
    READ_LIST,
    [flowId, stamp]
  );
  if (!base_items && stored.is_newer) return;

  const base = wholeItems(base_items ?? stored.items);
  const edit = { base, edited: wholeItems(sent, base), stamp };
  const items = base_items ? mergeInto(stored, edit) : edit.edited;

  const added = addedPoseIds(poseIdsOf(stored.items), poseIdsOf(items));
  await requireUsablePoses(db, caller, added);
  const list = recordEdit(stored, edit, items);
  await storeList(db, caller.userId, flowId, list, stamp);
}

/** Refuses a list that a flow, or its owner's account, cannot hold. */
export async function storeList(
  db: ClientBase,
  userId: string,
  flowId: string,
  { items, item_stamps, removed_item_ids }: ItemList,
  stamp: string
): Promise<void> {
  if (items.length > LIMITS.flowItems) throw new Refusal('too_many_items');
  if (items.some(({ pose_id, label }) => !pose_id && !label))
    throw new Refusal('label_required');

  const replaced = await query(
    db,
    'DELETE FROM flow_items WHERE flow_id = $1 RETURNING id',
    [flowId]
  );
  // An account that is already past its limit can still edit, short of adding.
  if (items.length > replaced.length)
    await requireRoomForItems(db, userId, items.length);

  const rows = items.map((item, position) => ({ ...item, position }));
  await query(db, ADD_ITEMS, [flowId, JSON.stringify(rows)]);
  await query(db, STAMP_LIST, [flowId, item_stamps, removed_item_ids, stamp]);
}
