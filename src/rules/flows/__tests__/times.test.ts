import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SEEDED } from '../../__tests__/fixtures';
import { formatTime, readDraftTime, readTime, UNREAD_TIME } from '../times';
import { shownStarts, stepStarts, totalSeconds } from '../timing';

describe('reading a time', () => {
  test.each([
    '90',
    ' 90 ',
    '90s',
    '90 sec.',
    '90"',
    '1:30',
    '01:30',
    '1 : 30',
    '1.30',
    '1,30',
    '1 30',
    '1m30',
    '1M30S',
    '1 min 30',
    '1 minute 30 seconds',
    '1 Min. 30 Sek.',
    '1 мин 30 с',
    '1 хв 30 с',
    '1 λεπτό 30 δευτ.',
    "1'30",
    "1'30''",
    '1’30',
    '1’30”',
    '1′30″',
    '1:30 min',
    '1.5 min',
    '1,5m',
    '0:01:30',
    '１：３０',
    '\u200e1:30\u00a0',
  ])('%j is a minute and a half', (typed) => {
    expect(readTime(typed)).toBe(90);
  });

  test.each([
    ['0', 0],
    ['20 s', 20],
    [':45', 45],
    ['2m', 120],
    ['2’', 120],
    ['10:00', 600],
    ['75:00', 4500],
    ['1:02:03', 3723],
    ['1h30', 5400],
    ['1h 2m 3s', 3723],
  ])('%j is %i seconds', (typed, seconds) => {
    expect(readTime(typed)).toBe(seconds);
  });

  test.each([
    '',
    ' ',
    's',
    'soon',
    '-5',
    '1e3',
    '1.5',
    '1:5',
    '1:75',
    '1:75:00',
    '1.300',
    '8 counts',
    '500 ms',
    '30s 1m',
    '9'.repeat(100),
  ])('%j is not guessed at', (typed) => {
    expect(readTime(typed)).toBeNull();
  });

  test('whatever is shown reads back the same', () => {
    fc.assert(
      fc.property(fc.nat(99 * 3600), (seconds) => {
        expect(readTime(formatTime(seconds))).toBe(seconds);
      }),
      SEEDED
    );
  });
});

test('a time is shown as a player shows it', () => {
  expect([0, 42, 210, 3723].map(formatTime)).toEqual([
    '0:00',
    '0:42',
    '3:30',
    '1:02:03',
  ]);
});

describe("a flow's timing", () => {
  const items = [25, null, 10, 8].map((seconds) => ({ seconds }));

  test('each step starts when the holds before it are over', () => {
    expect(stepStarts(items)).toEqual([0, 25, 25, 35]);
  });

  test('a flow with no holds shows no starts', () => {
    expect(shownStarts([{ seconds: null }])).toEqual([]);
  });

  test('the total is the sum of the holds', () => {
    expect(totalSeconds(items)).toBe(43);
  });
});

test.each([
  ['1.30', 90],
  ['10:01', 601],
  ['', null],
  ['0', null],
  ['a while', UNREAD_TIME],
  ['1'.repeat(30), UNREAD_TIME],
])('a draft holds a time typed as %j as %s', (typed, seconds) => {
  expect(readDraftTime(typed)).toBe(seconds);
});
