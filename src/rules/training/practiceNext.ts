import { posesWithStatus } from './dashboard';
import { canUsePose } from '../plans';
import type { Tier } from '../schemas/account';
import type { Flow } from '../schemas/flow';
import { DIFFICULTIES, type Pose } from '../schemas/pose';
import type { ProgressByPose } from '../schemas/progress';

const MOST_SUGGESTIONS = 5;
const READY_AT_PERCENT = 60;

export type Suggestion = { pose: Pose } & (
  | { reason: 'learning'; since: string }
  | { reason: 'inFlows'; flowCount: number }
  | { reason: 'nextAtLevel' }
  | { reason: 'startHere' }
);

interface Trainee {
  poses: readonly Pose[];
  progress: ProgressByPose;
  tier: Tier;
}

type Flows = readonly Pick<Flow, 'items'>[];

/** Empty for a newcomer, who is shown `startHere` instead. */
export function practiceNext({
  poses,
  progress,
  flows,
  tier,
}: Trainee & { flows: Flows }): Suggestion[] {
  const open = openPoses(poses, tier);
  return [
    ...stillLearning(open, progress),
    ...competentInFlows(open, progress, flows),
    ...nextAtLevel(open, progress),
  ].slice(0, MOST_SUGGESTIONS);
}

/** The first unstarted poses that the plan opens, in catalog order. */
export function startHere({ poses, progress, tier }: Trainee): Suggestion[] {
  return posesWithStatus(openPoses(poses, tier), progress, null)
    .slice(0, MOST_SUGGESTIONS)
    .map((pose) => ({ pose, reason: 'startHere' }));
}

function openPoses(poses: readonly Pose[], tier: Tier): Pose[] {
  return poses.filter(
    (pose) => pose.published && canUsePose(tier, pose.difficulty)
  );
}

/** The longest in Learning comes first. */
function stillLearning(
  poses: readonly Pose[],
  progress: ProgressByPose
): Suggestion[] {
  return posesWithStatus(poses, progress, 'learning')
    .flatMap((pose) => {
      const row = progress[pose.id];
      if (!row) return [];
      const since = row.status_changed_at ?? row.updated_at;
      return { pose, reason: 'learning' as const, since };
    })
    .sort((a, b) => Date.parse(a.since) - Date.parse(b.since));
}

/** The pose in most flows comes first. */
function competentInFlows(
  poses: readonly Pose[],
  progress: ProgressByPose,
  flows: Flows
): Suggestion[] {
  const flowPoseIds = flows.map(
    ({ items }) => new Set(items.map((item) => item.pose_id))
  );
  return posesWithStatus(poses, progress, 'competent')
    .map((pose) => ({
      pose,
      reason: 'inFlows' as const,
      flowCount: flowPoseIds.filter((ids) => ids.has(pose.id)).length,
    }))
    .filter(({ flowCount }) => flowCount > 0)
    .sort((a, b) => b.flowCount - a.flowCount);
}

/** What is unstarted at the lowest level that is mostly known and has any left. */
function nextAtLevel(
  poses: readonly Pose[],
  progress: ProgressByPose
): Suggestion[] {
  for (const difficulty of DIFFICULTIES) {
    const level = poses.filter((pose) => pose.difficulty === difficulty);
    const unstarted = posesWithStatus(level, progress, null);
    const known =
      posesWithStatus(level, progress, 'competent').length +
      posesWithStatus(level, progress, 'mastered').length;
    const isReady = 100 * known >= READY_AT_PERCENT * level.length;
    if (isReady && unstarted.length > 0) {
      return unstarted.map((pose) => ({ pose, reason: 'nextAtLevel' }));
    }
  }
  return [];
}
