import { expect, test } from 'vitest';
import {
  applyDraft,
  changedFlowFields,
  draftOf,
  pickFlowFields,
  titleOfCopy,
} from '../edits';
import { LIMITS } from '../../limits';

const SIT = { id: 'a', pose_id: 'sit', cue: null };
const HANG = { id: 'b', pose_id: 'hang', cue: 'Hold' };
const FLOW = {
  title: 'Week 3',
  type: 'training',
  description: '',
  cover_key: 'cover',
  music_url: null,
  items: [SIT, HANG],
};

const changed = (change) => changedFlowFields(FLOW, { ...FLOW, ...change });
const markAsCopy = (title) => `${title} (copy)`;

test.each([
  ['title', 'Week 4'],
  ['type', 'routine'],
  ['description', 'Slowly'],
  ['cover_key', null],
])('a new %s changes that field alone', (field, value) => {
  expect(changed({ [field]: value })).toEqual([field]);
});

test.each([
  ['a new order', [HANG, SIT]],
  ['a removed pose', [SIT]],
  ['a new cue', [{ ...SIT, cue: 'Breathe' }, HANG]],
  ['a new hold', [{ ...SIT, seconds: 20 }, HANG]],
])('%s changes the items', (_, items) => {
  expect(changed({ items })).toEqual(['items']);
});

test('the same items as the server writes them are no change', () => {
  const items = FLOW.items.map(({ id, pose_id, cue }, position) => ({
    position,
    cue,
    pose_id,
    id,
  }));
  expect(changed({ items })).toEqual([]);
});

test('a new song changes its name and length too', () => {
  expect(changed({ music_url: 'https://youtu.be/abcdefghijk' })).toEqual([
    'music_url',
    'music_title',
    'music_seconds',
  ]);
});

test('picking gives the named fields, empty ones too', () => {
  expect(pickFlowFields(FLOW, ['title', 'music_url'])).toEqual({
    title: 'Week 3',
    music_url: null,
  });
});

test('a copy of a short title keeps all of it', () => {
  expect(titleOfCopy('Week 3', markAsCopy)).toBe('Week 3 (copy)');
});

test('a copy of the longest title fits the limit, with no emoji cut in half', () => {
  const room = LIMITS.flowTitle - markAsCopy('').length;
  expect(titleOfCopy('🌙'.repeat(LIMITS.flowTitle), markAsCopy)).toBe(
    markAsCopy('🌙'.repeat(room))
  );
});

test('a title that is cut after a space gets no second one', () => {
  const word = 'a'.repeat(LIMITS.flowTitle - markAsCopy(' ').length);
  expect(titleOfCopy(`${word} solo`, markAsCopy)).toBe(markAsCopy(word));
});

const DRAFT = { ...FLOW, title: 'Week 4', changed: ['title'] };

test('a draft of the title keeps a pose that was added since', () => {
  const items = [SIT, HANG, { ...SIT, id: 'c' }];
  expect(applyDraft({ ...FLOW, items }, DRAFT)).toEqual({
    ...FLOW,
    title: 'Week 4',
    items,
  });
});

test('a draft of a cue keeps the poses that were added since', () => {
  const draft = draftOf(FLOW, {
    ...FLOW,
    items: [{ ...SIT, cue: 'Tall' }, HANG],
  });
  const added = { ...SIT, id: 'c' };
  expect(
    applyDraft({ ...FLOW, items: [SIT, HANG, added] }, draft).items
  ).toEqual([...draft.items, added]);
});

test("the items of a draft with no starting list replace the flow's", () => {
  const draft = { ...FLOW, items: [HANG], changed: ['items'] };
  expect(applyDraft(FLOW, draft).items).toEqual([HANG]);
});
