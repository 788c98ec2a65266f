import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { firstUntried, isNewcomer, practiceNext } from '../practiceNext';
import { STATUSES } from '../../schemas/progress';
import {
  day,
  ids,
  pose,
  poses,
  progressOf,
  SEEDED,
} from '../../__tests__/fixtures';

const beginner = poses(5);
const intermediate = poses(5, 'intermediate');
const [a, b, c, d, e] = beginner;
const catalog = [...beginner, ...intermediate].toReversed();

const flow = (...inFlow) => ({
  items: inFlow.map(({ id }) => ({ pose_id: id })),
});
const all = (some, status) => some.map((each) => [each, status]);
const trainee = (rows, rest = {}) => ({
  poses: catalog,
  progress: progressOf(rows),
  flows: [],
  tier: 'premium',
  ...rest,
});

describe('practiceNext', () => {
  test('a newcomer gets nothing', () => {
    expect(practiceNext(trainee([]))).toEqual([]);
  });

  test('a slip that was put right does not restart the days in Learning', () => {
    const slipped = trainee([[a, 'learning', 40]]);
    slipped.progress[a.id].history = [{ status: 'learning', at: day(1) }];
    expect(practiceNext(slipped)).toMatchObject([{ since: day(1) }]);
  });

  test('Learning comes first, then Competent poses in flows, then unstarted ones', () => {
    const rows = [
      [b, 'competent'],
      [c, 'competent'],
      [d, 'mastered'],
      [e, 'learning', 3],
    ];
    expect(practiceNext(trainee(rows, { flows: [flow(c, d, e)] }))).toEqual([
      { pose: e, reason: 'learning', since: day(3) },
      { pose: c, reason: 'inFlows', flowCount: 1 },
      { pose: a, reason: 'nextAtLevel' },
    ]);
  });

  test('the pose longest in Learning leads', () => {
    const rows = [
      [a, 'learning', 9],
      [b, 'learning', 2],
      [c, 'learning', 5],
    ];
    expect(ids(practiceNext(trainee(rows)))).toEqual([b.id, c.id, a.id]);
  });

  test('the pose in most flows leads, and a repeat in a flow counts once', () => {
    const flows = [flow(a, a, a, b), flow(b)];
    expect(
      practiceNext(trainee(all([a, b], 'competent'), { flows }))
    ).toMatchObject([
      { pose: b, flowCount: 2 },
      { pose: a, flowCount: 1 },
    ]);
  });

  test('Learning does not count toward the 60%', () => {
    const rows = [...all([a, b], 'mastered'), [c, 'learning']];
    expect(ids(practiceNext(trainee(rows)))).toEqual([c.id]);
  });

  test('an unpublished pose does not count against the 60%', () => {
    const withHidden = [...catalog, pose('Hidden', { published: false })];
    expect(
      ids(
        practiceNext(trainee(all([a, b, c], 'mastered'), { poses: withHidden }))
      )
    ).toEqual([d.id, e.id]);
  });

  test('only the lowest level at 60% gives unstarted poses', () => {
    const rows = all([a, b, c, ...intermediate.slice(0, 3)], 'competent');
    expect(ids(practiceNext(trainee(rows)))).toEqual([d.id, e.id]);
  });

  test('a level with nothing unstarted is passed over', () => {
    const rows = all([...beginner, ...intermediate.slice(0, 4)], 'mastered');
    expect(ids(practiceNext(trainee(rows)))).toEqual([intermediate[4].id]);
  });
});

describe('firstUntried', () => {
  test('gives the first five unstarted poses in catalog order', () => {
    expect(
      firstUntried(
        trainee([
          [a, 'mastered'],
          [b, null],
        ])
      )
    ).toEqual(
      [b, c, d, e, intermediate[0]].map((each) => ({
        pose: each,
        reason: 'untried',
      }))
    );
  });

  test('stops at what the plan opens', () => {
    expect(
      ids(firstUntried(trainee(all([a, b, c], 'mastered'), { tier: 'lapsed' })))
    ).toEqual([d.id, e.id]);
  });
});

describe.each([practiceNext, firstUntried])(
  '$name and "Learn first"',
  (suggest) => {
    const needing = (each, ...first) => ({
      ...each,
      learn_first: first.map(({ id }) => id),
    });
    const rows = [[a, 'competent'], ...all([b, c], 'mastered')];

    test('a pose comes first if all of them are Competent or better', () => {
      const linked = [a, b, c, needing(d, a, e), needing(e, a, b)];
      expect(ids(suggest(trainee(rows, { poses: linked })))).toEqual([
        e.id,
        d.id,
      ]);
    });

    test('a withdrawn one holds nothing back', () => {
      const hidden = pose('Hidden', { published: false });
      const linked = [a, b, c, hidden, needing(d, hidden), e];
      expect(ids(suggest(trainee(rows, { poses: linked })))).toEqual([
        d.id,
        e.id,
      ]);
    });

    test('a harder pose with none does not jump the queue', () => {
      const linked = [a, b, c, needing(d, e), e, intermediate[0]];
      expect(
        ids(suggest(trainee(rows, { poses: linked }))).slice(0, 2)
      ).toEqual([e.id, d.id]);
    });
  }
);

test.each([
  ['no progress', [], true],
  ['only a cleared status', [[a, null]], true],
  ['a whole level mastered', all(beginner, 'mastered'), false],
])('whether someone with %s is a newcomer', (_, rows, expected) => {
  expect(isNewcomer(progressOf(rows))).toBe(expected);
});

describe.each([practiceNext, firstUntried])(
  '$name, for any trainee',
  (suggest) => {
    const state = fc.record({
      published: fc.boolean(),
      status: fc.constantFrom(null, ...STATUSES),
      changed: fc.nat(3),
    });
    const many = [
      ...poses(6),
      ...poses(6, 'intermediate'),
      ...poses(6, 'advanced'),
    ];
    const anyTrainee = fc
      .tuple(
        fc.tuple(...many.map(() => state)),
        fc.subarray(many),
        fc.constantFrom('free', 'premium', 'lapsed')
      )
      .map(([states, inFlow, tier]) => ({
        poses: many.map((each, at) => ({
          ...each,
          published: states[at].published,
        })),
        progress: progressOf(
          many.map((each, at) => [each, states[at].status, states[at].changed])
        ),
        flows: [flow(...inFlow)],
        tier,
      }));

    test('gives at most five poses, none repeated, unpublished or locked', () => {
      fc.assert(
        fc.property(anyTrainee, (input) => {
          const found = suggest(input);
          const open = found.filter(
            (each) =>
              each.pose.published &&
              (input.tier === 'premium' || each.pose.difficulty === 'beginner')
          );
          expect(found.length).toBeLessThanOrEqual(5);
          expect([...new Set(ids(open))]).toEqual(ids(found));
        }),
        SEEDED
      );
    });

    test('does not depend on the order that the poses come in', () => {
      fc.assert(
        fc.property(anyTrainee, (input) => {
          expect(
            suggest({ ...input, poses: input.poses.toReversed() })
          ).toEqual(suggest(input));
        }),
        SEEDED
      );
    });
  }
);
