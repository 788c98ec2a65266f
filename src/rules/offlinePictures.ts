import { canUsePose } from './plans';
import type { Tier } from './schemas/account';
import type { FlowContent } from './schemas/flow';
import type { Pose } from './schemas/pose';

/** The keys of every thumbnail, each flow's cover, and the photos of those flows' unlocked poses. */
export function picturesToKeep(
  poses: readonly Pose[],
  flows: readonly FlowContent[],
  tier: Tier
): string[] {
  const inFlows = new Set(
    flows.flatMap(({ items }) => items.map((item) => item.pose_id))
  );
  const studied = poses.filter(
    (pose) => inFlows.has(pose.id) && canUsePose(tier, pose.difficulty)
  );
  return [
    ...poses.map((pose) => pose.thumb_key),
    ...flows.flatMap((flow) => flow.cover_key ?? []),
    ...studied.flatMap((pose) => pose.photo_keys),
  ];
}
