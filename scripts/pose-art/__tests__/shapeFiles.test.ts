import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { selectPoses } from '../shapeFiles';

const SIT = {
  torso: { points: 'up', faces: 'near' },
  contacts: ['seat on 6'],
  heldBy: ['seat'],
};
const SITS = JSON.stringify({ sit: SIT, perch: SIT });
const HALF_WRITTEN = '{ "hang": {';

function select(names: string[], groups: Record<string, string>) {
  const folder = mkdtempSync(path.join(tmpdir(), 'shapes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [group, text] of Object.entries(groups)) {
    writeFileSync(path.join(folder, `${group}.json`), text);
  }
  const { poses, problems } = selectPoses(names, folder);
  return { slugs: poses.map(({ slug }) => slug), problems };
}

test('a group selects every pose in its file', () => {
  expect(select(['sits'], { sits: SITS }).slugs).toEqual(['sit', 'perch']);
});

test('a half-written file does not affect a pose in another', () => {
  expect(select(['sit'], { sits: SITS, hangs: HALF_WRITTEN })).toEqual({
    slugs: ['sit'],
    problems: [],
  });
});

test('a half-written file is reported when all poses are asked for', () => {
  const { problems } = select([], { sits: SITS, hangs: HALF_WRITTEN });
  expect(problems).toEqual([expect.stringContaining('hangs.json')]);
});

test('a slug in two files is an error', () => {
  expect(select(['sit'], { more: SITS, sits: SITS })).toEqual({
    slugs: [],
    problems: ['sit: defined in more.json and sits.json'],
  });
});

test('an unknown name is an error', () => {
  expect(select(['sat'], { sits: SITS }).problems).toEqual([
    'sat: no such slug or group',
  ]);
});
