import { expect, test } from 'vitest';
import { withSearch } from '../recent';

test('a search made again moves to the front, as it was last typed', () => {
  expect(withSearch(['hocks', 'sirene'], 'Sirène')).toEqual([
    'Sirène',
    'hocks',
  ]);
});

test('a pasted search is kept as one line', () => {
  expect(withSearch([], ' knee\nhang ')).toEqual(['knee hang']);
});

test('the ninth search pushes the oldest out', () => {
  expect(withSearch('hgfedcba'.split(''), 'i').join('')).toBe('ihgfedcb');
});
