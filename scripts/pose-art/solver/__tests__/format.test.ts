import { expect, test } from 'vitest';
import { parsePose } from '../format';

const HANG = {
  torso: { points: 'up', faces: 'near' },
  contacts: ['each hand on 5 and 7'],
  heldBy: ['each hand'],
};

const linesOf = (changes: object) =>
  parsePose('hang', { ...HANG, ...changes }).goals.contacts.map(
    ({ line }) => line
  );

test.each([
  ['a misspelt field', { leftleg: 'down' }, 'leftleg'],
  ['a misspelt spine angle', { spine: { arc: 20 } }, 'arc'],
  ['an unknown direction', { legs: 'dwon' }, 'dwon'],
  ['a direction that cancels out', { legs: 'up down' }, 'cancel out'],
  ['a limb of three parts', { legs: 'up > 3 > down' }, 'two parts'],
  [
    'a torso that faces its head',
    { torso: { points: 'up', faces: '12' } },
    'cannot face',
  ],
  ['a tilt with no reason', { tilt: { upTo: 60 } }, 'because'],
  ['an unknown site', { contacts: ['left paw on 6'] }, 'left paw'],
  ['an unknown verb', { contacts: ['seat at 6'] }, 'seat at 6'],
  ['an hour off the clock', { contacts: ['seat on 14'] }, '14'],
  ['a misspelt side', { contacts: ['head stays naer'] }, 'naer'],
  ['a foot that holds', { contacts: ['left foot holds head'] }, 'only a hand'],
  [
    'a strap height in words',
    { contacts: ['left hand on strap high'] },
    'height',
  ],
  [
    'a strap that the hoop lacks',
    { contacts: ['left hand on strap11'] },
    'strap11',
  ],
  ['a body that nothing holds', { heldBy: [] }, 'heldBy'],
  ['a weight on no contact', { heldBy: ['seat'] }, 'is on nothing'],
  [
    'a floor of unknown height',
    { contacts: ['seat on floor'], heldBy: ['seat'] },
    '"floor" field',
  ],
  ['a body in mid-air', { contacts: ['head stays near'] }, 'nothing is on'],
])('%s is refused with an error that names the pose', (_, changes, clue) => {
  expect(() => linesOf(changes)).toThrow(new RegExp(`^hang: .*${clue}`, 's'));
});

test('"each" gives an upright body its left hand on the 3 side', () => {
  expect(linesOf({})).toEqual(['left hand on 5', 'right hand on 7']);
});

test('"each" swaps the sides of a body that is upside down', () => {
  const torso = { points: 'down', faces: 'near' };
  expect(linesOf({ torso })).toEqual(['left hand on 7', 'right hand on 5']);
});

test('"each" gives a hand the strap on its own side', () => {
  const contacts = ['each hand on straps 0.4'];
  expect(linesOf({ hoop: { straps: 2 }, contacts })).toEqual([
    'left hand on strap1 0.4',
    'right hand on strap11 0.4',
  ]);
});
