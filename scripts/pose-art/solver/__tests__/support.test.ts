import { expect, test } from 'vitest';
import { check } from '../check';
import { parsePose } from '../format';
import { buildRig } from '../rig';
import { suitsBeginner } from '../support';
import oneHandHangs from './oneHandHangs.json';

/** Two solved shapes of 1.0.0 that touch the bar, yet hang from one hand. */
const WRONG_SHAPES = [
  { slug: 'mermaid', touch: 'right outerThigh', ...oneHandHangs.mermaid },
  { slug: 'popsicle', touch: 'right ribs', ...oneHandHangs.popsicle },
];

test.each(WRONG_SHAPES)(
  'the wrong $slug fails when it says that its $touch bears weight',
  ({ slug, shape, values, touch }) => {
    const heldBy = [touch, 'left hand'];
    const { goals } = parsePose(slug, { ...shape, heldBy });
    expect(check(goals, buildRig(goals, values))).toMatchObject([
      {
        measure: 'drop',
        culprits: [[expect.stringContaining(touch), expect.any(Number)]],
      },
    ]);
  }
);

test.each(WRONG_SHAPES)(
  'the wrong $slug is no Beginner pose when only its hand bears weight',
  ({ slug, shape }) => {
    const { goals } = parsePose(slug, { ...shape, heldBy: ['left hand'] });
    expect(suitsBeginner(goals)).toBe(false);
  }
);

test.each(['each hand', 'seat'])('a beginner may be held by "%s"', (site) => {
  const { goals } = parsePose('sit', {
    torso: { points: 'up', faces: 'near' },
    contacts: ['seat on 6', 'each hand on 10 and 2'],
    heldBy: [site],
  });
  expect(suitsBeginner(goals)).toBe(true);
});
