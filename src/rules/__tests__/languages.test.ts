import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  firstSupportedLanguage,
  LANGUAGE_NAMES,
  LANGUAGES,
} from '../languages';
import { anyText, SEEDED } from './fixtures';

test.each([
  [['pt-BR'], 'pt'],
  [[' DE_at '], 'de'],
  [['ja-JP', 'uk-UA', 'ru'], 'uk'],
  [['fry'], 'en'],
  [[], 'en'],
])('the tags %j choose %s', (tags, language) => {
  expect(firstSupportedLanguage(tags)).toBe(language);
});

test('any tags choose a language that the app speaks', () => {
  fc.assert(
    fc.property(fc.array(anyText), (tags) => {
      expect(LANGUAGES).toContain(firstSupportedLanguage(tags));
    }),
    SEEDED
  );
});

test.each(LANGUAGES)('%s is listed under its own name', (language) => {
  const name = new Intl.DisplayNames(language, { type: 'language' }).of(
    language
  );
  expect(LANGUAGE_NAMES[language].toLowerCase()).toBe(name.toLowerCase());
});
