import { canUsePose } from './plans';
import type { Tier } from './schemas/account';
import type { FlowContent } from './schemas/flow';
import type { Pose } from './schemas/pose';
import type { ProgressByPose } from './schemas/progress';
import type { Log } from './training/log';
import { photosForOffline } from './training/photos';
import { isUnsentPhoto } from './unsentPhotos';

export interface WantedPicture {
  key: string;
  /** Every account may see it, so it can stay after a sign-out. */
  isPublic: boolean;
}

interface Training {
  poses: readonly Pose[];
  flows: readonly FlowContent[];
  progress: ProgressByPose;
  log: Log;
  tier: Tier;
}

/** Every thumbnail, each flow's cover, some of the log's photos, and the photos of the unlocked poses in a flow or in Learning. */
export function picturesToKeep({
  poses,
  flows,
  progress,
  log,
  tier,
}: Training): WantedPicture[] {
  const inFlows = new Set(
    flows.flatMap(({ items }) => items.map((item) => item.pose_id))
  );
  const covers = flows.flatMap((flow) => flow.cover_key ?? []);
  const uploads = [...covers, ...photosForOffline(log)].filter(
    (key) => !isUnsentPhoto(key)
  );
  const photos = poses
    .filter(({ id }) => inFlows.has(id) || progress[id]?.status === 'learning')
    .filter((pose) => canUsePose(tier, pose.difficulty))
    .flatMap((pose) => pose.photo_keys);
  return [
    ...poses.map((pose) => ({ key: pose.thumb_key, isPublic: true })),
    ...[...uploads, ...photos].map((key) => ({ key, isPublic: false })),
  ];
}

export function lockedPhotos(poses: readonly Pose[], tier: Tier): string[] {
  return poses
    .filter((pose) => !canUsePose(tier, pose.difficulty))
    .flatMap((pose) => pose.photo_keys);
}
