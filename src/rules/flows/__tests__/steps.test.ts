import { expect, test } from 'vitest';
import { nudgeHold, repeatOnOtherSide } from '../steps';

test.each([
  ['right', ['right', 'left']],
  ['left', ['left', 'right']],
  [null, ['left', 'right']],
])('a step on side %s is repeated as %j', (side, [first, second]) => {
  const step = { id: 'a', side, seconds: 20, cue: 'Breathe' };

  expect(repeatOnOtherSide([step, { id: 'b' }], 'a', 'new')).toEqual([
    { ...step, side: first },
    { ...step, side: second, id: 'new' },
    { id: 'b' },
  ]);
});

test.each([
  [null, 1, 5],
  [8, 1, 10],
  [8, -1, 5],
  [10, -1, 5],
  [5, -1, null],
  [null, -1, null],
  [600, 1, 600],
])('a hold of %s nudged by %i is %s', (seconds, by, next) => {
  expect(nudgeHold(seconds, by)).toBe(next);
});
