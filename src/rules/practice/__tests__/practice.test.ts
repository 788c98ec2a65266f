import { describe, expect, test } from 'vitest';
import { parseMusicLink } from '../../music';
import { ID, SHORT, SPOTIFY, TRACK } from '../../music/__tests__/links';
import { flowSecond, stepToName, summarize } from '../readings';
import {
  readHolds,
  recordedHolds,
  undoTap,
  withHolds,
  writeHolds,
} from '../recording';
import { next, runAt, type Run } from '../timeline';
import { startWithMusic } from '../withMusic';
import { at, runOf, stepsOf } from './runs';

const read = (reading, run: Run, second: number) =>
  reading(runAt(run, at(second)), at(second));

const tapAt = (run: Run, ...seconds: number[]) =>
  seconds.reduce((tapped, second) => next(tapped, at(second)), run);

describe('the voice names', () => {
  const run = runOf([20, 4, null, 10], { countIn: 5 });

  test.each([
    ['the first step during the count-in', 0, 0],
    ['nothing new until four seconds before a step', 20.9, 0],
    ['the next step from then on', 21, 1],
    ['nothing new as that step begins', 25, 1],
    ['the step after a short hold halfway through it', 27, 2],
    ['nothing new while a step waits for a tap', 500, 2],
  ])('%s', (_, second, index) => {
    expect(read(stepToName, run, second)).toEqual({ index, turn: index });
  });

  test('a repeated step each time', () => {
    const repeating = runOf([20], { repeat: 'step' });
    expect(read(stepToName, repeating, 37)).toEqual({ index: 0, turn: 2 });
  });
});

test("the flow's clock stands still on a step with no hold", () => {
  expect(read(flowSecond, runOf([20, null, 10]), 90)).toBe(20);
});

describe('the summary', () => {
  test('leaves out a step that was skipped', () => {
    const { done } = read(summarize, tapAt(runOf([20, 20, 20]), 2, 14), 60);
    expect(done.map(({ id }) => id)).toEqual(['step-1', 'step-2']);
  });

  test('counts whole rounds', () => {
    const run = runOf([20, 10], { repeat: 'flow' });
    expect(read(summarize, run, 100).rounds).toBe(3);
  });
});

describe('starting with music, and a count-in of 10 seconds', () => {
  const PLAYLIST = `${SPOTIFY}/playlist/${ID}`;

  test.each([
    [
      'opens the song that much earlier',
      `${SHORT}?t=42`,
      0,
      `${SHORT}?t=32`,
      10,
    ],
    [
      "adds the step's start to the link's",
      `${SHORT}?t=42`,
      25,
      `${SHORT}?t=57`,
      10,
    ],
    ['counts in for as much song as there is', `${SHORT}?t=4`, 0, SHORT, 4],
    ['starts with a song that takes no start', TRACK, 0, TRACK, 0],
    ['waits for such a song to reach a later step', TRACK, 25, TRACK, 25],
    ['counts in as usual over a playlist', PLAYLIST, 25, PLAYLIST, 10],
    [
      'counts in as usual for a flow with no holds',
      SHORT,
      undefined,
      SHORT,
      10,
    ],
  ])('%s', (_, link, second, url, countIn) => {
    expect(startWithMusic(parseMusicLink(link), second, 10)).toEqual({
      url,
      countIn,
    });
  });
});

describe('a recording', () => {
  const run = runOf([null, null, null]);
  const secondsOf = (recorded: Run) => [...recordedHolds(recorded).values()];

  test('has a hold for each step that has ended', () => {
    expect(secondsOf(tapAt(run, 10.4, 20.8))).toEqual([10, 11]);
  });

  test('keeps each hold within the limits', () => {
    expect(secondsOf(tapAt(run, 0.1, 900, 905))).toEqual([1, 600, 5]);
  });

  test('goes on with the step before when a tap is undone', () => {
    expect(secondsOf(tapAt(undoTap(tapAt(run, 3)), 12))).toEqual([12]);
  });

  test('reads back from its draft', () => {
    const holds = recordedHolds(tapAt(run, 12, 20));
    expect(readHolds(writeHolds(holds))).toEqual(holds);
  });

  test('leaves alone the steps that it does not cover', () => {
    const holds = recordedHolds(tapAt(runOf([null, null], { from: 1 }), 7));
    expect(withHolds(stepsOf([30, 30, 30]), holds)).toEqual(
      stepsOf([30, 7, 30])
    );
  });
});
