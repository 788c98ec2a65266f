import type { ClientBase, Pool } from 'pg';
import { query, transaction } from '../database/query';
import { readPoseList, readPoseMedia, type ListedPose } from './catalogFiles';

// Old enough that the first catalog does not all show as "New".
const LAUNCH_SET_AGE = '90 days';

// A loaded pose takes its id from its slug. So it is the same in every
// database, and is still recognised after staff change the slug.
const MISSING_SLUGS = `
  SELECT listed AS slug FROM unnest($1::text[]) listed
  WHERE NOT EXISTS (SELECT FROM poses WHERE slug = listed OR id = md5(listed)::uuid)`;

const ADD_POSE = `
  INSERT INTO poses (id, slug, names, alt_names, difficulty, description,
    sort_order, photo_keys, thumb_key, video_key, added_at)
  VALUES (md5($1)::uuid, $1, $2, $3, $4, $5, $6, $7, $8, $9, now() - $10::interval)`;

/**
 * Adds the poses in `directory` that the database lacks, all or none, and gives
 * their number. It never touches a stored pose, which staff may have edited.
 */
export async function loadCatalog(
  pool: Pool,
  directory: string
): Promise<number> {
  const listed = await readPoseList(directory);

  return transaction(pool, async (db) => {
    // Other loads and edits wait. Phones go on reading.
    await db.query('LOCK poses IN SHARE ROW EXCLUSIVE MODE');
    const [anyPose] = await query(db, 'SELECT FROM poses LIMIT 1');
    const age = anyPose ? '0' : LAUNCH_SET_AGE;

    const rows = await query<{ slug: string }>(db, MISSING_SLUGS, [
      listed.map(({ slug }) => slug),
    ]);
    const missing = new Set(rows.map(({ slug }) => slug));
    for (const pose of listed)
      if (missing.has(pose.slug)) await addPose(db, directory, pose, age);
    return missing.size;
  });
}

async function addPose(
  db: ClientBase,
  directory: string,
  pose: ListedPose,
  age: string
): Promise<void> {
  const { photos, thumb, video } = await readPoseMedia(directory, pose.slug);
  for (const { key, contentType, data } of [...photos, thumb, video])
    await query(
      db,
      `INSERT INTO media (key, content_type, data) VALUES ($1, $2, $3)
       ON CONFLICT DO NOTHING`,
      [key, contentType, data]
    );

  await query(db, ADD_POSE, [
    pose.slug,
    pose.names,
    pose.alt_names,
    pose.difficulty,
    pose.description,
    pose.sort_order,
    photos.map(({ key }) => key),
    thumb.key,
    video.key,
    age,
  ]);
}
