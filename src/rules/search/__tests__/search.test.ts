import { describe, expect, test } from 'vitest';
import { createPoseSearch } from '..';
import { ids, pose } from '../../__tests__/fixtures';
import { atLevel, byName } from './support';

const catalog = [
  pose('Single Knee Hang', { difficulty: 'advanced' }),
  pose('Knee Hang', {
    alt_names: ['Hocks'],
    names: { de: 'Kniehang', fr: 'Jarrets' },
  }),
  pose("Bird's Nest"),
  pose('Hock Needle'),
  pose('One-Arm Split', { difficulty: 'intermediate' }),
  pose('Knee Drop', { published: false }),
];
const inEnglish = createPoseSearch(catalog, 'en');
const search = (query, options?) => byName(inEnglish(query, options));

describe('what is searched', () => {
  const inGerman = createPoseSearch(catalog, 'de');

  test.each(['', ' \n', '\u200b', '-', '’'])(
    'the blank query %j lists the published poses in catalog order, by their shown names',
    (query) => {
      expect(inGerman(query).map((match) => match.matchedName)).toEqual([
        'Kniehang',
        "Bird's Nest",
        'Hock Needle',
        'One-Arm Split',
        'Single Knee Hang',
      ]);
    }
  );

  test.each([
    ['knie', 'Kniehang'],
    ['knee', 'Knee Hang'],
    ['hocks', 'Hocks'],
  ])('in German, %s finds a pose by its name %s', (query, matchedName) => {
    expect(inGerman(query)[0]).toEqual({ pose: catalog[1], matchedName });
  });

  test('a name in another language is no exact match', () => {
    expect(byName(inGerman('jarrets'))).toEqual([]);
  });

  test('an unpublished pose is not found', () => {
    expect(inEnglish('drop')).toEqual([]);
  });

  test('a pose must match both the query and a chosen level', () => {
    expect(ids(search('knee', atLevel('beginner')))).toEqual(['Knee Hang']);
  });

  test("the user's own name is searched like any other", () => {
    const mine = createPoseSearch(catalog, 'en', {
      'Hock Needle': 'Zoë’s thing',
    });
    expect(mine('zoes')).toEqual([
      { pose: catalog[3], matchedName: 'Zoë’s thing' },
    ]);
  });

  test('a corrected name replaces the old one', () => {
    const corrected = createPoseSearch(
      [{ ...catalog[2], names: { en: 'Swallow' } }],
      'en'
    );
    expect(corrected('swallow')).toHaveLength(1);
    expect(corrected('nest')).toEqual([]);
  });
});

describe('how it may be typed', () => {
  test.each([
    'nest bird',
    'birdsnest',
    'birdsn',
    'bird & nest',
    'irds',
    '  BIRDS   NEST. ',
    '“bird’s nest”',
    'ｂｉｒｄ',
    'bi\u00adrd',
  ])("%j finds Bird's Nest", (query) => {
    expect(ids(search(query))).toEqual(["Bird's Nest"]);
  });

  test.each(["'", '‘', '’', 'ʼ', '`', '´', '′', '΄', ''])(
    'the apostrophe %j equals the plain one',
    (mark) => {
      expect(ids(search(`bird${mark}s nest`))).toEqual(["Bird's Nest"]);
    }
  );

  test.each([
    '-',
    '‐',
    '‑',
    '–',
    '—',
    '−',
    ' ',
    '\u00a0',
    '\u202f',
    '\u3000',
    '',
  ])('%j may stand for a hyphen or a space', (gap) => {
    expect(ids(search(`one${gap}arm${gap}split`))).toEqual(['One-Arm Split']);
  });

  test('words run together only from the start of a word', () => {
    expect(ids(search('kneehang'))).toEqual(['Knee Hang', 'Single Knee Hang']);
    expect(ids(search('knee'))).not.toContain('Hock Needle');
  });

  test('all the words must be in the same name', () => {
    expect(search('knee hocks')).toEqual([]);
  });

  test.each([
    '(',
    '*',
    '\\',
    '%',
    '_',
    '.',
    '.*',
    '[a-z]',
    'kn.e',
    'kn?e',
    'k*e',
    'k%e',
    '^knee',
    'knee|nest',
  ])('%s is not a pattern', (query) => {
    expect(search(query)).toEqual([]);
  });

  test('a finished word that adds nothing is not the start of another', () => {
    const gazelles = createPoseSearch(
      [pose('Gazelle'), pose('Gazelle Allegra')],
      'en'
    );
    expect(ids(gazelles('gazelle a'))[0]).toBe('Gazelle Allegra');
    expect(ids(gazelles('a gazelle'))).toEqual(['Gazelle', 'Gazelle Allegra']);
  });
});

describe('singular and plural', () => {
  describe.each([
    ['en', 'Mermaid', 'Mermaids'],
    ['en', 'Lady', 'Ladies'],
    ['en', 'Arch', 'Arches'],
    ['en', 'Foot', 'Feet'],
    ['de', 'Kniehang', 'Kniehänge'],
    ['es', 'Ángel', 'Ángeles'],
    ['fr', 'Cheval', 'Chevaux'],
    ['it', 'Spaccata', 'Spaccate'],
    ['pt', 'Leão', 'Leões'],
    ['el', 'Γοργόνα', 'Γοργόνες'],
    ['ru', 'Русалка', 'Русалки'],
  ])('in %s, %s and %s', (language, singular, plural) => {
    test.each([
      [plural, singular],
      [singular, plural],
    ])('%s finds %s', (query, name) => {
      const found = createPoseSearch([pose(name)], language)(query);
      expect(ids(byName(found))).toEqual([name]);
    });
  });

  test('an unfinished word that ends in s is not taken for a plural', () => {
    const found = createPoseSearch(
      [pose('Pretzel'), pose('Press')],
      'en'
    )('pres');
    expect(ids(found)).toEqual(['Press']);
  });
});

describe('ranking', () => {
  test('whole name, start of name, start of word, inside a word; shown names first in each', () => {
    const worstFirst = [
      pose('D', { alt_names: ['Polestar'] }),
      pose('Lodestar'),
      pose('C', { alt_names: ['Back Star'] }),
      pose('Side Star'),
      pose('B', { alt_names: ['Starfish'] }),
      pose('Star on the Bar'),
      pose('A', { alt_names: ['Star'] }),
      pose('Star'),
    ];
    const found = createPoseSearch(worstFirst, 'en')('star');
    expect(found.map((match) => match.pose)).toEqual(worstFirst.toReversed());
  });

  test('a name whose every word was typed beats one that starts so', () => {
    const found = createPoseSearch(
      [pose('Hang Knee Up'), pose('Knee Hang')],
      'en'
    );
    expect(ids(found('hang knee'))).toEqual(['Knee Hang', 'Hang Knee Up']);
  });

  test('of two names with the same words, the one in the typed order wins', () => {
    const found = createPoseSearch(
      [pose('Straddle Back'), pose('Back Straddle')],
      'en'
    );
    expect(ids(found('back straddle'))[0]).toBe('Back Straddle');
  });

  test('of equal fits the shorter name wins, whatever its level', () => {
    const found = createPoseSearch(
      [
        pose('Back Balance with Hands'),
        pose('Back Balance', { difficulty: 'advanced' }),
      ],
      'en'
    );
    expect(ids(found('back bal'))[0]).toBe('Back Balance');
  });

  test('ties go by level and then teaching order', () => {
    const tied = [
      pose('A Star', { difficulty: 'advanced', sort_order: 1 }),
      pose('B Star', { sort_order: 3 }),
      pose('C Star', { sort_order: 2 }),
    ];
    expect(ids(createPoseSearch(tied, 'en')('star'))).toEqual([
      'C Star',
      'B Star',
      'A Star',
    ]);
  });

  test('a word starts after an elision', () => {
    const french = [pose('Mésange'), pose("Saut de l'ange")];
    expect(ids(createPoseSearch(french, 'fr')('ange'))).toEqual([
      "Saut de l'ange",
      'Mésange',
    ]);
  });
});
