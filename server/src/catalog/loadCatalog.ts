import { hash } from 'node:crypto';
import type { Pool } from 'pg';
import { transaction } from '../database/query';
import {
  readPoseList,
  readPoseMedia,
  readWithdrawnSlugs,
  type MediaFile,
} from './catalogFiles';
import {
  correctPose,
  newPose,
  withdrawPose,
  type Correction,
} from './correctPose';
import {
  addMedia,
  deleteReplacedMedia,
  readStoredPoses,
  saveHashes,
  savePoses,
  type PoseRow,
  type StoredPose,
} from './storedPoses';

// Old enough that the first catalog does not all show as "New".
const LAUNCH_SET_AGE_DAYS = 90;

export interface LoadReport {
  added: StoredPose[];
  /** One for each listed pose that an earlier load added. */
  corrections: Correction[];
  /** Listed slugs that belong to a pose of staff's own, which is left alone. */
  taken: string[];
}

interface Catalog {
  /** Their links are still slugs. */
  listed: PoseRow[];
  withdrawn: string[];
  files: MediaFile[];
}

/**
 * Brings the database in step with the files in `directory`, all or nothing.
 * What staff have edited since it was loaded stays as it is.
 */
export async function loadCatalog(
  pool: Pool,
  directory: string
): Promise<LoadReport> {
  const catalog = await readCatalog(directory);

  return transaction(pool, async (db) => {
    // Other loads and edits wait. Phones go on reading.
    await db.query('LOCK poses IN SHARE ROW EXCLUSIVE MODE');
    const stored = await readStoredPoses(db);
    const report = planLoad(catalog, stored);
    const { added, corrections } = report;
    const written = corrections
      .filter(({ changed }) => changed.length > 0)
      .map(({ pose }) => pose)
      .concat(added);

    await addMedia(db, catalog.files, written);
    await savePoses(db, written, stored.length > 0 ? 0 : LAUNCH_SET_AGE_DAYS);
    await saveHashes(db, corrections.map(({ pose }) => pose).concat(added));
    await deleteReplacedMedia(db, stored);
    return report;
  });
}

async function readCatalog(directory: string): Promise<Catalog> {
  const listed: PoseRow[] = [];
  const files: MediaFile[] = [];
  for (const pose of await readPoseList(directory)) {
    const { photos, thumb, video } = await readPoseMedia(directory, pose.slug);
    files.push(...photos, thumb, video);
    listed.push({
      ...pose,
      id: loadedId(pose.slug),
      photo_keys: photos.map(({ key }) => key),
      thumb_key: thumb.key,
      video_key: video.key,
    });
  }
  return { listed, files, withdrawn: await readWithdrawnSlugs(directory) };
}

function planLoad(
  { listed, withdrawn }: Catalog,
  stored: StoredPose[]
): LoadReport {
  const byId = new Map(stored.map((pose) => [pose.id, pose]));
  const bySlug = new Map(stored.map((pose) => [pose.slug, pose]));
  const storedAs = ({ id, slug }: PoseRow): StoredPose | undefined =>
    byId.get(id) ?? bySlug.get(slug);
  const ids = new Map(
    listed.map((pose) => [pose.slug, (storedAs(pose) ?? pose).id])
  );

  const report: LoadReport = { added: [], corrections: [], taken: [] };
  for (const pose of listed.map((entry) => linkById(entry, ids))) {
    const earlier = storedAs(pose);
    if (!earlier) report.added.push(newPose(pose));
    else if (earlier.id !== pose.id) report.taken.push(pose.slug);
    else report.corrections.push(correctPose(earlier, pose));
  }
  for (const slug of withdrawn) {
    const earlier = byId.get(loadedId(slug));
    if (earlier) report.corrections.push(withdrawPose(earlier));
  }
  return report;
}

function linkById(pose: PoseRow, ids: Map<string, string>): PoseRow {
  function idOf(slug: string): string {
    const id = ids.get(slug);
    if (id) return id;
    throw new Error(
      `links.json: ${pose.slug} names ${slug}, which is not a published pose`
    );
  }
  return {
    ...pose,
    learn_first: pose.learn_first.map(idOf),
    leads_to: pose.leads_to.map(idOf),
  };
}

/** The same in every database, so a loaded pose is still recognised after staff change its slug. */
function loadedId(slug: string): string {
  return hash('md5', slug).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
