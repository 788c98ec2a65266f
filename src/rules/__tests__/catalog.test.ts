import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  inCatalogOrder,
  isNewPose,
  leadsTo,
  learnFirst,
  otherNames,
  poseDescription,
  poseName,
} from '../catalog';
import { poseSchema } from '../schemas/pose';
import { day, pose, SEEDED } from './fixtures';

const kneeHang = pose('Knee Hang', {
  names: { de: 'Kniehang', fr: '' },
  alt_names: ['Hocks', 'Knee Hang'],
  description: { en: 'Hang by the knees.', de: 'An den Knien hängen.' },
});

test('a name and a description follow the language', () => {
  expect(poseName(kneeHang, 'de')).toBe('Kniehang');
  expect(poseDescription(kneeHang, 'de')).toBe('An den Knien hängen.');
});

test.each(['el', 'fr'])(
  'a missing or empty translation (%s) falls back to English',
  (language) => {
    expect(poseName(kneeHang, language)).toBe('Knee Hang');
    expect(poseDescription(kneeHang, language)).toBe('Hang by the knees.');
  }
);

test('other names start with the English one and leave out the shown one', () => {
  expect(otherNames(kneeHang, 'de')).toEqual(['Knee Hang', 'Hocks']);
  expect(otherNames(kneeHang, 'en')).toEqual(['Hocks']);
});

test('published poses go by level, teaching order and slug, however they arrive', () => {
  const ordered = [
    pose('e', { sort_order: 2 }),
    pose('c', { sort_order: 10 }),
    pose('d', { sort_order: 10 }),
    pose('b', { sort_order: 1, difficulty: 'intermediate' }),
    pose('a', { sort_order: 0, difficulty: 'advanced' }),
  ];
  const all = [...ordered, pose('hidden', { published: false })];
  fc.assert(
    fc.property(
      fc.shuffledSubarray(all, { minLength: all.length }),
      (shuffled) => {
        expect(inCatalogOrder(Object.freeze(shuffled))).toEqual(ordered);
      }
    ),
    SEEDED
  );
});

test('a pose is new for 30 days', () => {
  const added = pose('Star', { added_at: day(1) });
  expect(isNewPose(added, Date.parse(day(31)) - 1)).toBe(true);
  expect(isNewPose(added, Date.parse(day(31)))).toBe(false);
});

const LINKED = {
  sit: pose('sit'),
  harder: pose('harder', { difficulty: 'advanced' }),
  withdrawn: pose('withdrawn', { published: false }),
};
const LINKS = ['harder', 'withdrawn', 'draft', 'sit'];

test('a pose leads to those of its links that are published', () => {
  expect(leadsTo(pose('star', { leads_to: LINKS }), LINKED)).toEqual([
    LINKED.harder,
    LINKED.sit,
  ]);
});

test('what to learn first is published, and never harder', () => {
  expect(learnFirst(pose('star', { learn_first: LINKS }), LINKED)).toEqual([
    LINKED.sit,
  ]);
});

test('a kind, tag or part from a newer server is passed over', () => {
  const hand = { part: 'hand', x: 0, y: 1 };
  const newer = pose('star', {
    kind: 'drop',
    tags: ['duo', 'split'],
    contacts: [{ part: 'teeth', x: 0, y: 0 }, hand],
  });
  expect(poseSchema.parse(newer)).toEqual({
    ...newer,
    kind: 'pose',
    tags: ['split'],
    contacts: [hand],
  });
});
