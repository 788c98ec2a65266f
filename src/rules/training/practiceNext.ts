import { posesWithStatus } from './dashboard';
import { statusSince } from './history';
import { byLevel, learnFirst } from '../catalog';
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
  | { reason: 'untried' }
);

interface Trainee {
  poses: readonly Pose[];
  progress: ProgressByPose;
  tier: Tier;
}

type Flows = readonly Pick<Flow, 'items'>[];

/** Where this is empty, as for a newcomer, `firstUntried` is shown instead. */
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

/** The first unstarted poses that the plan opens. */
export function firstUntried({ poses, progress, tier }: Trainee): Suggestion[] {
  return unstartedReadyFirst(openPoses(poses, tier), progress)
    .slice(0, MOST_SUGGESTIONS)
    .map((pose) => ({ pose, reason: 'untried' }));
}

/** Only someone with no status on any pose is told "Start here". */
export function isNewcomer(progress: ProgressByPose): boolean {
  return Object.values(progress).every(({ status }) => status === null);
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
      const since = statusSince(row) ?? row.updated_at;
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
  const unstarted = unstartedReadyFirst(poses, progress);
  for (const difficulty of DIFFICULTIES) {
    const level = poses.filter((pose) => pose.difficulty === difficulty);
    const left = unstarted.filter((pose) => pose.difficulty === difficulty);
    const known = level.filter((pose) => isKnown(pose, progress)).length;
    const isReady = 100 * known >= READY_AT_PERCENT * level.length;
    if (isReady && left.length > 0) {
      return left.map((pose) => ({ pose, reason: 'nextAtLevel' }));
    }
  }
  return [];
}

/** In catalog order, but within a level those whose "Learn first" are all known come first. */
function unstartedReadyFirst(
  poses: readonly Pose[],
  progress: ProgressByPose
): Pose[] {
  const byId = Object.fromEntries(poses.map((pose) => [pose.id, pose]));
  const unstarted = posesWithStatus(poses, progress, null);
  const isReady = (pose: Pose): boolean =>
    learnFirst(pose, byId).every((first) => isKnown(first, progress));
  return [
    ...unstarted.filter(isReady),
    ...unstarted.filter((pose) => !isReady(pose)),
  ].sort(byLevel);
}

function isKnown({ id }: Pose, progress: ProgressByPose): boolean {
  const status = progress[id]?.status;
  return status === 'competent' || status === 'mastered';
}
