import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keepIdentity } from '../identity';

const flow = (id) => ({ id, title: id, items: [{ id: 'sit', cue: null }] });

test('the result always equals the new value', () => {
  const rows = fc.array(
    fc.record(
      {
        id: fc.constantFrom('a', 'b'),
        tags: fc.array(fc.nat(1)),
        cue: fc.option(fc.nat(1)),
      },
      { requiredKeys: [], noNullPrototype: true }
    )
  );
  fc.assert(
    fc.property(rows, rows, (before, after) => {
      expect(keepIdentity(before, after)).toStrictEqual(after);
    }),
    { seed: 1, numRuns: 500 }
  );
});

test('an equal value is the old one', () => {
  const before = [flow('a')];
  expect(keepIdentity(before, [flow('a')])).toBe(before);
});

test('a row that a new one has moved down is the old one', () => {
  const before = [flow('a')];
  expect(keepIdentity(before, [flow('new'), flow('a')])[1]).toBe(before[0]);
});

test('the unchanged parts of a changed row are the old ones', () => {
  const before = [flow('a')];
  const [renamed] = keepIdentity(before, [{ ...flow('a'), title: 'Showcase' }]);
  expect(renamed.items).toBe(before[0].items);
});
