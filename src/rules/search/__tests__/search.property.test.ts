import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { otherNames, poseName } from '../../catalog';
import { DIFFICULTIES } from '../../schemas/pose';
import { createPoseSearch } from '..';
import { highlightMatch } from '../highlight';
import {
  anyText,
  ids,
  pose,
  realCatalog,
  SEEDED,
} from '../../__tests__/fixtures';
import { atLevel, byName } from './support';

const { catalog, languages } = realCatalog();

const FEW_RUNS = { ...SEEDED, numRuns: 60 };

const RETYPINGS = [
  (name) => name.toUpperCase(),
  (name) => name.normalize('NFD').replace(/\p{M}/gu, '').replace(/ł/gi, 'l'),
  (name) => name.normalize('NFD'),
  (name) => name.replace(/['’ʼ]/g, '’').replaceAll('-', '–'),
  (name) => name.replace(/[ '’ʼ-]/g, ''),
];

function namesIn(language) {
  return catalog.flatMap((each) =>
    [poseName(each, language), ...otherNames(each, language)].map((name) => ({
      id: each.id,
      name,
    }))
  );
}

describe.each(languages)('the catalog in %s', (language) => {
  const search = createPoseSearch(catalog, language);
  const names = namesIn(language);
  const anyName = fc.constantFrom(...names);

  test('every name finds its pose in upper case, without accents, decomposed and run together', () => {
    const missed = names.flatMap(({ id, name }) =>
      RETYPINGS.map((retype) => retype(name)).filter(
        (query) => !ids(byName(search(query))).includes(id)
      )
    );
    expect(missed).toEqual([]);
  });

  test('a name retyped in any mix of those ways finds its pose at every keystroke', () => {
    fc.assert(
      fc.property(
        anyName,
        fc.shuffledSubarray(RETYPINGS),
        fc.nat(40),
        ({ id, name }, ways, length) => {
          const query = ways.reduce((text, retype) => retype(text), name);
          expect(ids(byName(search(query.slice(0, length))))).toContain(id);
        }
      ),
      SEEDED
    );
  });

  test('a shown name with its words in reverse is among the first three', () => {
    const missed = catalog.filter((each) => {
      const query = poseName(each, language).split(' ').reverse().join(' ');
      return !ids(search(query)).slice(0, 3).includes(each.id);
    });
    expect(missed.map(({ id }) => id)).toEqual([]);
  });

  test('a shown name with "lyra" before it is among the first three', () => {
    const missed = catalog.filter((each) => {
      const query = `lyra ${poseName(each, language)}`;
      return !ids(search(query)).slice(0, 3).includes(each.id);
    });
    expect(missed.map(({ id }) => id)).toEqual([]);
  });

  test('a name with a wrong letter in a long word still finds its pose', () => {
    const LONG_WORD = /(?<=\p{L}{3})\p{L}(?=\p{L}{3})/u;
    fc.assert(
      fc.property(anyName, ({ id, name }) => {
        expect(ids(search(name.replace(LONG_WORD, 'q')))).toContain(id);
      }),
      FEW_RUNS
    );
  });

  test('a list keeps to the filter, has each pose once, and never mixes in near misses', () => {
    fc.assert(
      fc.property(
        anyName,
        anyName,
        fc.nat(8),
        fc.constantFrom(...DIFFICULTIES),
        (first, second, length, level) => {
          const found = search(
            `${first.name} ${second.name.slice(0, length)}`,
            atLevel(level)
          );
          expect(found.filter(({ pose }) => pose.difficulty !== level)).toEqual(
            []
          );
          expect(new Set(ids(found)).size).toBe(found.length);
          expect([0, found.length]).toContain(byName(found).length);
        }
      ),
      FEW_RUNS
    );
  });

  test('a name typed in full has every letter highlighted', () => {
    const incomplete = names.filter(({ name }) =>
      highlightMatch(name, name.toUpperCase(), language).some(
        (part) => !part.matched && /(?!ʼ)\p{L}/u.test(part.text)
      )
    );
    expect(incomplete).toEqual([]);
  });
});

test('"knee" with the Beginner chip lists just the Beginner poses with "knee" in a name', () => {
  const expected = catalog
    .filter((each) => each.difficulty === 'beginner')
    .filter((each) =>
      [each.names.en, ...each.alt_names].some((name) => /knee/i.test(name))
    );
  const found = createPoseSearch(catalog, 'en')('knee', atLevel('beginner'));
  expect(found).not.toHaveLength(0);
  expect(new Set(ids(found))).toEqual(new Set(expected.map((each) => each.id)));
});

test('a name matches just when it starts with the letters typed, or each typed word is in a word of it or runs on from the start of one', () => {
  const word = fc.string({
    unit: fc.constantFrom('b', 'c', 'd'),
    minLength: 1,
    maxLength: 4,
  });
  const words = (maxLength) => fc.array(word, { minLength: 1, maxLength });
  const holds = (name, typed) =>
    name.some(
      (each, at) =>
        each.includes(typed) || name.slice(at).join('').startsWith(typed)
    );

  fc.assert(
    fc.property(fc.array(words(4)), words(2), (names, query) => {
      const search = createPoseSearch(
        names.map((name) => pose(name.join(' '))),
        'en'
      );
      const expected = names.filter(
        (name) =>
          name.join('').startsWith(query.join('')) ||
          query.every((typed) => holds(name, typed))
      );
      expect(new Set(ids(byName(search(query.join(' ')))))).toEqual(
        new Set(expected.map((name) => name.join(' ')))
      );
    }),
    SEEDED
  );
});

test('whatever staff put in a name, it is found by itself', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const name = `Star ${text}`;
      expect(createPoseSearch([pose(name)], 'en')(name)).toHaveLength(1);
    }),
    SEEDED
  );
});

test('any query gets an answer, whatever the user wrote on a pose', () => {
  fc.assert(
    fc.property(anyText, anyText, (query, own) => {
      const search = createPoseSearch([pose('Star')], 'el', { Star: own });
      expect([[], ['Star']]).toContainEqual(
        ids(search(query, { notes: { Star: own } }))
      );
    }),
    SEEDED
  );
});
