import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '@/rules/limits';
import { coverCrop } from '../crops';

const side = fc.integer({ min: 1, max: 20_000 });

function forAnyPhoto(check) {
  fc.assert(fc.property(fc.record({ width: side, height: side }), check), {
    seed: 169,
    numRuns: 2000,
  });
}

test.each([
  ['square', 3024, 3024, [0, 661, 3024, 1701]],
  ['portrait', 3024, 4032, [0, 1165, 3024, 1701]],
  ['landscape', 4032, 3024, [0, 378, 4032, 2268]],
  ['panoramic', 12_000, 3600, [2800, 0, 6400, 3600]],
  ['16:9', 1920, 1080, [0, 0, 1920, 1080]],
])('a %s photo keeps its middle', (_, width, height, expected) => {
  const { area, size } = coverCrop({ width, height });

  expect([area.originX, area.originY, area.width, area.height]).toEqual(
    expected
  );
  expect(size).toEqual({ width: 1600, height: 900 });
});

test('a small photo is not enlarged', () => {
  expect(coverCrop({ width: 640, height: 480 }).size).toEqual({
    width: 640,
    height: 360,
  });
});

test('the area is never empty and never leaves the photo', () => {
  forAnyPhoto((photo) => {
    const { area } = coverCrop(photo);
    expect(Math.min(area.width, area.height)).toBeGreaterThan(0);
    expect(Math.min(area.originX, area.originY)).toBeGreaterThanOrEqual(0);
    expect(area.originX + area.width).toBeLessThanOrEqual(photo.width);
    expect(area.originY + area.height).toBeLessThanOrEqual(photo.height);
  });
});

test('every cover is 16:9 to the nearest pixel', () => {
  forAnyPhoto((photo) => {
    for (const { width, height } of Object.values(coverCrop(photo)))
      expect(Math.abs(height - (width * 9) / 16)).toBeLessThanOrEqual(0.5);
  });
});

test('every cover is within the upload limit before any compression', () => {
  forAnyPhoto((photo) => {
    const { width, height } = coverCrop(photo).size;
    expect(width * height * 3).toBeLessThan(LIMITS.coverBytes);
  });
});
