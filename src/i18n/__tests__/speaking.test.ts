import { createRequire } from 'node:module';
import { expect, test, vi } from 'vitest';
import { LANGUAGES } from '@/rules/languages';
import { formatAgo, formatDate, formatPercent, formatPrice } from '../format';
import { i18n, speak } from '../index';
import { stringsOf } from './texts';

// As on Hermes. This runs before the imports above.
const NodePluralRules = vi.hoisted(() => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, 'PluralRules');
  return PluralRules;
});

speak('pl');
const loadedForPolish = Object.keys(
  createRequire(import.meta.url).cache
).flatMap(
  (file) => /(?:i18n|dayjs).locales?.([\w-]+\.js(?:on)?)$/.exec(file)?.[1] ?? []
);

const withPlainSpaces = (text: string) => text.replace(/\s/g, ' ');

test('only English and the chosen language are loaded', () => {
  expect(loadedForPolish.sort()).toEqual([
    'en.js',
    'en.json',
    'pl.js',
    'pl.json',
  ]);
});

test.each(LANGUAGES)(
  '%s counts right with no built-in plural rules',
  (language) => {
    const rules = new NodePluralRules(language);
    const counted = [...stringsOf('en').keys()].flatMap(
      (key) => /^(.*)_other$/.exec(key)?.[1] ?? []
    );
    speak(language);

    for (const key of counted) {
      for (const count of [0, 1, 2, 5, 21, 22]) {
        expect(i18n.t(key, { count, returnDetails: true })).toMatchObject({
          usedLng: language,
          exactUsedKey: `${key}_${rules.select(count)}`,
          res: expect.stringContaining(String(count)),
        });
      }
    }
  }
);

test.each([
  ['en', 'March 15, 2027', '5 minutes ago'],
  ['de', '15. März 2027', 'vor 5 Minuten'],
  ['pl', '15 marca 2027', '5 minut temu'],
  ['ru', '15 марта 2027 г.', '5 минут назад'],
] as const)('dates follow %s', (language, date, ago) => {
  const time = '2027-03-15T12:00:00';
  speak(language);
  expect(withPlainSpaces(formatDate(time, language))).toBe(date);
  expect(formatAgo(time, Date.parse(time) + 5 * 60_000)).toBe(ago);
});

test('each language has its own words for how long ago', () => {
  const phrases = LANGUAGES.map((language) => {
    speak(language);
    return formatAgo('2027-03-10', Date.parse('2027-03-15'));
  });
  expect(new Set(phrases).size).toBe(LANGUAGES.length);
});

test.each([
  ['en', '12,000', '33%', '€1,599.50'],
  ['de', '12.000', '33 %', '1.599,50 €'],
  ['cs', '12 000', '33 %', '1 599,50 €'],
] as const)(
  'numbers and prices follow %s',
  (language, number, percent, price) => {
    speak(language);
    expect(
      withPlainSpaces(i18n.t('catalog.count', { count: 12_000 }))
    ).toContain(number);
    expect(withPlainSpaces(formatPercent(33, language))).toBe(percent);
    expect(withPlainSpaces(formatPrice(1599.5, 'EUR', language))).toBe(price);
  }
);
