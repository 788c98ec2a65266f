import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { otherNames, poseName } from '../../catalog';
import { DIFFICULTIES } from '../../schemas/pose';
import { createPoseSearch } from '..';
import { highlightMatch } from '../highlight';
import { suggestQuery } from '../suggestion';
import {
  anyText,
  ids,
  pose,
  realCatalog,
  SEEDED,
} from '../../__tests__/fixtures';

const { catalog, languages } = realCatalog();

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
        (query) => !ids(search(query)).includes(id)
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
          expect(ids(search(query.slice(0, length)))).toContain(id);
        }
      ),
      SEEDED
    );
  });

  test('a suggestion for a mistyped name finds something at the chosen levels', () => {
    fc.assert(
      fc.property(
        anyName,
        fc.nat(12),
        fc.subarray([...DIFFICULTIES], { minLength: 1 }),
        ({ name }, at, levels) => {
          const shown = catalog.filter((each) =>
            levels.includes(each.difficulty)
          );
          const suggestion = suggestQuery(
            shown,
            language,
            `${name.slice(0, at)}q${name.slice(at + 1)}`
          );
          fc.pre(suggestion !== null);
          expect(search(suggestion, levels)).not.toHaveLength(0);
        }
      ),
      { ...SEEDED, numRuns: 50 }
    );
  });

  test('a name typed in full has every letter highlighted', () => {
    const incomplete = names.filter(({ name }) =>
      highlightMatch(name, name.toUpperCase()).some(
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
  const found = createPoseSearch(catalog, 'en')('knee', ['beginner']);
  expect(found).not.toHaveLength(0);
  expect(new Set(ids(found))).toEqual(new Set(expected.map((each) => each.id)));
});

test('a name matches just when each typed word is in a word of it, or runs on from the start of one', () => {
  const word = fc.string({
    unit: fc.constantFrom('a', 'b', 'c'),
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
      const expected = names.filter((name) =>
        query.every((typed) => holds(name, typed))
      );
      expect(new Set(ids(search(query.join(' '))))).toEqual(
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
