import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import storedFacts from '../../../../catalog/facts.json';
import { MEDIA_FOLDER } from '../../paths';
import { THUMBNAIL } from '../../renderer/sizes';
import { SITES } from '../../solver/sites';
import { deriveFacts } from '../facts';
import type { Marker } from '../markers';
import { partOf } from '../parts';

/** Skin and the gold bar are far redder than this, and the backdrop far less. */
const BACKDROP_RED = 80;

const facts = deriveFacts();

async function redUnder({ x, y }: Marker, slug: string): Promise<number> {
  const left = Math.round(x * THUMBNAIL.width);
  const top = Math.round(y * THUMBNAIL.height);
  const [red] = await sharp(path.join(MEDIA_FOLDER, slug, 'thumb.webp'))
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red;
}

test('facts.json is what `npm run gen:poses` would write', () => {
  expect(storedFacts).toEqual(facts);
});

test('no entry is held by more than two of one part', () => {
  const crowded = Object.entries(facts).filter(([, { contacts }]) =>
    contacts.some(
      ({ part }) => contacts.filter((each) => each.part === part).length > 2
    )
  );
  expect(crowded).toEqual([]);
});

test('every site belongs to a part', () => {
  const sites = [...SITES.keys()].map((siteName) => ({ siteName }));
  expect(() => sites.map(partOf)).not.toThrow();
});

test.each([
  ['straight-arm-hang', ['under', 'hands-only']],
  ['basic-sit', ['on-bar', 'seated', 'hips']],
  ['knee-hang', ['under', 'inverted', 'no-hands', 'knees', 'spotter']],
  ['splits-away', ['inside', 'split', 'hands-only']],
  ['standing-on-the-top-bar', ['on-top', 'standing', 'feet', 'two-straps']],
])('%s is tagged %j', (slug, tags) => {
  expect(facts[slug].tags).toEqual(tags);
});

test.each([
  ['an inversion on the grip alone', 'inverted-tuck'],
  ['an inversion with one hand on', 'gazelle'],
  ['a head-first dismount', 'forward-roll-out'],
])('%s needs a spotter', (_risk, slug) => {
  expect(facts[slug].tags).toContain('spotter');
});

test('markers leave out what only touches, and put the hands last', () => {
  expect(facts.gazelle.contacts.map(({ part }) => part)).toEqual([
    'pelvis',
    'hand',
  ]);
});

test.each(['gazelle', 'high-layout', 'top-bar-sit'])(
  'the hand markers of %s are on its picture’s hands',
  async (slug) => {
    const hands = facts[slug].contacts.filter(({ part }) => part === 'hand');
    const reds = await Promise.all(hands.map((hand) => redUnder(hand, slug)));
    expect(reds).not.toEqual([]);
    expect(Math.min(...reds)).toBeGreaterThan(BACKDROP_RED);
  }
);
