import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  countCharacters,
  firstCharacters,
  insertedLength,
  toSingleLine,
  withoutInvisibles,
} from '../text';
import { anyText, SEEDED } from './fixtures';

test('an emoji counts as one character', () => {
  expect(countCharacters('Ü🌙я')).toBe(3);
});

test('cut text is a start of the original, within the limit and with no half emoji', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.nat(12), (text, limit) => {
      const cut = firstCharacters(text, limit);
      expect(text.startsWith(cut)).toBe(true);
      expect(cut.isWellFormed()).toBe(true);
      expect(countCharacters(cut)).toBe(Math.min(limit, countCharacters(text)));
    }),
    SEEDED
  );
});

test.each([
  ['  Spring\r\n\tshow\u00a0', 'Spring show'],
  ['Spring\u2028\u0085show', 'Spring show'],
  ['\u200b \u200e', ''],
  ['🤸\u200d♀️', '🤸\u200d♀️'],
])('%j on one line is %j', (text, line) => {
  expect(toSingleLine(text)).toBe(line);
});

test('a single line is unchanged by a second pass', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const line = toSingleLine(text);
      expect(toSingleLine(line)).toBe(line);
    }),
    SEEDED
  );
});

test('invisible characters are dropped and spaces kept', () => {
  expect(withoutInvisibles('\ufeff\u202aWarm\u00ad up\u200b')).toBe('Warm up');
});

test.each([
  ['a key at the end', 'hoo', 'hoop', 1],
  ['a key in the middle', 'hop', 'hoop', 1],
  ['a deletion', 'hoop', 'hop', 0],
  [
    'a shorter paste over everything',
    'https://youtu.be/abcdefghijk',
    'https://example.com',
    11,
  ],
])('%s inserts its own length', (_, before, after, length) => {
  expect(insertedLength(before, after)).toBe(length);
});
