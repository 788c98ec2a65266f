import { readdirSync } from 'node:fs';
import { assert, expect, test } from 'vitest';
import { selectMoves } from '../moveFiles';
import { SOLVED_FOLDER } from '../paths';
import { selectPoses } from '../shapeFiles';
import { isMoveBaked, readSolution, shapeHashOf } from '../solutions';
import { check } from '../solver/check';
import { buildRig } from '../solver/rig';

const { poses: staticPoses, problems } = selectPoses([]);
const { moves, problems: moveProblems } = selectMoves([]);
const ownFrames = moves.flatMap(({ slug, frames }) =>
  frames.filter((frame) => frame.slug.startsWith(`${slug}.`))
);
const poses = [...staticPoses, ...ownFrames];

test('every authored pose and move is well formed', () => {
  expect([...problems, ...moveProblems]).toEqual([]);
});

test('every stored solution belongs to a shape or a move', () => {
  const expected = new Set(
    [...poses, ...moves].map(({ slug }) => `${slug}.json`)
  );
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

test('every move is baked from its frames as they now are', () => {
  const stale = moves.filter((move) => !isMoveBaked(move));
  expect(stale.map(({ slug }) => slug)).toEqual([]);
});

test.each(poses)('$slug passes its checks as stored', ({ slug, goals }) => {
  const solution = readSolution(slug);
  assert(solution, `${slug} has no stored solution`);
  expect(check(goals, buildRig(goals, solution.values))).toEqual([]);
});
