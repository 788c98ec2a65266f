import { readdirSync } from 'node:fs';
import { assert, expect, test } from 'vitest';
import { SOLVED_FOLDER } from '../paths';
import { selectPoses } from '../shapeFiles';
import { readSolution, shapeHashOf } from '../solutions';
import { check } from '../solver/check';
import { buildRig } from '../solver/rig';

const { poses, problems } = selectPoses([]);

test('every authored shape is well formed', () => {
  expect(problems).toEqual([]);
});

test('every stored solution belongs to a shape', () => {
  const expected = new Set(poses.map(({ slug }) => `${slug}.json`));
  const strays = readdirSync(SOLVED_FOLDER).filter(
    (file) => !expected.has(file)
  );
  expect(strays).toEqual([]);
});

test('every shape matches the hash of its stored solution', () => {
  const stale = poses.filter(
    ({ slug, shape }) => readSolution(slug)?.shapeHash !== shapeHashOf(shape)
  );
  expect(stale.map(({ slug }) => slug)).toEqual([]);
});

test.each(poses)('$slug passes its checks as stored', ({ slug, goals }) => {
  const solution = readSolution(slug);
  assert(solution, `${slug} has no stored solution`);
  expect(check(goals, buildRig(goals, solution.values))).toEqual([]);
});
