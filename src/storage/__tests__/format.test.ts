import { expect, test } from 'vitest';
import * as z from 'zod';
import { format } from '../format';

const note = format(z.object({ lines: z.array(z.string()) }), [
  (text) => ({ text }),
  ({ text }) => ({ lines: text.split('\n') }),
]);

test('each upgrade raises the version that is written', () => {
  expect(note.versionOf({ lines: [] })).toBe(3);
});

test.each([
  [1, 'Hips\nup'],
  [2, { text: 'Hips\nup' }],
  [3, { lines: ['Hips', 'up'] }],
])('a value of version %i opens in the latest shape', (version, stored) => {
  expect(note.open(stored, version)).toEqual({ lines: ['Hips', 'up'] });
});

test("a later version's value is refused", () => {
  expect(() => note.open({ lines: [] }, 4)).toThrow('Version 4 is unknown');
});

test('a value of the wrong shape is refused', () => {
  expect(() => note.open({ lines: 7 }, 3)).toThrow('expected array');
});
