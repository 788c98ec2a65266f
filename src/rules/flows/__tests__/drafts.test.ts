import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SEEDED } from '../../__tests__/fixtures';
import { LIMITS } from '../../limits';
import { BLANK_ITEM } from '../../schemas/flowItem';
import { checkEdit, editedContent, redraft } from '../drafts';
import { BLANK_FLOW } from '../edits';
import { UNREAD_TIME } from '../times';

function step(number) {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  return { ...BLANK_ITEM, id, label: `Step ${number}` };
}

const [A, B, C, D] = [1, 2, 3, 4].map(step);
const FLOW = { ...BLANK_FLOW, title: 'Week 3', items: [A, B] };

describe('a draft', () => {
  test('is gone once its change is taken back', () => {
    const draft = redraft(FLOW, undefined, { title: 'Week 4' });

    expect(redraft(FLOW, draft, { title: 'Week 3' })).toBeUndefined();
  });

  test('keeps its steps and their starting list while other fields change', () => {
    const draft = redraft(FLOW, undefined, { items: [A, B, C] });
    const today = { ...FLOW, items: [D, A, B] };

    expect(redraft(today, draft, { title: 'Week 4' })).toMatchObject({
      items: [A, B, C],
      base_items: [A, B],
    });
  });

  test("does not take another phone's title for its own change", () => {
    const draft = redraft(FLOW, undefined, { type: 'routine' });
    const today = { ...FLOW, title: 'Theirs' };

    expect(redraft(today, draft, { description: 'Slow' }).changed).toEqual([
      'type',
      'description',
    ]);
  });

  test('of a deleted flow opens whole', () => {
    const draft = redraft(FLOW, undefined, { title: 'Week 4' });

    expect(editedContent(undefined, draft).items).toEqual([A, B]);
  });

  test('keeps its changes when its flow was away for a while, as a refused one is', () => {
    const flow = { ...FLOW, description: 'Slow' };
    const items = [{ ...A, cue: 'Hold' }];
    const begun = redraft(flow, undefined, { description: '' });
    const draft = redraft(undefined, begun, { items });

    expect(editedContent(flow, draft)).toEqual({ ...FLOW, items });
  });

  test('holds every step that was added here or elsewhere and not removed', () => {
    const turns = fc.array(
      fc.record({
        here: fc.boolean(),
        does: fc.constantFrom('add', 'remove', 'reverse', 'rename'),
        at: fc.nat(5),
      })
    );
    const holdsThem = fc.property(turns, (all) => {
      let saved = FLOW;
      let draft;
      const expected = new Set([A.id, B.id]);

      for (const [turn, { here, does, at }] of all.entries()) {
        const { items } = here ? editedContent(saved, draft) : saved;
        const added = step(100 + turn);
        const change = {
          add: { items: items.toSpliced(at, 0, added) },
          remove: { items: items.toSpliced(at, 1) },
          reverse: { items: items.toReversed() },
          rename: { title: `Title ${turn}` },
        }[does];
        if (does === 'add') expected.add(added.id);
        if (does === 'remove') expected.delete(items[at]?.id);
        if (here) draft = redraft(saved, draft, change);
        else saved = { ...saved, ...change };
      }

      const ids = editedContent(saved, draft).items.map(({ id }) => id);
      expect([new Set(ids), ids.length]).toEqual([expected, expected.size]);
    });
    fc.assert(holdsThem, SEEDED);
  });
});

describe('checking an edit', () => {
  const check = (change, saved = FLOW) =>
    checkEdit(saved, { ...saved, ...change });

  test('cleans what was typed', () => {
    const typed = { title: ' Week\n4 ', items: [{ ...A, cue: ' ' }] };

    expect(check(typed).content).toEqual({
      ...FLOW,
      title: 'Week 4',
      items: [A],
    });
  });

  test('passes over a stored value that would be refused today', () => {
    const saved = { ...FLOW, music_url: 'https://example.com/song' };

    expect(check({ title: 'Week 4' }, saved).content).toEqual({
      ...saved,
      title: 'Week 4',
    });
  });

  test('asks a new flow for its title, though that never changed', () => {
    expect(checkEdit(undefined, BLANK_FLOW).problem).toEqual({
      field: 'title',
      code: 'title_required',
    });
  });

  test('names the field at fault', () => {
    expect(check({ music_url: 'example.com' }).problem).toEqual({
      field: 'music_url',
      code: 'invalid_music_link',
    });
  });

  test.each([
    ['label_required', { label: ' ' }],
    ['label_too_long', { label: 'a'.repeat(LIMITS.stepLabel + 1) }],
    ['cue_too_long', { cue: 'a'.repeat(LIMITS.cue + 1) }],
    ['invalid_hold', { seconds: UNREAD_TIME }],
  ])('names the step at fault for %s', (code, fault) => {
    expect(check({ items: [A, { ...B, ...fault }] }).problem).toEqual({
      field: 'items',
      itemId: B.id,
      code,
    });
  });

  test('refuses more steps than a flow holds', () => {
    const length = LIMITS.flowItems + 1;
    const items = Array.from({ length }, (_, number) => step(number));

    expect(check({ items }).problem.code).toBe('too_many_items');
  });
});
