import dayjs from 'dayjs';
import type { Language } from './languages';
import { DIFFICULTIES, type Pose } from './schemas/pose';

const NEW_FOR_DAYS = 30;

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
  const level = (pose: Pose): number => DIFFICULTIES.indexOf(pose.difficulty);
  return poses
    .filter((pose) => pose.published)
    .sort(
      (a, b) =>
        level(a) - level(b) || a.sort_order - b.sort_order || bySlug(a, b)
    );
}

/** Settles a tie the same way on every phone, whatever order the poses came in. */
function bySlug(a: Pose, b: Pose): number {
  return Number(a.slug > b.slug) - Number(a.slug < b.slug);
}

export function isNewPose(pose: Pose, now: number): boolean {
  return dayjs(now).diff(pose.added_at, 'day') < NEW_FOR_DAYS;
}
