import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addedPoseIds,
  canAddFlow,
  canEditFlow,
  canSeeProgress,
  canShare,
  canTrackProgress,
  canUsePose,
  isWithinGrace,
  tierAt,
} from '../plans';
import { DIFFICULTIES } from '../schemas/pose';
import { day, SEEDED } from './fixtures';

test.each([
  [null, 'free'],
  [{ premium: true, expires_at: null }, 'premium'],
  [{ premium: true, expires_at: day(11) }, 'premium'],
  [{ premium: true, expires_at: day(10) }, 'lapsed'],
  [{ premium: true, expires_at: new Date(day(9)) }, 'lapsed'],
  [{ premium: false, expires_at: day(11) }, 'lapsed'],
])('on 10 January, the subscription %j is %s', (subscription, tier) => {
  expect(tierAt(subscription, new Date(day(10)))).toBe(tier);
});

test.each([
  { expiry: day(10), edited: day(9), now: day(10), taken: true },
  { expiry: day(10), edited: day(9), now: day(40), taken: true },
  { expiry: day(10), edited: day(9), now: day(41), taken: false },
  { expiry: day(10), edited: day(10), now: day(11), taken: false },
  // Staff ended this one early.
  { expiry: day(20), edited: day(9), now: day(11), taken: false },
  { expiry: null, edited: day(9), now: day(11), taken: false },
])(
  'with an expiry of $expiry, progress of $edited is taken on $now: $taken',
  ({ expiry, edited, now, taken }) => {
    expect(isWithinGrace(expiry, edited, new Date(now))).toBe(taken);
  }
);

test('Premium opens everything', () => {
  expect(DIFFICULTIES.every((level) => canUsePose('premium', level))).toBe(
    true
  );
  expect(canTrackProgress('premium')).toBe(true);
  expect(canShare('premium')).toBe(true);
  expect(canAddFlow('premium', 1000)).toBe(true);
  expect(canEditFlow('premium', 'any', [])).toBe(true);
});

test('progress shows for anyone who has had Premium', () => {
  expect(['free', 'premium', 'lapsed'].filter(canSeeProgress)).toEqual([
    'premium',
    'lapsed',
  ]);
});

describe.each(['free', 'lapsed'])('a %s user', (tier) => {
  const editable = (owned) =>
    owned.filter(({ id }) => canEditFlow(tier, id, owned));

  test('opens only Beginner poses', () => {
    expect(DIFFICULTIES.filter((level) => canUsePose(tier, level))).toEqual([
      'beginner',
    ]);
  });

  test('neither tracks progress nor shares', () => {
    expect(canTrackProgress(tier)).toBe(false);
    expect(canShare(tier)).toBe(false);
  });

  test('may add a first flow but not a second', () => {
    expect(canAddFlow(tier, 0)).toBe(true);
    expect(canAddFlow(tier, 1)).toBe(false);
  });

  test('may edit only the oldest flow', () => {
    const owned = [
      { id: 'a', created_at: day(2) },
      { id: 'b', created_at: new Date(day(1)) },
    ];
    expect(editable(owned)).toEqual([owned[1]]);
  });

  test('has the same one flow to edit in whatever order the flows come', () => {
    const flow = fc.record({ id: fc.uuid(), created_at: fc.nat(2).map(day) });
    fc.assert(
      fc.property(
        fc.uniqueArray(flow, { minLength: 1, selector: ({ id }) => id }),
        (owned) => {
          expect(editable(owned)).toHaveLength(1);
          expect(editable(owned.toReversed())).toEqual(editable(owned));
        }
      ),
      SEEDED
    );
  });
});

describe('addedPoseIds', () => {
  const poseIds = fc.array(fc.constantFrom('a', 'b', 'c'));

  test('reordering and removing add nothing', () => {
    fc.assert(
      fc.property(poseIds, fc.nat(5), (before, removed) => {
        expect(
          addedPoseIds(before, before.toReversed().slice(removed))
        ).toEqual([]);
      }),
      SEEDED
    );
  });

  test('every added pose counts, also one that the flow already has', () => {
    fc.assert(
      fc.property(poseIds, poseIds, (before, added) => {
        expect(addedPoseIds(before, [...before, ...added])).toEqual(added);
      }),
      SEEDED
    );
  });
});
