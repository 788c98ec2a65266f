import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLane } from '../lane';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function failingLane() {
  const secondsOfTries: number[] = [];
  const lane = createLane({
    next: () => 'job',
    async run() {
      secondsOfTries.push(Date.now() / 1000);
      throw new Error('No signal');
    },
    onStalled() {},
  });
  await lane.flush();
  return { lane, secondsOfTries };
}

test('a failed job is tried again unasked, after pauses that double up to a minute', async () => {
  const { secondsOfTries } = await failingLane();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(secondsOfTries).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('a closed lane tries no more', async () => {
  const { lane, secondsOfTries } = await failingLane();
  lane.close();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(secondsOfTries).toEqual([0]);
});
