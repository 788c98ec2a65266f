import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_ITEM } from '../../schemas/flowItem';
import { mergeItems } from '../merge';

const item = (id) => ({ ...BLANK_ITEM, id, pose_id: 'sit' });
const BASE = ['a', 'b', 'c', 'd', 'e'].map(item);
const idsOf = (items) => items.map(({ id }) => id);

/** Any mix of removals, additions, cues and a new order. Each author's own bear their name. */
function anyVersion(author) {
  const additions = [1, 2, 3].map((number) => item(author + number));
  return fc
    .tuple(
      fc.oneof(
        fc.subarray([additions[0], ...BASE, ...additions.slice(1)]),
        fc.shuffledSubarray([...BASE, ...additions])
      ),
      fc.subarray(idsOf(BASE))
    )
    .map(([items, cued]) =>
      items.map((each) =>
        cued.includes(each.id) ? { ...each, cue: author } : each
      )
    );
}

function always(check) {
  fc.assert(
    fc.property(anyVersion('mine'), anyVersion('theirs'), (edited, current) => {
      check({ edited, current, merged: mergeItems(BASE, edited, current) });
    }),
    { seed: 1, numRuns: 500 }
  );
}

test('an edit of a list that nobody else changed gives the edited list', () => {
  always(({ edited }) =>
    expect(mergeItems(BASE, edited, BASE)).toEqual(edited)
  );
});

test('an edit that changes nothing leaves the list alone', () => {
  always(({ current }) =>
    expect(mergeItems(BASE, BASE, current)).toEqual(current)
  );
});

test('each item is there once, unless someone removed it', () => {
  always(({ edited, current, merged }) => {
    const [mine, theirs] = [idsOf(edited), idsOf(current)];
    const kept = [...new Set([...mine, ...theirs])].filter(
      (id) =>
        !idsOf(BASE).includes(id) || (mine.includes(id) && theirs.includes(id))
    );
    expect(new Set(idsOf(merged))).toEqual(new Set(kept));
    expect(merged).toHaveLength(kept.length);
  });
});

test('a cue stays unless the edit rewrote it', () => {
  always(({ edited, current, merged }) => {
    const cueIn = (items, id) => items.find((each) => each.id === id)?.cue;
    expect(merged.map(({ cue }) => cue)).toEqual(
      merged.map(({ id }) => cueIn(edited, id) ?? cueIn(current, id) ?? null)
    );
  });
});

test('merging an edit a second time changes nothing', () => {
  always(({ edited, merged }) =>
    expect(mergeItems(BASE, edited, merged)).toEqual(merged)
  );
});
