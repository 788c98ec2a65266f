import { describe, expect, test } from 'vitest';
import { createPoseSearch } from '..';
import { ids, pose } from '../../__tests__/fixtures';
import { atLevel } from './support';

/** As staff may add them: no tags, and few translations. */
const catalog = [
  pose('Knee Hang', { alt_names: ['Hocks'] }),
  pose('No-Hands Gazelle', { difficulty: 'advanced' }),
  pose('Gazelle', { names: { ru: 'Газель' } }),
  pose('Gazelle with Hands'),
  pose('Straddle Sit', { names: { de: 'Grätsche', fr: '' } }),
  pose("Bird's Nest"),
  pose('Man in the Moon'),
  pose('One-Arm Split'),
  pose('Seated Arabesque'),
  pose('Gazelle Split', { difficulty: 'advanced' }),
  pose('Mermaid', { published: false }),
];
const search = createPoseSearch(catalog, 'en');

test('there are none while a name matches', () => {
  expect(search('gazelle split')).toEqual([
    { pose: catalog[9], matchedName: 'Gazelle Split' },
  ]);
});

test('they appear when the filters hide every name that matches', () => {
  expect(search('gazelle split', atLevel('beginner'))).toMatchObject([
    { matchedName: 'Gazelle with Hands', close: true },
    { matchedName: 'Gazelle', close: true },
  ]);
});

test('an unpublished pose is not one', () => {
  expect(search('mermiad')).toEqual([]);
});

test.each([
  ['GAZZELE', 'Gazelle'],
  ['fazelle', 'Gazelle'],
  ['stradle', 'Straddle Sit'],
  ['arm spilt', 'One-Arm Split'],
  ['hoks', 'Hocks'],
  ['man in teh moon', 'Man in the Moon'],
  ['hnag kene', 'Knee Hang'],
  ['birdnest', "Bird's Nest"],
  ['onearm splitt', 'One-Arm Split'],
  ['arabs', 'Seated Arabesque'],
  ['knee*', 'Knee Hang'],
  ['gratsche', 'Grätsche'],
])('%s comes closest to the name %s', (query, matchedName) => {
  expect(search(query)[0]).toMatchObject({ matchedName, close: true });
});

test('a short word with another first letter is another word', () => {
  expect(search('test')).toEqual([]);
});

test("a typo in the user's own name is forgiven too", () => {
  const mine = createPoseSearch(catalog, 'en', { Gazelle: 'Bambi' });
  expect(mine('bamby')).toEqual([
    { pose: catalog[2], matchedName: 'Bambi', close: true },
  ]);
});

test('a version with hands comes before one without', () => {
  expect(ids(search('wobbly gazelle'))).toEqual([
    'Gazelle with Hands',
    'Gazelle',
    'No-Hands Gazelle',
  ]);
});

describe('what is typed about hands', () => {
  const moons = createPoseSearch(
    [
      pose('Moon', { names: { fr: 'Lune' } }),
      pose('No-Hands Moon', { names: { fr: 'Lune sans les mains' } }),
      pose('Plank'),
      pose('Stag', { alt_names: ['No-Hands Plank'] }),
      pose('Ankle Hang'),
      pose('Ankle Hang with Hands'),
    ],
    'en'
  );

  test.each([
    ['moon hands on', ['Moon']],
    ['moon with hands', ['Moon']],
    ['lune avec les mains', []],
    ['plank hands on', ['Plank']],
    ['ankle hang no hands', ['Ankle Hang']],
    ['ankle hang w/o hands', ['Ankle Hang']],
    ['moon w/ hands', ['Moon']],
  ])('never finds its opposite: %s', (query, expected) => {
    expect(ids(moons(query))).toEqual(expected);
  });
});

describe('the words of a shape', () => {
  const shapes = createPoseSearch(
    [
      pose('Bat', { tags: ['under', 'inverted'] }),
      pose('Swan', { tags: ['on-bar', 'inverted'] }),
      pose('Zipper', { tags: ['under'], kind: 'mount' }),
    ],
    'en'
  );

  test('narrow each other down', () => {
    expect(ids(shapes('upside down under the hoop'))).toEqual(['Bat']);
  });

  test('keep their list while the last one is unfinished', () => {
    expect(ids(shapes('upside dow'))).toEqual(['Bat', 'Swan']);
  });

  test('include the kinds of move', () => {
    expect(ids(shapes('mounts'))).toEqual(['Zipper']);
  });

  test('fall back on names where no pose has the tag', () => {
    expect(ids(search('sitting'))).toEqual([
      'Straddle Sit',
      'Seated Arabesque',
    ]);
  });
});

describe('notes', () => {
  const notes = {
    'Knee Hang':
      'Went well today. Zoë’s tip: squeeze the heels down, then let go slowly.',
    "Bird's Nest": 'Comes after the gazelle',
  };

  test('find a pose when nothing else does, and show where', () => {
    expect(search('zoes heel', { notes })).toEqual([
      {
        pose: catalog[0],
        matchedName: 'Knee Hang',
        note: '…today. Zoë’s tip: squeeze the heels down, then…',
        close: true,
      },
    ]);
  });

  test('must hold every word', () => {
    expect(search('squeeze harder', { notes })).toEqual([]);
  });

  test.each(['gazelle', 'the gazelle'])(
    'give way to the names that "%s" finds',
    (query) => {
      expect(ids(search(query, { notes }))).toEqual(ids(search(query)));
    }
  );
});
