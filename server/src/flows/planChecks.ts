import { canAddFlow, canEditFlow, canUsePose } from '@/rules/plans';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { Difficulty } from '@/rules/schemas/pose';
import type { Caller } from '../auth/sessions';
import { query, type Database } from '../database/query';

export async function requireRoomInPlan(
  db: Database,
  { userId, tier }: Caller
): Promise<void> {
  const owned = await oldestFlows(db, userId);
  if (!canAddFlow(tier, owned.length)) throw new Refusal('flow_limit');
}

export async function requireEditable(
  db: Database,
  { userId, tier }: Caller,
  flowId: string
): Promise<void> {
  const owned = await oldestFlows(db, userId);
  if (!canEditFlow(tier, flowId, owned)) throw new Refusal('flow_read_only');
}

export function poseIdsOf(items: FlowItem[]): string[] {
  return items.flatMap(({ pose_id }) => pose_id ?? []);
}

/**
 * Checks poses that are being added to a flow. An unpublished one passes: it
 * may have been added offline, or come with a duplicate.
 */
export async function requireUsablePoses(
  db: Database,
  { tier }: Caller,
  poseIds: string[]
): Promise<void> {
  const added = new Set(poseIds);
  if (added.size === 0) return;

  const poses = await query<{ difficulty: Difficulty }>(
    db,
    'SELECT difficulty FROM poses WHERE id = ANY ($1)',
    [[...added]]
  );
  if (poses.length < added.size) throw new Refusal('unknown_pose');
  if (!poses.every(({ difficulty }) => canUsePose(tier, difficulty)))
    throw new Refusal('premium_pose');
}

/** The plan rules look no further than the flows that the free plan holds. */
function oldestFlows(
  db: Database,
  userId: string
): Promise<{ id: string; created_at: Date }[]> {
  return query(
    db,
    `SELECT id, created_at FROM flows WHERE owner_id = $1 AND deleted_at IS NULL
     ORDER BY created_at, id LIMIT $2`,
    [userId, LIMITS.freeFlows]
  );
}
