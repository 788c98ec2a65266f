/** Finds authored poses. Each file in the shapes folder is a group. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { messageOf } from './command';
import { SHAPES_FOLDER } from './paths';
import { parsePose, type Pose } from './solver/format';

interface Entry {
  group: string;
  slug: string;
  authored: unknown;
}

interface Selection {
  poses: Pose[];
  problems: string[];
}

const SLUG = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const groupSchema = z.record(z.string(), z.unknown());

function readGroups(folder: string) {
  const entries: Entry[] = [];
  const unreadable = new Map<string, string>();
  const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
  for (const file of files.sort()) {
    const group = path.basename(file, '.json');
    try {
      const text = readFileSync(path.join(folder, file), 'utf8');
      const shapes = groupSchema.parse(JSON.parse(text));
      for (const [slug, authored] of Object.entries(shapes)) {
        entries.push({ group, slug, authored });
      }
    } catch (error) {
      unreadable.set(group, `${file}: ${messageOf(error)}`);
    }
  }
  return { entries, unreadable };
}

function parseEntry({ slug, authored }: Entry, all: Entry[]): Pose {
  if (!SLUG.test(slug)) {
    throw new Error(`${slug}: a slug is lower-case words joined by hyphens`);
  }
  const files = all
    .filter((entry) => entry.slug === slug)
    .map(({ group }) => `${group}.json`);
  if (files.length > 1) {
    throw new Error(`${slug}: defined in ${files.join(' and ')}`);
  }
  return parsePose(slug, authored);
}

/**
 * The poses with the given slugs or in the given groups, or all of them when
 * no name is given. A name that is both means the pose; `<group>.json` always
 * means the group. Mistakes in what was not asked for are ignored.
 */
export function selectPoses(
  names: string[],
  folder: string = SHAPES_FOLDER
): Selection {
  const { entries, unreadable } = readGroups(folder);
  const chosen = new Set(names.length === 0 ? entries : []);
  const problems = new Set(names.length === 0 ? unreadable.values() : []);
  for (const name of names) {
    const group = path.basename(name, '.json');
    const bySlug = entries.filter(({ slug }) => slug === name);
    const found =
      bySlug.length > 0
        ? bySlug
        : entries.filter((entry) => entry.group === group);
    for (const entry of found) chosen.add(entry);
    if (found.length > 0) continue;
    // The pose may be in any of the files that cannot be read.
    const clues = [`${name}: no such pose or group`, ...unreadable.values()];
    problems.add(unreadable.get(group) ?? clues.join('\n  '));
  }
  const poses: Pose[] = [];
  for (const entry of chosen) {
    try {
      poses.push(parseEntry(entry, entries));
    } catch (error) {
      problems.add(messageOf(error));
    }
  }
  return { poses, problems: [...problems] };
}
