import * as z from 'zod';
import { canUsePose } from '@/rules/plans';
import type { Tier } from '@/rules/schemas/account';
import { DIFFICULTIES } from '@/rules/schemas/pose';
import { asJson, jsonList, type JsonRow } from '../database/json';
import { queryOne, type Database } from '../database/query';

// A cursor is a revision, followed by this if the phone lacks the locked descriptions.
const FREE_MARK = '-free';

export const cursorSchema = z
  .string()
  .regex(new RegExp(`^(\\d{1,18}(${FREE_MARK})?)?$`));

// `shown` is all nulls for a withdrawn pose.
const CHANGES = asJson(`
  SELECT ${jsonList(`
    SELECT pose.id, pose.slug, pose.difficulty, pose.kind, pose.sort_order,
      iso(pose.added_at) AS added_at, pose.published,
      coalesce(shown.names, '{"en": ""}') AS names,
      coalesce(shown.alt_names, '{}') AS alt_names,
      coalesce(shown.tags, '{}') AS tags,
      CASE WHEN shown.difficulty = ANY ($2) THEN shown.description ELSE '{"en": ""}' END AS description,
      pose.published AND pose.difficulty <> ALL ($2) AS description_withheld,
      coalesce(shown.photo_keys, '{}') AS photo_keys,
      shown.video_key,
      coalesce(shown.thumb_key, '') AS thumb_key,
      coalesce(shown.contacts, '[]') AS contacts,
      coalesce(shown.learn_first, '{}') AS learn_first,
      coalesce(shown.leads_to, '{}') AS leads_to
    FROM poses pose LEFT JOIN poses shown ON shown.id = pose.id AND shown.published
    WHERE pose.was_published AND pose.revision > $1
    ORDER BY pose.difficulty, pose.sort_order, pose.slug`)} AS poses,
    coalesce(max(revision), 0) || $3::text AS cursor
  FROM poses`);

export async function newestRevision(db: Database): Promise<number> {
  const { newest } = await queryOne<{ newest: string | null }>(
    db,
    'SELECT max(revision) AS newest FROM poses',
    []
  );
  return Number(newest);
}

/** What a cursor says of the plan. Tiers that get the same text share a mark. */
export function planMark(tier: Tier): string {
  return tier === 'premium' ? '' : FREE_MARK;
}

/**
 * The revision up to which the phone's catalog is right. None of it counts once
 * the plan has changed, or if the cursor dates from before a backup was restored.
 */
export function revisionHeld(
  cursor: string,
  tier: Tier,
  newest: number
): number {
  const revision = Number.parseInt(cursor, 10);
  const isSamePlan = cursor === `${revision}${planMark(tier)}`;
  return isSamePlan && revision <= newest ? revision : 0;
}

/** The poses that changed after a revision, as this tier may see them. */
export function readChanges(
  db: Database,
  revision: number,
  tier: Tier
): Promise<JsonRow> {
  const openLevels = DIFFICULTIES.filter((level) => canUsePose(tier, level));
  return queryOne(db, CHANGES, [revision, openLevels, planMark(tier)]);
}
