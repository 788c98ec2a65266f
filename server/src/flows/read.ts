import { Refusal } from '@/rules/refusals';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { query, queryOne, type Database } from '../database/query';
import { FLOW_COLUMNS, ITEM_COLUMNS } from './columns';

/** The items of the flow called `f`, as JSON. */
export const FLOW_ITEMS = jsonList(`
  SELECT ${ITEM_COLUMNS.join()} FROM flow_items WHERE flow_id = f.id ORDER BY position`);

/** The flow called `f`, as its recipients see it. */
export const SHARED_FLOW_FIELDS = `
  f.id, ${FLOW_COLUMNS.map((column) => `f.${column}`).join()}, f.music_kind, f.song_changed,
  iso(f.created_at) AS created_at, iso(f.updated_at) AS updated_at, ${FLOW_ITEMS} AS items`;

const OWNED_FLOWS = `
  SELECT ${SHARED_FLOW_FIELDS},
    (SELECT count(*) FROM flow_shares WHERE flow_id = f.id AND revoked_at IS NULL) AS share_count,
    (SELECT token FROM flow_links WHERE flow_id = f.id) AS link_token
  FROM flows f WHERE f.owner_id = $1 AND f.deleted_at IS NULL`;

export const LIST_FLOWS = asJson(`
  SELECT ${jsonList(`${OWNED_FLOWS} ORDER BY f.created_at DESC, f.id DESC`)} AS flows`);

const READ_FLOW = asJson(`${OWNED_FLOWS} AND f.id = $2`);

export function listFlows(db: Database, userId: string): Promise<JsonRow> {
  return queryOne(db, LIST_FLOWS, [userId]);
}

export async function readFlow(
  db: Database,
  userId: string,
  flowId: string
): Promise<JsonRow> {
  const [flow] = await query<JsonRow>(db, READ_FLOW, [userId, flowId]);
  if (!flow) throw new Refusal('flow_gone');
  return flow;
}

export async function requireOwnFlow(
  db: Database,
  userId: string,
  flowId: string
): Promise<void> {
  const [flow] = await query(
    db,
    'SELECT FROM flows WHERE owner_id = $1 AND id = $2 AND deleted_at IS NULL',
    [userId, flowId]
  );
  if (!flow) throw new Refusal('flow_gone');
}
