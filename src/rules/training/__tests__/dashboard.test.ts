import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { levelProgress, posesWithStatus, recentChanges } from '../dashboard';
import {
  day,
  ids,
  pose,
  poses,
  progressOf,
  SEEDED,
} from '../../__tests__/fixtures';

const [a, b, c] = poses(3);
const hidden = pose('Hidden', { published: false });
const catalog = [hidden, c, b, a];
const progress = progressOf([
  [a, 'mastered', 1],
  [b, 'competent', 3],
  [c, 'mastered', 2],
  [hidden, 'mastered', 4],
]);

test('a status lists its published poses in catalog order', () => {
  expect(posesWithStatus(catalog, progress, 'mastered')).toEqual([a, c]);
});

describe('levelProgress', () => {
  function percentOf(mastered, total) {
    const level = poses(total);
    const rows = level.slice(0, mastered).map((each) => [each, 'mastered']);
    return levelProgress(level, progressOf(rows))[0].percent;
  }

  test('counts mastered among published poses, and an empty level as 0%', () => {
    expect(levelProgress(catalog, progress)).toEqual([
      { difficulty: 'beginner', mastered: 2, total: 3, percent: 66 },
      { difficulty: 'intermediate', mastered: 0, total: 0, percent: 0 },
      { difficulty: 'advanced', mastered: 0, total: 0, percent: 0 },
    ]);
  });

  test('an exact percentage is not lost to floating point', () => {
    expect(percentOf(29, 100)).toBe(29);
  });

  test('any percentage is rounded down', () => {
    fc.assert(
      fc.property(
        fc.nat(60),
        fc.integer({ min: 1, max: 60 }),
        (mastered, left) => {
          const total = mastered + left;
          const remainder = 100 * mastered - percentOf(mastered, total) * total;
          expect(remainder).toBeGreaterThanOrEqual(0);
          expect(remainder).toBeLessThan(total);
        }
      ),
      SEEDED
    );
  });
});

describe('recentChanges', () => {
  test('lists published poses, newest first', () => {
    expect(ids(recentChanges(catalog, progress))).toEqual([b.id, c.id, a.id]);
  });

  test('keeps the last five', () => {
    const seven = poses(7);
    const changes = recentChanges(
      seven,
      progressOf(seven.map((each, at) => [each, 'learning', at + 1]))
    );
    expect(changes.map((change) => change.changedAt)).toEqual(
      [7, 6, 5, 4, 3].map(day)
    );
  });

  test('a cleared status is a change, but a heart or a note is not', () => {
    expect(
      recentChanges(
        catalog,
        progressOf([
          [a, null, 2],
          [b, null, null],
        ])
      )
    ).toEqual([{ pose: a, status: null, changedAt: day(2) }]);
  });
});
