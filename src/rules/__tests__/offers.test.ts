import { expect, test } from 'vitest';
import { yearlySaving } from '../offers';

test('the saving is rounded down', () => {
  expect(yearlySaving(1, 10)).toBe(16);
});

test('an exact saving is not lost to binary fractions', () => {
  expect(yearlySaving(0.7, 6.3)).toBe(25);
});

test.each([
  ['costs the same', 5, 60],
  ['costs more', 5, 70],
  ['has no monthly price beside it', 0, 40],
])('a year that %s saves nothing', (_, monthly, yearly) => {
  expect(yearlySaving(monthly, yearly)).toBe(0);
});
