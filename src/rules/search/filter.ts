import {
  TAG_GROUPS,
  type Difficulty,
  type Pose,
  type PoseKind,
} from '../schemas/pose';
import type { Progress, Status } from '../schemas/progress';

/** The tags that say what a pose looks like. */
export const SHAPE_TAGS = [
  ...TAG_GROUPS.place,
  ...TAG_GROUPS.shape,
  ...TAG_GROUPS.heldBy,
];

export type ShapeTag = (typeof SHAPE_TAGS)[number];
export type StatusOrNone = Status | 'none';

export interface Shape {
  tags: readonly ShapeTag[];
  kinds: readonly PoseKind[];
}

/** An empty list rules nothing out. */
export interface PoseFilter extends Shape {
  levels: readonly Difficulty[];
  statuses: readonly StatusOrNone[];
  favoritesOnly: boolean;
}

export const NO_FILTER: PoseFilter = {
  levels: [],
  tags: [],
  kinds: [],
  statuses: [],
  favoritesOnly: false,
};

const PLACES: readonly ShapeTag[] = TAG_GROUPS.place;

/**
 * A pose has one level, place, kind and status, so any of those chosen will do.
 * It must have every chosen shape and hold: "upside down" and "split" narrow down.
 */
export function passesFilter(
  pose: Pose,
  { levels, tags, kinds, statuses, favoritesOnly }: PoseFilter,
  progress?: Progress
): boolean {
  return (
    allows(levels, pose.difficulty) &&
    allows(kinds, pose.kind) &&
    allows(statuses, progress?.status ?? 'none') &&
    (!favoritesOnly || progress?.is_favorite === true) &&
    tags.every((tag) => isPlace(tag) || pose.tags.includes(tag)) &&
    isInAnyPlace(pose, tags.filter(isPlace))
  );
}

export function needsProgress({
  statuses,
  favoritesOnly,
}: PoseFilter): boolean {
  return favoritesOnly || statuses.length > 0;
}

export function isFiltering(filter: PoseFilter): boolean {
  const { levels, tags, kinds } = filter;
  return (
    needsProgress(filter) ||
    [levels, tags, kinds].some((chosen) => chosen.length > 0)
  );
}

export function withShape(
  filter: PoseFilter,
  { tags, kinds }: Shape
): PoseFilter {
  return {
    ...filter,
    tags: [...new Set([...filter.tags, ...tags])],
    kinds: [...new Set([...filter.kinds, ...kinds])],
  };
}

/** The list with the choice added, or without it if it was there. */
export function toggled<Choice>(
  chosen: readonly Choice[],
  choice: Choice
): Choice[] {
  return chosen.includes(choice)
    ? chosen.filter((other) => other !== choice)
    : [...chosen, choice];
}

function allows<Choice>(chosen: readonly Choice[], value: Choice): boolean {
  return chosen.length === 0 || chosen.includes(value);
}

function isPlace(tag: ShapeTag): boolean {
  return PLACES.includes(tag);
}

function isInAnyPlace(pose: Pose, places: readonly ShapeTag[]): boolean {
  return places.length === 0 || places.some((tag) => pose.tags.includes(tag));
}
