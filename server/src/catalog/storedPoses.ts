import type { ClientBase } from 'pg';
import { query } from '../database/query';
import type { ListedPose, MediaFile } from './catalogFiles';

/** The columns that the loader writes. Its links are ids. */
export interface PoseRow extends ListedPose {
  id: string;
  photo_keys: string[];
  thumb_key: string;
  video_key: string | null;
}

export interface StoredPose extends PoseRow {
  /** By field, a hash of the value that was last loaded. An empty value has none. */
  hashes: Record<string, string | undefined>;
}

const COLUMNS = [
  'names',
  'alt_names',
  'difficulty',
  'kind',
  'tags',
  'description',
  'photo_keys',
  'thumb_key',
  'video_key',
  'contacts',
  'learn_first',
  'leads_to',
  'sort_order',
  'published',
];

const READ_POSES = `
  SELECT id, slug, ${COLUMNS.join()}, coalesce(hashes, '{}') AS hashes
  FROM poses LEFT JOIN loaded_poses USING (id)`;

// One statement, so that poses which are added together can link to each other.
const SAVE_POSES = `
  INSERT INTO poses (id, slug, added_at, ${COLUMNS.join()})
  SELECT id, slug, now() - make_interval(days => $2), ${COLUMNS.join()}
  FROM jsonb_populate_recordset(NULL::poses, $1)
  ON CONFLICT (id) DO UPDATE
  SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join()}`;

// A trigger clears contacts that stay the same under a new first picture.
const RESTORE_CONTACTS = `
  UPDATE poses SET contacts = saved.contacts
  FROM jsonb_to_recordset($1) AS saved (id uuid, contacts jsonb)
  WHERE poses.id = saved.id AND poses.contacts <> saved.contacts`;

const SAVE_HASHES = `
  INSERT INTO loaded_poses SELECT * FROM jsonb_populate_recordset(NULL::loaded_poses, $1)
  ON CONFLICT (id) DO UPDATE SET hashes = excluded.hashes`;

const DELETE_UNUSED_MEDIA = `
  DELETE FROM media WHERE key = ANY ($1) AND key NOT IN (
    SELECT unnest(array_remove(photo_keys || thumb_key || video_key, NULL)) FROM poses
  )`;

export function readStoredPoses(db: ClientBase): Promise<StoredPose[]> {
  return query(db, READ_POSES);
}

/** Adds or overwrites the poses. An added one is dated `ageInDays` back. */
export async function savePoses(
  db: ClientBase,
  poses: PoseRow[],
  ageInDays: number
): Promise<void> {
  const contacts = poses.map(({ id, contacts }) => ({ id, contacts }));
  await query(db, SAVE_POSES, [JSON.stringify(poses), ageInDays]);
  await query(db, RESTORE_CONTACTS, [JSON.stringify(contacts)]);
}

export async function saveHashes(
  db: ClientBase,
  poses: StoredPose[]
): Promise<void> {
  const rows = poses.map(({ id, hashes }) => ({ id, hashes }));
  await query(db, SAVE_HASHES, [JSON.stringify(rows)]);
}

/** Adds those of the files that the poses show and the database lacks. */
export async function addMedia(
  db: ClientBase,
  files: MediaFile[],
  poses: PoseRow[]
): Promise<void> {
  const rows = await query<{ key: string }>(
    db,
    'SELECT unnest($1::text[]) AS key EXCEPT SELECT key FROM media WHERE key = ANY ($1)',
    [poses.flatMap(mediaKeysOf)]
  );
  const missing = new Set(rows.map(({ key }) => key));
  for (const { key, contentType, data } of files)
    if (missing.has(key))
      await query(
        db,
        'INSERT INTO media (key, content_type, data) VALUES ($1, $2, $3)',
        [key, contentType, data]
      );
}

/** Deletes the files of these earlier rows that no pose shows now. */
export async function deleteReplacedMedia(
  db: ClientBase,
  earlier: PoseRow[]
): Promise<void> {
  await query(db, DELETE_UNUSED_MEDIA, [earlier.flatMap(mediaKeysOf)]);
}

function mediaKeysOf(pose: PoseRow): string[] {
  return pose.photo_keys.concat(pose.thumb_key, pose.video_key ?? []);
}
