import { expect, test } from 'vitest';
import { stepThrough } from '../steps';

test('a clip holds each step, fades to the next and ends by fading to the first', () => {
  const frames = stepThrough(2, 7, (step) => Uint8Array.of(60 * step));
  expect([...frames].map(([shade]) => shade)).toEqual([
    0, 0, 10, 20, 30, 40, 50, 60, 60, 50, 40, 30, 20, 10,
  ]);
});
