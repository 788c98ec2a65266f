import { expect, test } from 'vitest';
import { afterTyping, finishTyping, NO_CHIPS, replaceChip } from '../chips';
import { likelyMeant } from '../typos';

function typeKeys(keys: string) {
  return Array.from(keys).reduce(
    (field, key) => afterTyping(field, field.typed + key),
    NO_CHIPS
  );
}

test.each([' ', ',', ';', '\n'])('%j ends a typed address', (key) => {
  expect(typeKeys(`pia@example.org${key}bo`)).toMatchObject({
    chips: ['pia@example.org'],
    typed: 'bo',
  });
});

test('an address that could go on is not cut short', () => {
  expect(typeKeys('pia@example.co').chips).toEqual([]);
});

test.each(['anna smith@example.org', 'anna,novak@example.org'])(
  'typing %j makes one chip, and none for its end',
  (text) => {
    expect(typeKeys(`${text}\n`).chips).toEqual([text]);
  }
);

test('a paste becomes chips at once, and its header is listed as skipped', () => {
  expect(
    afterTyping(NO_CHIPS, 'Name\tEmail\nPia\tpia@example.org\nDan\tdan@school')
  ).toEqual({
    chips: ['pia@example.org', 'dan@school'],
    typed: '',
    skipped: ['Name\tEmail'],
  });
});

test('text with no address in it stays in the field', () => {
  expect(finishTyping({ ...NO_CHIPS, typed: 'Dan' }).typed).toBe('Dan');
});

test('an address that has a chip gets no second one', () => {
  expect(typeKeys('pia@example.org PIA@example.org ').chips).toEqual([
    'pia@example.org',
  ]);
});

test('a mended chip keeps its place', () => {
  const field = { ...NO_CHIPS, chips: ['dan@school', 'pia@example.org'] };
  expect(replaceChip(field, 'dan@school', 'dan@example.org').chips).toEqual([
    'dan@example.org',
    'pia@example.org',
  ]);
});

test.each([
  ['ada@gmial.com', 'ada@gmail.com'],
  ['ada@gmail.con', 'ada@gmail.com'],
  ['ada@gmail,com', 'ada@gmail.com'],
  ['Ada@Hotmal.com', 'ada@hotmail.com'],
  ['ada@sezanm.cz', 'ada@seznam.cz'],
])('%s was probably meant as %s', (typed, meant) => {
  expect(likelyMeant(typed)).toBe(meant);
});

test.each(['gmail.com', 'mail.com', 'ymail.com', 'gmx.at', 'example.org'])(
  'an address at %s is left alone',
  (domain) => {
    expect(likelyMeant(`ada@${domain}`)).toBeUndefined();
  }
);
