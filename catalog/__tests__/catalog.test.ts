import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { selectMoves } from '../../scripts/pose-art/moveFiles';
import { MEDIA_FILES, MEDIA_FOLDER } from '../../scripts/pose-art/paths';
import { selectPoses } from '../../scripts/pose-art/shapeFiles';
import { suitsBeginner } from '../../scripts/pose-art/solver/support';
import facts from '../facts.json';
import poses from '../poses.json';
import english from '../text/en.json';

const MEDIA_BUDGET_BYTES = 65_000_000;
const STATIC_POSE_FLOOR = 220;

const published = poses.filter((pose) => pose.published !== false);
const slugs = published.map(({ slug }) => slug);
const shapes = selectPoses([]).poses;
const texts = new Map<string, { name: string; description?: string }>(
  Object.entries(english)
);
const mediaFiles = slugs.flatMap((slug) =>
  MEDIA_FILES.map((file) => path.join(MEDIA_FOLDER, slug, file))
);

function repeats(items: string[], keyOf = (item: string) => item) {
  const keys = items.map(keyOf);
  return items.filter((_, i) => keys.indexOf(keys[i]) !== i);
}

test('no pose is listed twice', () => {
  expect(repeats(poses.map(({ slug }) => slug))).toEqual([]);
});

test('every pose has one of the three levels', () => {
  const levels = new Set(poses.map(({ difficulty }) => difficulty));
  expect(levels).toEqual(new Set(['beginner', 'intermediate', 'advanced']));
});

test('more than 220 static poses are drawn', () => {
  expect(shapes.length).toBeGreaterThan(STATIC_POSE_FLOOR);
});

test('the published entries, and no others, are drawn', () => {
  expect(Object.keys(facts).toSorted()).toEqual(slugs.toSorted());
  expect(readdirSync(MEDIA_FOLDER).toSorted()).toEqual(slugs.toSorted());
});

test('no Beginner pose or move hangs from one hand alone', () => {
  const oneHanded = [
    ...shapes.filter(({ goals }) => !suitsBeginner(goals)),
    ...selectMoves([]).moves.filter(({ frames }) =>
      frames.some(({ goals }) => !suitsBeginner(goals))
    ),
  ].map(({ slug }) => slug);
  const beginner = poses.filter(({ difficulty }) => difficulty === 'beginner');
  expect(beginner.filter(({ slug }) => oneHanded.includes(slug))).toEqual([]);
});

test('a withdrawn pose keeps its English name', () => {
  const withdrawn = poses.filter((pose) => pose.published === false);
  expect(withdrawn.filter(({ slug }) => !texts.get(slug)?.name)).toEqual([]);
});

test('every published pose has an English name and description', () => {
  const untold = slugs.filter(
    (slug) => !texts.get(slug)?.name || !texts.get(slug)?.description
  );
  expect(untold).toEqual([]);
});

test('no two poses share a name', () => {
  const names = [...texts.values()].map(({ name }) => name.toLowerCase());
  expect(repeats(names)).toEqual([]);
});

test('every published pose has all five media files', () => {
  expect(mediaFiles.filter((file) => !existsSync(file))).toEqual([]);
});

test('no two poses share a picture', () => {
  const hashOf = (file: string) =>
    createHash('sha256').update(readFileSync(file)).digest('hex');
  expect(repeats(mediaFiles.filter(existsSync), hashOf)).toEqual([]);
});

test('all media together is within 65 MB', () => {
  const bytes = readdirSync(MEDIA_FOLDER, { recursive: true, encoding: 'utf8' })
    .map((name) => statSync(path.join(MEDIA_FOLDER, name)))
    .filter((entry) => entry.isFile())
    .reduce((sum, { size }) => sum + size, 0);
  expect(bytes).toBeLessThanOrEqual(MEDIA_BUDGET_BYTES);
});
