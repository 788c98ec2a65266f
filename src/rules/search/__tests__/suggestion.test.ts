import { expect, test } from 'vitest';
import { suggestQuery } from '../suggestion';
import { pose, realCatalog } from '../../__tests__/fixtures';

const catalog = [
  pose('Knees to Chest'),
  pose('Knee Hang', { alt_names: ['Hocks'] }),
  pose('Gazelle', { names: { ru: 'Газель' } }),
  pose('Straddle Sit', { names: { de: 'Grätsche' } }),
  pose("Bird's Nest"),
  pose('Man in the Moon'),
  pose('One-Arm Split'),
  pose('Seated Arabesque'),
  pose('Mermaid', { published: false }),
];

test.each([
  ['gazele', 'Gazelle'],
  ['GAZZELE', 'Gazelle'],
  ['stradle', 'Straddle'],
  ['spilt', 'Split'],
  ['hoks', 'Hocks'],
  ['man in teh moon', 'Man in the Moon'],
  ['hnag kene', 'Knee Hang'],
  ['birdnest', "Bird's Nest"],
  ['bird snest', "Bird's Nest"],
  ['onearm splitt', 'One-Arm Split'],
  ['arabs', 'Arabesque'],
  ['knee*', 'Knee'],
])('%s suggests %s', (query, suggestion) => {
  expect(suggestQuery(catalog, 'en', query)).toBe(suggestion);
});

test('a suggestion is in the current language, as it is written', () => {
  expect(suggestQuery(catalog, 'de', 'graetshe')).toBe('Grätsche');
  expect(suggestQuery(catalog, 'ru', 'газэль')).toBe('Газель');
  expect(suggestQuery(catalog, 'en', 'газэль')).toBeNull();
});

test('an unpublished pose is not suggested', () => {
  expect(suggestQuery(catalog, 'en', 'mermiad')).toBeNull();
});

test('words from different poses get no suggestion', () => {
  expect(suggestQuery(catalog, 'en', 'gazele moon')).toBeNull();
});

test.each([
  '',
  'asd',
  'asdfgh',
  'qwerty',
  'zzzz',
  'xyzzy plugh',
  '12345',
  '(*\\%',
  '🙂🙂🙂🙂',
])('the nonsense %j gets no suggestion from the real catalog', (query) => {
  expect(suggestQuery(realCatalog().catalog, 'en', query)).toBeNull();
});
