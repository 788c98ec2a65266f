import { expect, test } from 'vitest';
import { BADGE_SIZE, holdsOf, placeMarkers } from '../contacts';
import { realCatalog } from './fixtures';

const STAGE = { width: 400, height: 300, aspect: 0.8, mirrored: false };
const touching = (...parts) =>
  parts.map((part) => ({ part, x: 0.25, y: 0.25 }));

test('two of a limb are one hold', () => {
  expect(holdsOf(touching('hand', 'knee', 'hand'))).toEqual([
    { part: 'hand', both: true },
    { part: 'knee', both: false },
  ]);
});

test('a back that touches twice is not both backs', () => {
  expect(holdsOf(touching('back', 'back'))).toEqual([
    { part: 'back', both: false },
  ]);
});

test('a marker has the number of its hold', () => {
  const markers = placeMarkers(touching('hand', 'knee', 'hand'), STAGE);
  expect(markers.map(({ number }) => number)).toEqual([1, 2, 1]);
});

test.each([
  ['tall', {}, { x: 140, y: 75 }],
  ['wide', { aspect: 2 }, { x: 100, y: 100 }],
  ['mirrored', { mirrored: true }, { x: 260, y: 75 }],
])('a marker lies on its contact in a %s picture', (_, picture, dot) => {
  expect(
    placeMarkers(touching('hand'), { ...STAGE, ...picture })
  ).toMatchObject([{ dot }]);
});

test('on the smallest phone, no number in the catalog covers a contact or another number', () => {
  const crowded = realCatalog().catalog.filter(({ contacts }) => {
    const markers = placeMarkers(contacts, {
      ...STAGE,
      width: 320,
      height: 250,
    });
    const points = markers.flatMap(({ dot, badge }) => [dot, badge]);
    const near = (badge) =>
      points.filter(
        ({ x, y }) => Math.hypot(x - badge.x, y - badge.y) < BADGE_SIZE
      );
    return markers.some(({ badge }) => near(badge).length > 1);
  });
  expect(crowded.map(({ slug }) => slug)).toEqual([]);
});
