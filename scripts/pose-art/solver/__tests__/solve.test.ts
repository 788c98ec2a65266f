import { expect, test } from 'vitest';
import { DEG } from '../../figure/skeleton';
import { check } from '../check';
import { parsePose } from '../format';
import { buildRig, HOOP_PITCH, HOOP_ROLL } from '../rig';
import { solve } from '../solve';

test('a knee hang solves to a body that passes its checks', () => {
  const { goals } = parsePose('knee-hang', {
    torso: { points: 'down', faces: 'near' },
    legs: 'up > far down',
    contacts: ['each kneePit on 5.75 and 6.25'],
    heldBy: ['each kneePit'],
  });
  expect(check(goals, buildRig(goals, solve(goals)))).toEqual([]);
});

test('a body on the floor need not be under the rigging', () => {
  const { goals } = parsePose('stand', {
    torso: { points: 'up', faces: 'near' },
    arms: 'near',
    legs: 'down',
    floor: 1.3,
    contacts: ['each sole on floor', 'each hand on 5.3 and 6.7'],
    heldBy: ['each sole'],
  });
  const rig = buildRig(goals, solve(goals));
  expect(check(goals, rig)).toEqual([]);
  expect(rig.body.spine[0].position.z).toBeLessThan(-0.4);
});

test('a hoop that nothing touches hangs plumb', () => {
  const { goals } = parsePose('strap-straddle', {
    torso: { points: 'down', faces: 'near' },
    arms: 'up',
    legs: 'out out near',
    contacts: ['left hand on strap 0.95', 'right hand on strap 0.86'],
    heldBy: ['each hand'],
  });
  const values = solve(goals);
  expect(Math.hypot(values[HOOP_PITCH], values[HOOP_ROLL])).toBeLessThan(DEG);
});
