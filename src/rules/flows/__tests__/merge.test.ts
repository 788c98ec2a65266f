import { describe, expect, test } from 'vitest';
import { BLANK_ITEM } from '../../schemas/flowItem';
import { changesBetween, mergeItems, rewritesAll, withNewIds } from '../merge';

/** "a b:Hold" is two items, the second with a cue. */
function list(text) {
  return text
    .split(' ')
    .filter(Boolean)
    .map((word) => {
      const [id, cue = null] = word.split(':');
      return { ...BLANK_ITEM, id, pose_id: 'sit', cue };
    });
}

test.each([
  ['a cue and an addition', 'a b', 'a:Hold b', 'a b c', 'a:Hold b c'],
  ['two additions at the end', 'a', 'a y', 'a x', 'a x y'],
  ['two additions in the middle', 'a b c', 'a y b c', 'a b x c', 'a y b x c'],
  ['two additions to an empty flow', '', 'y', 'x', 'x y'],
  ['a removal and an addition', 'a b', 'b', 'a b c', 'b c'],
  ['two removals', 'a b c', 'b c', 'a b', 'b'],
  ['an addition beside a removed item', 'a b c', 'a y b c', 'a c', 'a y c'],
  ['a reorder here and an addition', 'a b c', 'c a b', 'a b c x', 'c a b x'],
  ['an addition here and a reorder', 'a b c', 'a b c y', 'c a b', 'c a b y'],
  ['a reorder and a cue', 'a b', 'b a', 'a:Hold b', 'b a:Hold'],
  ['cues on different items', 'a b', 'a:One b', 'a b:Two', 'a:One b:Two'],
])('%s both survive', (_, base, edited, current, merged) => {
  expect(mergeItems(list(base), list(edited), list(current))).toEqual(
    list(merged)
  );
});

test('changes to different fields of one item both survive', () => {
  const [item] = list('a');
  expect(
    mergeItems([item], [{ ...item, side: 'left' }], [{ ...item, seconds: 20 }])
  ).toEqual([{ ...item, side: 'left', seconds: 20 }]);
});

describe.each([
  ['cue', 'a', 'a:Mine', 'a:Theirs'],
  ['order', 'a b c', 'c a b', 'b a c'],
])('when both changed the %s', (_, ...lists) => {
  const [base, edited, current] = lists.map(list);

  test('the edit wins', () => {
    expect(mergeItems(base, edited, current)).toEqual(edited);
  });

  test('an outdated edit loses', () => {
    expect(mergeItems(base, edited, current, () => true)).toEqual(current);
  });
});

test('a cue does not bring back an item that was removed', () => {
  expect(mergeItems(list('a b'), list('a:Hold b'), list('b'))).toEqual(
    list('b')
  );
});

test('an outdated addition is left out', () => {
  const isOutdated = (change) => change === 'b.added';
  expect(mergeItems(list('a'), list('a b c'), list('a'), isOutdated)).toEqual(
    list('a c')
  );
});

test('each change has a name of its own', () => {
  expect(changesBetween(list('a b c'), list('b:Hold a d'))).toEqual([
    'order',
    'b.cue',
    'd.added',
    'c.removed',
  ]);
});

test.each([
  ['rewrites its cue', 'a:One', 'a:One', 'a:Two', true],
  ['takes its cue away again', 'a:One', 'a:One', 'a', false],
  ['removes what it added', 'a b', 'a b', 'a', false],
  ['does something else', 'a:One', 'a:One', 'a:One b', false],
  ['started from another list', 'a:One', 'a:One x', 'a:Two x', false],
])(
  'whether an edit that %s stands for the one before',
  (_, first, base, second, stands) => {
    const older = { base: list('a'), items: list(first) };
    expect(rewritesAll({ base: list(base), items: list(second) }, older)).toBe(
      stands
    );
  }
);

test('a step that is brought back is saved under a new id', () => {
  expect(withNewIds(list('a b:Hold'), list('a'), () => 'new')).toEqual(
    list('a new:Hold')
  );
});
