import { expect, test } from 'vitest';
import { DEG, JOINTS, LIMB } from '../../figure/skeleton';
import { check } from '../check';
import { parsePose } from '../format';
import type { Measure } from '../limits';
import {
  buildRig,
  HOOP_PITCH,
  HOOP_ROLL,
  PELVIS_POSITION,
  UNKNOWNS,
} from '../rig';

const HANG = {
  torso: { points: 'up', faces: 'near' },
  contacts: ['each hand on 5 and 7'],
  heldBy: ['each hand'],
};
const TWO_STRAPS = { hoop: { straps: 2 } };
/** A relaxed body well below the hoop, touching nothing. */
const ADRIFT = Array.from(
  { length: UNKNOWNS },
  (_, i) => JOINTS[i]?.relaxed ?? 0
).with(PELVIS_POSITION + 1, -3);

function culprits(measure: Measure, values: number[], changes = {}) {
  const { goals } = parsePose('hang', { ...HANG, ...changes });
  return check(goals, buildRig(goals, values))
    .filter((fault) => fault.measure === measure)
    .flatMap((fault) => fault.culprits.map(([name]) => name));
}

test('a check names all of its culprits', () => {
  expect(culprits('gap', ADRIFT).sort()).toEqual([
    'left hand on 5',
    'right hand on 7',
  ]);
});

test('a knee that bends backwards fails', () => {
  const values = ADRIFT.with(LIMB.left.knee, -10 * DEG);
  expect(culprits('range', values)).toEqual(['left knee']);
});

test('a bar through the body fails', () => {
  const values = ADRIFT.with(PELVIS_POSITION + 1, -1);
  expect(culprits('overlap', values)).toContain('bar/pelvis');
});

test('a body with no grip and no bar beneath it fails', () => {
  const sit = { contacts: ['seat on 6'], heldBy: ['seat'] };
  expect(culprits('drop', ADRIFT, sit)).toEqual(['seat on 6']);
});

test('a body sunk into the floor fails', () => {
  expect(culprits('overlap', ADRIFT, { floor: 2.5 })).toContain(
    'floor/left foot'
  );
});

test('a steep hoop passes only when the pose declares its tilt', () => {
  const values = ADRIFT.with(HOOP_PITCH, 55 * DEG);
  const tilt = { upTo: 60, because: 'The feet push it away.' };
  expect(culprits('tilt', values)).toEqual(['hoop']);
  expect(culprits('tilt', values, { tilt })).toEqual([]);
});

test('a hoop on two straps cannot roll', () => {
  const values = ADRIFT.with(HOOP_ROLL, 55 * DEG);
  expect(culprits('tilt', values)).toEqual(['hoop']);
  expect(culprits('tilt', values, TWO_STRAPS)).toEqual([]);
});
