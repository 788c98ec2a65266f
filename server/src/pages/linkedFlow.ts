import type { Pool } from 'pg';
import type { Language } from '@/rules/languages';
import { withoutOldSong } from '@/rules/music/song';
import type { SharedFlow } from '@/rules/schemas/flow';
import { jsonList } from '../database/json';
import { query } from '../database/query';
import { SHARED_FLOW_FIELDS } from '../flows/read';
import type { MediaFile } from '../media/access';

/** All that a link shows to whoever has it. */
export interface LinkedFlow extends SharedFlow {
  owner_name: string;
  /** Null too when the cover is a picture that only its owner may see. */
  shown_cover_key: string | null;
  poses: { id: string; name: string; thumb_key: string }[];
}

const ITS_POSES = `
  poses WHERE published AND id IN (SELECT pose_id FROM flow_items WHERE flow_id = f.id)`;

const NAMED_POSES = jsonList(`
  SELECT id, coalesce(nullif(names ->> $2, ''), names ->> 'en') AS name, thumb_key FROM ${ITS_POSES}`);

const READ_FLOW = `
  SELECT ${SHARED_FLOW_FIELDS}, owner.display_name AS owner_name, ${NAMED_POSES} AS poses,
    (SELECT key FROM media WHERE key = f.cover_key AND NOT is_private) AS shown_cover_key
  FROM flow_links link
  JOIN flows f ON f.id = link.flow_id
  JOIN profiles owner ON owner.id = f.owner_id
  WHERE link.token = $1`;

const FIND_PICTURE = `
  SELECT key, content_type, octet_length(data) AS size
  FROM flow_links link JOIN flows f ON f.id = link.flow_id, media
  WHERE link.token = $1 AND key = $2 AND NOT is_private
    AND (key = f.cover_key OR key IN (SELECT thumb_key FROM ${ITS_POSES}))`;

export async function readLinkedFlow(
  pool: Pool,
  token: string,
  language: Language
): Promise<LinkedFlow | undefined> {
  const [flow] = await query<LinkedFlow>(pool, READ_FLOW, [token, language]);
  return flow && withoutOldSong(flow);
}

/** Finds only the flow's cover and the thumbnails of its poses. */
export async function findLinkedPicture(
  pool: Pool,
  token: string,
  key: string
): Promise<MediaFile | undefined> {
  return (await query<MediaFile>(pool, FIND_PICTURE, [token, key]))[0];
}
