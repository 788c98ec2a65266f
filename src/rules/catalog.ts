import dayjs from 'dayjs';
import type { Language } from './languages';
import { DIFFICULTIES, type Pose } from './schemas/pose';

const NEW_FOR_DAYS = 30;

type PosesById = Readonly<Record<string, Pose>>;

export function poseName(pose: Pose, language: Language): string {
  return pose.names[language] || pose.names.en;
}

export function poseDescription(pose: Pose, language: Language): string {
  return pose.description[language] || pose.description.en;
}

/** What else a pose goes by. Studios often keep the English name, so it comes first. */
export function otherNames(pose: Pose, language: Language): string[] {
  const names = new Set([pose.names.en, ...pose.alt_names]);
  names.delete(poseName(pose, language));
  return [...names];
}

/** The poses on show, by level and then in teaching order. */
export function inCatalogOrder(poses: readonly Pose[]): Pose[] {
  return poses
    .filter((pose) => pose.published)
    .sort(
      (a, b) => byLevel(a, b) || a.sort_order - b.sort_order || bySlug(a, b)
    );
}

/** Sorts the easier pose first. */
export function byLevel(a: Pose, b: Pose): number {
  return (
    DIFFICULTIES.indexOf(a.difficulty) - DIFFICULTIES.indexOf(b.difficulty)
  );
}

/** Settles a tie the same way on every phone, whatever order the poses came in. */
function bySlug(a: Pose, b: Pose): number {
  return Number(a.slug > b.slug) - Number(a.slug < b.slug);
}

export function isNewPose(pose: Pose, now: number): boolean {
  return dayjs(now).diff(pose.added_at, 'day') < NEW_FOR_DAYS;
}

/** Never a harder pose, which staff may have made of one since it was linked. */
export function learnFirst(pose: Pose, poses: PosesById): Pose[] {
  return publishedAmong(pose.learn_first, poses).filter(
    (first) => byLevel(first, pose) <= 0
  );
}

export function leadsTo(pose: Pose, poses: PosesById): Pose[] {
  return publishedAmong(pose.leads_to, poses);
}

function publishedAmong(ids: string[], poses: PosesById): Pose[] {
  return ids.flatMap((id) => poses[id] ?? []).filter((pose) => pose.published);
}
