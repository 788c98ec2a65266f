import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { MEDIA_FILES, MEDIA_FOLDER } from '../../scripts/pose-art/paths';
import poses from '../poses.json';
import english from '../text/en.json';

const MEDIA_BUDGET_BYTES = 50_000_000;

const slugs = poses.map(({ slug }) => slug);
const texts = new Map(Object.entries(english));
const mediaFiles = slugs.flatMap((slug) =>
  MEDIA_FILES.map((file) => path.join(MEDIA_FOLDER, slug, file))
);

function repeats(items: string[], keyOf = (item: string) => item) {
  const keys = items.map(keyOf);
  return items.filter((_, i) => keys.indexOf(keys[i]) !== i);
}

test('no pose is listed twice', () => {
  expect(repeats(slugs)).toEqual([]);
});

test('every pose has one of the three levels', () => {
  const levels = new Set(poses.map(({ difficulty }) => difficulty));
  expect(levels).toEqual(new Set(['beginner', 'intermediate', 'advanced']));
});

test('every pose has an English name and description', () => {
  const untold = slugs.filter(
    (slug) => !texts.get(slug)?.name || !texts.get(slug)?.description
  );
  expect(untold).toEqual([]);
});

test('no two poses share a name', () => {
  const names = [...texts.values()].map(({ name }) => name.toLowerCase());
  expect(repeats(names)).toEqual([]);
});

test('every pose has all five media files', () => {
  expect(mediaFiles.filter((file) => !existsSync(file))).toEqual([]);
});

test('no two poses share a picture', () => {
  const hashOf = (file: string) =>
    createHash('sha256').update(readFileSync(file)).digest('hex');
  expect(repeats(mediaFiles.filter(existsSync), hashOf)).toEqual([]);
});

test('all media together is within 50 MB', () => {
  const bytes = readdirSync(MEDIA_FOLDER, { recursive: true, encoding: 'utf8' })
    .map((name) => statSync(path.join(MEDIA_FOLDER, name)))
    .filter((entry) => entry.isFile())
    .reduce((sum, { size }) => sum + size, 0);
  expect(bytes).toBeLessThanOrEqual(MEDIA_BUDGET_BYTES);
});
