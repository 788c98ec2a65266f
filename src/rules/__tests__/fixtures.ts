import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import fc from 'fast-check';

export const SEEDED = { seed: 1, numRuns: 300 };

/** Any code points, with the halves of surrogate pairs that a cut paste leaves. */
export const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) })
);

let made = 0;

/** A published Beginner pose whose id is its name, taught after those made before it. */
export function pose(name, { names = {}, ...rest } = {}) {
  return {
    id: name,
    slug: name,
    names: { en: name, ...names },
    alt_names: [],
    difficulty: 'beginner',
    kind: 'pose',
    tags: [],
    description: { en: '' },
    description_withheld: false,
    photo_keys: [],
    video_key: null,
    thumb_key: '',
    contacts: [],
    learn_first: [],
    leads_to: [],
    sort_order: made++,
    added_at: day(1),
    published: true,
    ...rest,
  };
}

export function poses(count, difficulty = 'beginner') {
  return Array.from({ length: count }, (_, index) =>
    pose(`${difficulty} ${index}`, { difficulty })
  );
}

export function day(number) {
  return new Date(Date.UTC(2026, 0, number)).toISOString();
}

/** Progress from rows of [pose, status, the day that it changed]. */
export function progressOf(rows) {
  return Object.fromEntries(
    rows.map(([{ id }, status, changed = 1]) => [
      id,
      {
        pose_id: id,
        status,
        is_favorite: false,
        note: '',
        history: [],
        status_changed_at: changed === null ? null : day(changed),
        updated_at: day(100),
      },
    ])
  );
}

export const ids = (results) => results.map((result) => result.pose.id);

/** The poses that ship, with their tags, links and names in each language that has a file. */
export function realCatalog() {
  const folder = new URL('../../../catalog/', import.meta.url);
  const read = (path) =>
    JSON.parse(readFileSync(new URL(path, folder), 'utf8'));
  const languages = readdirSync(new URL('text', folder))
    .filter((file) => file.endsWith('.json'))
    .map((file) => basename(file, '.json'));
  const texts = languages.map((language) => [
    language,
    read(`text/${language}.json`),
  ]);

  const facts = read('facts.json');
  const links = read('links.json');

  const listed = read('poses.json').filter(({ published = true }) => published);
  const catalog = listed.map(({ slug, ...entry }) => {
    const names = Object.fromEntries(
      texts.map(([language, text]) => [language, text[slug]?.name])
    );
    return pose(slug, { names, ...entry, ...facts[slug], ...links[slug] });
  });
  return { catalog, languages };
}
