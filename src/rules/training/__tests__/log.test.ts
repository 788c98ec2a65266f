import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../days';
import { replaceEntries, underDays } from '../log';
import { at, entry, listOf, logOf } from './entries';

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
