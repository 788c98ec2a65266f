import { afterEach, describe, expect, test, vi } from 'vitest';
import { dayOf } from '../days';
import {
  datedHistory,
  entriesByWeek,
  monthFigures,
  statusReached,
} from '../improvement';
import { at, entry, logOf } from './entries';

const change = (status, day, time) => ({ status, at: at(day, time) });

function movedUp(history, entries = []) {
  const progress = { gazelle: { pose_id: 'gazelle', history } };
  return monthFigures(logOf(entries), progress, '2027-01').movedUp;
}

afterEach(() => vi.unstubAllEnvs());

test('a month counts each day, pose and typed line once', () => {
  const log = logOf([
    entry('2027-01-04'),
    entry('2027-01-06'),
    entry('2027-01-06', { pose_id: null, label: 'Roll' }),
    entry('2027-01-04', { pose_id: null, label: 'roll' }),
    entry('2026-12-31', { pose_id: 'mermaid' }),
  ]);
  expect(monthFigures(log, {}, '2027-01')).toEqual({
    days: 2,
    poses: 2,
    movedUp: 0,
  });
});

test.each([
  [
    'two steps up',
    1,
    [change('learning', '2027-01-02'), change('competent', '2027-01-05')],
  ],
  ['a step up last month', 0, [change('learning', '2026-12-31', '23:59')]],
  [
    'a step down',
    0,
    [change('mastered', '2026-11-02'), change('competent', '2027-01-05')],
  ],
  [
    'up and back',
    0,
    [change('learning', '2027-01-02'), change(null, '2027-01-05')],
  ],
])('a pose with %s counts as %i moved up', (_, count, history) => {
  expect(movedUp(history)).toBe(count);
});

test('an entry shows a status from its own day, and none from another', () => {
  const history = [change('competent', '2027-01-04', '09:00')];
  expect(statusReached(entry('2027-01-04'), history)).toBe('competent');
  expect(statusReached(entry('2027-01-06'), history)).toBeNull();
});

test('a status set while an old entry is edited dates from its own day', () => {
  const edited = entry('2026-12-30', { updated_at: at('2027-01-02') });
  const history = [change('competent', '2027-01-02')];
  expect(datedHistory(history, [edited])).toMatchObject([
    { day: '2027-01-02' },
  ]);
});

describe('a status saved with an entry for an earlier day', () => {
  const late = entry('2026-12-30', { created_at: at('2027-01-02') });
  const saved = change('competent', '2027-01-02');

  test('shows on that entry', () => {
    expect(statusReached(late, [saved])).toBe('competent');
  });

  test('dates from that day, and counts in that day’s month', () => {
    expect(datedHistory([saved], [late])).toMatchObject([
      { day: '2026-12-30' },
    ]);
    expect(movedUp([saved], [late])).toBe(0);
  });

  test('never dates from before the change that it follows', () => {
    const history = [change('learning', '2027-01-01'), saved];
    expect(datedHistory(history, [late])[1].day).toBe('2027-01-01');
  });
});

describe.each([
  ['Pacific/Kiritimati', '2027-01-09'],
  ['America/Los_Angeles', '2027-01-08'],
])('in %s', (zone, day) => {
  test('the day is the phone’s', () => {
    vi.stubEnv('TZ', zone);
    expect(dayOf('2027-01-08T23:30:00Z')).toBe(day);
  });

  test('entries fall in the same twelve weeks, across the year and a clock change', () => {
    vi.stubEnv('TZ', zone);
    const days = [
      '2026-10-17',
      '2026-10-18',
      '2026-12-27',
      '2027-01-02',
      '2027-01-03',
    ];
    expect(
      entriesByWeek(logOf(days.map((one) => entry(one))), '2027-01-08')
    ).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 2, 1]);
  });
});
