import { inCatalogOrder } from '../catalog';
import { DIFFICULTIES, type Difficulty, type Pose } from '../schemas/pose';
import type { ProgressByPose, Status } from '../schemas/progress';
import { statusSince } from './history';

const RECENT_CHANGES = 5;

export interface LevelProgress {
  difficulty: Difficulty;
  mastered: number;
  total: number;
  /** Rounded down, so 100 means every pose. */
  percent: number;
}

export interface StatusChange {
  pose: Pose;
  /** Null when the status was cleared. */
  status: Status | null;
  changedAt: string;
}

/** Published poses in catalog order. A null status gives the unstarted ones. */
export function posesWithStatus(
  poses: readonly Pose[],
  progress: ProgressByPose,
  status: Status | null
): Pose[] {
  return inCatalogOrder(
    poses.filter((pose) => (progress[pose.id]?.status ?? null) === status)
  );
}

/** Every level, easiest first, counting its published poses. */
export function levelProgress(
  poses: readonly Pose[],
  progress: ProgressByPose
): LevelProgress[] {
  return DIFFICULTIES.map((difficulty) => {
    const level = poses.filter(
      (pose) => pose.published && pose.difficulty === difficulty
    );
    const total = level.length;
    const mastered = posesWithStatus(level, progress, 'mastered').length;
    const percent = total === 0 ? 0 : Math.floor((100 * mastered) / total);
    return { difficulty, mastered, total, percent };
  });
}

/** The published poses whose status changed last, newest first. */
export function recentChanges(
  poses: readonly Pose[],
  progress: ProgressByPose
): StatusChange[] {
  return inCatalogOrder(poses)
    .flatMap((pose) => {
      const row = progress[pose.id];
      const changedAt = row && statusSince(row);
      return changedAt ? { pose, status: row.status, changedAt } : [];
    })
    .sort((a, b) => Date.parse(b.changedAt) - Date.parse(a.changedAt))
    .slice(0, RECENT_CHANGES);
}
