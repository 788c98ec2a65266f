import { expect, test } from 'vitest';
import { addDays } from '../days';
import { firstAndLatestPhoto, photosForOffline } from '../photos';
import { entry, listOf, logOf } from './entries';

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
