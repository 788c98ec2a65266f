import { expect, test } from 'vitest';
import { addDays, weeksOfMonth } from '../days';

test('a calendar page has every day of its month once', () => {
  const days = weeksOfMonth('2027-01')
    .flat()
    .filter((day) => day.startsWith('2027-01'));
  expect(days).toEqual(
    Array.from({ length: 31 }, (_, n) => addDays('2027-01-01', n))
  );
});
