import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, weeksOfMonth } from '../days';
import {
  entriesWhere,
  firstAndLatestPhoto,
  photosForOffline,
  replaceEntries,
  underDays,
} from '../log';
import { posesOfSteps, problemsOf, withSubjects } from '../logDraft';
import { at, entry, logOf } from './entries';

const listOf = (entries) => entriesWhere(logOf(entries), () => true);

test('the latest day comes first, with its entries as they were logged', () => {
  const old = entry('2026-12-31');
  const first = entry('2027-01-04');
  const second = entry('2027-01-04', { created_at: at('2027-01-04', '20:00') });
  expect(underDays(listOf([old, second, first]))).toEqual([
    '2027-01-04',
    first,
    second,
    '2026-12-31',
    old,
  ]);
});

test('the log is the same in whatever order its entries arrive', () => {
  const entries = Array.from({ length: 12 }, (_, n) =>
    entry(addDays('2026-11-20', (n % 5) * 15))
  );
  fc.assert(
    fc.property(fc.shuffledSubarray(entries, { minLength: 12 }), (arrived) => {
      expect(
        arrived.reduce((log, one) => replaceEntries(log, [], [one]), {})
      ).toEqual(logOf(entries));
    }),
    { seed: 20 }
  );
});

test('moving an entry to another month leaves the other months the very same', () => {
  const moving = entry('2027-01-01');
  const before = logOf([moving, entry('2026-10-05')]);
  const after = replaceEntries(
    before,
    [moving],
    [{ ...moving, day: '2026-12-31' }]
  );
  expect(Object.keys(after)).toEqual(['2026-10', '2026-12']);
  expect(after['2026-10']).toBe(before['2026-10']);
});

test.each([
  [[], []],
  [['2027-01-04'], [0]],
  [
    ['2027-01-04', '2027-01-04', '2027-01-04'],
    [0, 2],
  ],
  [
    ['2027-01-04', '2026-10-05', '2026-11-02'],
    [1, 0],
  ],
])('of photos from %j, the first and the latest are %j', (days, places) => {
  const photos = days.map((day) => entry(day, { photo_key: 'photo' }));
  expect(firstAndLatestPhoto(listOf([entry('2020-01-01'), ...photos]))).toEqual(
    places.map((place) => photos[place])
  );
});

test('the phone keeps the 30 latest photos and a pose’s first, but not those between', () => {
  const photos = Array.from({ length: 33 }, (_, n) =>
    entry(addDays('2026-10-01', n), { photo_key: String(n) })
  );
  const kept = photosForOffline(logOf(photos));
  expect(
    photos
      .map(({ photo_key }) => photo_key)
      .filter((key) => !kept.includes(key))
  ).toEqual(['1', '2']);
});

test('a flow gives each of its poses once, with a side only if its steps agree', () => {
  const steps = [
    { pose_id: 'gazelle', side: 'left' },
    { pose_id: null, side: null },
    { pose_id: 'mermaid', side: 'right' },
    { pose_id: 'gazelle', side: 'right' },
    { pose_id: 'gazelle', side: 'right' },
  ];
  expect(posesOfSteps(steps)).toEqual([
    { pose_id: 'gazelle', side: null },
    { pose_id: 'mermaid', side: 'right' },
  ]);
});

test('a pose that is in the class already keeps what was typed for it', () => {
  const typed = entry('2027-01-04', { note: 'Slips' });
  expect(
    withSubjects(
      [typed],
      [{ pose_id: 'gazelle' }, { label: 'Roll' }],
      () => 'new'
    )
  ).toMatchObject([typed, { label: 'Roll', pose_id: null }]);
});

test.each([
  [{ note: '🤸'.repeat(500) }, {}],
  [{ note: 'a'.repeat(501) }, { note: 'entry_note_too_long' }],
  [{ pose_id: null, label: ' \u200b' }, { label: 'lineRequired' }],
  [{ pose_id: null, label: 'a'.repeat(61) }, { label: 'lineTooLong' }],
])('case %# of an entry’s text has its problems named', (fields, problems) => {
  expect(problemsOf(entry('2027-01-04', fields))).toEqual(problems);
});

test('a calendar page has every day of its month once', () => {
  const days = weeksOfMonth('2027-01')
    .flat()
    .filter((day) => day.startsWith('2027-01'));
  expect(days).toEqual(
    Array.from({ length: 31 }, (_, n) => addDays('2027-01-01', n))
  );
});
