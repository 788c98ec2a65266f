import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@/rules/languages';
import { legalTextsOf, PLURAL_FORM, readJson, stringsOf } from './texts';

const english = stringsOf('en');
const englishLegal = legalTextsOf('en');

/** French and its relatives have one more form, for millions, which nothing here counts. */
function pluralFormsOf(language: string) {
  const rules = new Intl.PluralRules(language);
  const forms = Array.from({ length: 1001 }, (_, count) => rules.select(count));
  return [...new Set([...forms, 'other'])];
}

function keysWith(forms: string[]) {
  return new Set(
    [...english.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))
    )
  );
}

function placeholdersIn(text = '') {
  return [...(text.match(/\{\{.*?\}\}|[{}]/g) ?? [])].sort().join();
}

describe.each(LANGUAGES)('%s', (language) => {
  const strings = stringsOf(language);
  const legal = legalTextsOf(language);

  test('has every key, in each of its plural forms', () => {
    const needed = [...keysWith(pluralFormsOf(language))];
    expect(needed.filter((key) => !strings.get(key)?.trim())).toEqual([]);
  });

  test('has no key or plural form that is never used', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language
    ).resolvedOptions();
    const known = keysWith(pluralCategories);
    expect([...strings.keys()].filter((key) => !known.has(key))).toEqual([]);
  });

  test('keeps the placeholders', () => {
    const sources = new Map([...english, ...englishLegal]);
    const changed = [...strings, ...legal].filter(
      ([key, text]) =>
        placeholdersIn(text) !==
        placeholdersIn(sources.get(key.replace(PLURAL_FORM, '_other')))
    );
    expect(changed).toEqual([]);
  });

  test('has every part of the legal pages, and no other', () => {
    const written = [...legal.keys()].filter((key) => legal.get(key)?.trim());
    expect(written.sort()).toEqual([...englishLegal.keys()].sort());
  });

  test('describes every pose, and no other', () => {
    const poses: { slug: string; published?: boolean }[] =
      readJson('catalog/poses.json');
    const texts = readJson(`catalog/text/${language}.json`);
    const slugs = poses.map(({ slug }) => slug);
    const undescribed = poses.filter(
      ({ slug, published }) =>
        published !== false && !texts[slug]?.description?.trim()
    );
    expect(undescribed).toEqual([]);
    expect(Object.keys(texts).filter((slug) => !slugs.includes(slug))).toEqual(
      []
    );
  });
});
