import type { Pose } from '../schemas/pose';

export interface PoseMatch {
  pose: Pose;
  /** The name that fits best, or the shown name when no name found the pose. */
  matchedName: string;
  /** A near miss. A list holds only these, or none of them. */
  close?: true;
  /** The part of the user's note that found it. */
  note?: string;
}

/** Each pose once, by the first of its names in the list. */
export function oncePerPose(
  names: readonly { pose: Pose; text: string }[]
): PoseMatch[] {
  const matches = new Map<Pose, PoseMatch>();
  for (const { pose, text } of names)
    if (!matches.has(pose)) matches.set(pose, { pose, matchedName: text });
  return [...matches.values()];
}
