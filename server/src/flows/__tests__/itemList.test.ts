import fc from 'fast-check';
import { expect, it } from 'vitest';
import { textStep } from '../../../test/flows';
import { mergeInto, recordEdit, REMOVALS_REMEMBERED } from '../itemList';

const SEEDED = { seed: 14, numRuns: 300 };
const START = ['a', 'b', 'c', 'd'].map(textStep);
const NEW_LIST = { items: START, item_stamps: {}, removed_item_ids: [] };

const stampOf = (second) => new Date(second * 1000).toISOString();
const apply = (list, edit) => recordEdit(list, edit, mergeInto(list, edit));
const byId = ({ items }) =>
  Object.fromEntries(items.map((item) => [item.id, item]));

// Each phone removes, reorders, adds and writes cues, all from the same list.
const editBy = (phone) =>
  fc
    .tuple(
      fc.shuffledSubarray([...START, textStep('new')], { minLength: 3 }),
      fc.subarray(START)
    )
    .map(([kept, cued]) => ({
      base: START,
      edited: kept.map((item) =>
        cued.includes(item) ? { ...item, cue: `Phone ${phone}` } : item
      ),
      stamp: stampOf(phone),
    }));

const arrivals = fc
  .tuple(...[1, 2, 3, 4].map(editBy))
  .chain((edits) => fc.shuffledSubarray(edits, { minLength: 2 }));

it('ends on the same items in whatever order the edits arrive', () => {
  fc.assert(
    fc.property(arrivals, (edits) => {
      const asMade = edits.toSorted((a, b) => a.stamp.localeCompare(b.stamp));
      expect(byId(edits.reduce(apply, NEW_LIST))).toEqual(
        byId(asMade.reduce(apply, NEW_LIST))
      );
    }),
    SEEDED
  );
});

it('changes no item and no position when any edit is repeated', () => {
  fc.assert(
    fc.property(arrivals, (edits) => {
      const list = edits.reduce(apply, NEW_LIST);
      for (const edit of edits)
        expect(apply(list, edit).items).toEqual(list.items);
    }),
    SEEDED
  );
});

it('keeps no stamp for an item that is gone', () => {
  const cued = START.map((item) => ({ ...item, cue: 'Slowly' }));
  const edits = [
    { base: START, edited: cued, stamp: stampOf(1) },
    { base: cued, edited: [], stamp: stampOf(2) },
  ];
  expect(edits.reduce(apply, NEW_LIST).item_stamps).toEqual({});
});

it('forgets the oldest removal when it has too many', () => {
  const earlier = Array.from(
    { length: REMOVALS_REMEMBERED },
    (_, index) => `item ${index}`
  );
  const list = apply(
    { ...NEW_LIST, removed_item_ids: earlier },
    { base: START, edited: START.slice(1), stamp: stampOf(1) }
  );
  expect(list.removed_item_ids).toEqual([...earlier.slice(1), START[0].id]);
});
