import { canUsePose } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Difficulty } from '@/rules/schemas/pose';
import type { Caller } from '../auth/sessions';
import { query, type Database } from '../database/query';
import { IS_IN_USE } from './inUse';

export interface MediaFile {
  key: string;
  content_type: string;
  size: number;
}

interface MediaRow extends MediaFile {
  /** A thumbnail, a photo in the caller's log, or a cover that they own or have been sent. */
  on_any_plan: boolean;
  /** Of the easiest published pose that has it as a photo or video. */
  difficulty: Difficulty | null;
}

const FIND_MEDIA = `
  SELECT key, content_type, octet_length(data) AS size,
    CASE WHEN media.owner_id IS NULL THEN EXISTS (SELECT FROM poses WHERE published AND thumb_key = $1)
    WHEN is_private THEN media.owner_id = $2 AND ${IS_IN_USE}
    ELSE media.owner_id = $2 OR EXISTS (
      SELECT FROM flows f JOIN received_shares s ON s.flow_id = f.id
      WHERE f.cover_key = $1 AND s.recipient_id = $2
    ) END AS on_any_plan,
    (SELECT min(difficulty) FROM poses
      WHERE published AND (photo_keys @> ARRAY[$1] OR video_key = $1)) AS difficulty
  FROM media WHERE key = $1`;

/** Refuses unless the file exists and the caller may see it. */
export async function findVisibleMedia(
  db: Database,
  { userId, tier }: Caller,
  key: string
): Promise<MediaFile> {
  const [media] = await query<MediaRow>(db, FIND_MEDIA, [key, userId]);
  if (media?.on_any_plan) return media;
  if (!media?.difficulty) throw new Refusal('not_found');
  if (!canUsePose(tier, media.difficulty)) throw new Refusal('premium_pose');
  return media;
}
