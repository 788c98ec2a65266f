import type { ClientBase } from 'pg';
import { Refusal } from '@/rules/refusals';
import { queryOne } from '../database/query';
import { SERVER_LIMITS } from '../limits';

// These hold on every plan. Call them with the user locked.

export async function requireRoomForFlow(
  db: ClientBase,
  userId: string
): Promise<void> {
  const { count } = await queryOne<{ count: number }>(
    db,
    'SELECT count(*)::int FROM flows WHERE owner_id = $1 AND deleted_at IS NULL',
    [userId]
  );
  if (count >= SERVER_LIMITS.flowsPerAccount)
    throw new Refusal('too_many_flows');
}

export async function requireRoomForItems(
  db: ClientBase,
  userId: string,
  wanted: number
): Promise<void> {
  const { count } = await queryOne<{ count: number }>(
    db,
    `SELECT count(*)::int FROM flows f JOIN flow_items i ON i.flow_id = f.id
     WHERE f.owner_id = $1 AND f.deleted_at IS NULL`,
    [userId]
  );
  if (count + wanted > SERVER_LIMITS.itemsPerAccount)
    throw new Refusal('too_many_steps');
}
