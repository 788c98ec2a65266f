import { LIMITS } from './limits';
import type { Entitlement, Tier } from './schemas/account';
import type { Difficulty } from './schemas/pose';

const PROGRESS_GRACE_MS = 30 * 24 * 60 * 60 * 1000;

interface Subscription {
  premium: boolean;
  expires_at: Date | string | null;
}

interface DatedFlow {
  id: string;
  created_at: Date | string;
}

/** Someone who never subscribed is free. An expiry in the past lapses by itself. */
export function tierAt(subscription: Subscription | null, now: Date): Tier {
  if (!subscription) return 'free';
  const { premium, expires_at } = subscription;
  const expired = expires_at !== null && new Date(expires_at) <= now;
  return premium && !expired ? 'premium' : 'lapsed';
}

/** Whether the user may study a pose of this level and add it to a flow. */
export function canUsePose(tier: Tier, difficulty: Difficulty): boolean {
  return tier === 'premium' || difficulty === 'beginner';
}

/** Whether the user may change statuses, favorites and notes. Anyone may read theirs. */
export function canTrackProgress(tier: Tier): boolean {
  return tier === 'premium';
}

/**
 * Whether progress made on Premium, and sent after it ended, is still taken.
 * Flows get no such grace, since a stamp can be forged.
 */
export function isWithinGrace(
  expiresAt: Entitlement['expires_at'],
  editedAt: string,
  now: Date
): boolean {
  if (expiresAt === null) return false;
  const expiry = Date.parse(expiresAt);
  const sinceExpiry = now.getTime() - expiry;
  return (
    Date.parse(editedAt) < expiry &&
    sinceExpiry >= 0 &&
    sinceExpiry <= PROGRESS_GRACE_MS
  );
}

/** Whether there is any progress to show. A lapsed member's stays readable. */
export function canSeeProgress(tier: Tier): boolean {
  return tier !== 'free';
}

export function canShare(tier: Tier): boolean {
  return tier === 'premium';
}

export function canAddFlow(tier: Tier, ownedCount: number): boolean {
  return tier === 'premium' || ownedCount < LIMITS.freeFlows;
}

/** Without Premium, only the oldest of the remaining flows stays editable. */
export function canEditFlow(
  tier: Tier,
  flowId: string,
  owned: readonly DatedFlow[]
): boolean {
  if (tier === 'premium') return true;
  return [...owned]
    .sort(byAge)
    .slice(0, LIMITS.freeFlows)
    .some((flow) => flow.id === flowId);
}

function byAge(a: DatedFlow, b: DatedFlow): number {
  const gap =
    new Date(a.created_at).getTime() - new Date(b.created_at).getTime();
  return gap || (a.id < b.id ? -1 : 1);
}

/**
 * The poses that an edit adds, counting repeats. Only these are checked against
 * the plan, so premium poses already in a flow can stay and be reordered.
 */
export function addedPoseIds(
  before: readonly string[],
  after: readonly string[]
): string[] {
  const kept = new Map<string, number>();
  for (const poseId of before) kept.set(poseId, (kept.get(poseId) ?? 0) + 1);

  const added: string[] = [];
  for (const poseId of after) {
    const left = kept.get(poseId) ?? 0;
    if (left === 0) added.push(poseId);
    else kept.set(poseId, left - 1);
  }
  return added;
}
