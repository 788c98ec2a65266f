/** Finds authored entries. Each JSON file in a folder is a group of them. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { messageOf } from './command';

export interface Entry {
  folder: string;
  group: string;
  slug: string;
  authored: unknown;
}

export interface Selection<T> {
  selected: T[];
  problems: string[];
}

const SLUG = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const groupSchema = z.record(z.string(), z.unknown());

export function readGroups(folders: string[]): {
  entries: Entry[];
  unreadable: Map<string, string>;
} {
  const entries: Entry[] = [];
  const unreadable = new Map<string, string>();
  for (const folder of folders) {
    const files = readdirSync(folder).filter((file) => file.endsWith('.json'));
    for (const file of files.sort()) {
      const group = path.basename(file, '.json');
      try {
        const text = readFileSync(path.join(folder, file), 'utf8');
        const bySlug = groupSchema.parse(JSON.parse(text));
        for (const [slug, authored] of Object.entries(bySlug)) {
          entries.push({ folder, group, slug, authored });
        }
      } catch (error) {
        unreadable.set(group, `${file}: ${messageOf(error)}`);
      }
    }
  }
  return { entries, unreadable };
}

function checkSlug(slug: string, all: Entry[]): void {
  if (!SLUG.test(slug)) {
    throw new Error(`${slug}: a slug is lower-case words joined by hyphens`);
  }
  const files = all
    .filter((entry) => entry.slug === slug)
    .map(({ group }) => `${group}.json`);
  if (files.length > 1) {
    throw new Error(`${slug}: defined in ${files.join(' and ')}`);
  }
}

/**
 * The entries with the given slugs or in the given groups, or all of them when
 * no name is given. A name that is both means the entry; `<group>.json` always
 * means the group. Mistakes in what was not asked for are ignored.
 */
export function selectEntries<T>(
  names: string[],
  folders: string[],
  parse: (entry: Entry, all: Entry[]) => T
): Selection<T> {
  const { entries, unreadable } = readGroups(folders);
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
    // The entry may be in any of the files that cannot be read.
    const clues = [`${name}: no such slug or group`, ...unreadable.values()];
    problems.add(unreadable.get(group) ?? clues.join('\n  '));
  }
  const selected: T[] = [];
  for (const entry of chosen) {
    try {
      checkSlug(entry.slug, entries);
      selected.push(parse(entry, entries));
    } catch (error) {
      problems.add(messageOf(error));
    }
  }
  return { selected, problems: [...problems] };
}
