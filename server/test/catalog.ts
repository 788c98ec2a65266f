import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Pool } from 'pg';
import {
  catalogChangesSchema,
  type Difficulty,
  type Pose,
} from '@/rules/schemas/pose';
import { readChanges } from '../src/catalog/changes';
import { loadCatalog, type LoadReport } from '../src/catalog/loadCatalog';

/** Its links are slugs. */
interface FixturePose extends Partial<
  Pick<
    Pose,
    'kind' | 'published' | 'tags' | 'contacts' | 'learn_first' | 'leads_to'
  >
> {
  slug: string;
  name: string;
  difficulty: Difficulty;
  alt_names?: readonly string[];
  greekName?: string;
  /** Media files that hold something else than they usually do. */
  redrawn?: readonly string[];
}

export const FIXTURE_POSES = [
  { slug: 'basic-sit', name: 'Basic Sit', difficulty: 'beginner' },
  {
    slug: 'knee-hang',
    name: 'Knee Hang',
    difficulty: 'beginner',
    alt_names: ['Hocks'],
  },
  {
    slug: 'mermaid',
    name: 'Mermaid',
    difficulty: 'beginner',
    greekName: 'Γοργόνα',
  },
  { slug: 'delilah', name: 'Delilah', difficulty: 'beginner' },
  { slug: 'gazelle', name: 'Gazelle', difficulty: 'intermediate' },
  {
    slug: 'single-knee-hang',
    name: 'Single Knee Hang',
    difficulty: 'intermediate',
  },
  { slug: 'heel-hang', name: 'Heel Hang', difficulty: 'advanced' },
] as const satisfies FixturePose[];

export type FixturePoses = Record<(typeof FIXTURE_POSES)[number]['slug'], Pose>;

/** Writes a catalog directory, and loads it as the release does. Each media file holds its own path as text. */
export async function loadFixtureCatalog(
  pool: Pool,
  poses: readonly FixturePose[] = FIXTURE_POSES
): Promise<LoadReport> {
  const directory = await mkdtemp(path.join(tmpdir(), 'lyrid-catalog-'));
  try {
    for (const [name, content] of catalogFiles(poses)) {
      const file = path.join(directory, name);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, content);
    }
    return await loadCatalog(pool, directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** The poses by slug, as a Premium user gets them. */
export async function readFixturePoses(pool: Pool): Promise<FixturePoses> {
  const { json } = await readChanges(pool, 0, 'premium');
  const { poses } = catalogChangesSchema.parse(JSON.parse(json));
  return Object.fromEntries(
    poses.map((pose) => [pose.slug, pose])
  ) as FixturePoses;
}

function catalogFiles(poses: readonly FixturePose[]): Map<string, string> {
  const shown = poses.filter(({ published = true }) => published);
  const bySlug = (valueOf: (pose: FixturePose) => object): string =>
    JSON.stringify(
      Object.fromEntries(shown.map((pose) => [pose.slug, valueOf(pose)]))
    );
  const list = poses.map(
    ({ slug, difficulty, alt_names = [], kind, published }) => ({
      slug,
      difficulty,
      alt_names,
      kind,
      published,
    })
  );

  const files = new Map(
    Object.entries({
      'poses.json': JSON.stringify(list),
      'facts.json': bySlug(({ tags = [], contacts = [] }) => ({
        tags,
        contacts,
      })),
      'links.json': bySlug(({ learn_first = [], leads_to = [] }) => ({
        learn_first,
        leads_to,
      })),
      'text/en.json': bySlug(({ name }) => ({
        name,
        description: `How to hold ${name}.`,
      })),
      'text/el.json': bySlug(({ name, greekName }) => ({
        name: greekName,
        description: `Περιγραφή: ${name}.`,
      })),
    })
  );
  for (const { slug, redrawn = [] } of shown)
    for (const file of ['1.webp', '2.webp', '3.webp', 'thumb.webp', 'spin.mp4'])
      files.set(
        `media/${slug}/${file}`,
        redrawn.includes(file) ? 'redrawn' : `${slug}/${file}`
      );
  return files;
}
