import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../../__tests__/fixtures';
import { readAddresses } from '../addresses';

const COACH = 'coach@example.com';
const STUDENT = 'student@example.org';

const emails = (text) => readAddresses(text).map((address) => address.email);

test.each([
  ['Anna\tanna,novak@example.org', 'anna,novak@example.org'],
  ['Anna\tMary Ann smith@example.org', 'Mary Ann smith@example.org'],
  ['Anna;anna,novak@example.org', 'anna,novak@example.org'],
  ['Anna,"anna,novak@example.org"', 'anna,novak@example.org'],
  ['Anna,anna,novak@example.org', 'anna,novak@example.org'],
  ['Anna <Anna,Novak@example.org>', 'Anna,Novak@example.org'],
  ['<anna smith@example.org>', 'anna smith@example.org'],
  ['Anna (anna smith@example.org)', 'anna smith@example.org'],
  ['Anna,Smith,Anna Smith@example.org', 'Anna Smith@example.org'],
  ['Mary Ann Smith@example.org', 'Mary Ann Smith@example.org'],
  ['jan jansen@example.org', 'jan jansen@example.org'],
  ['anna@example.co,uk', 'anna@example.co,uk'],
  ['anna;novak@example.org', 'anna;novak@example.org'],
  ['anna:novak@example.org', 'anna:novak@example.org'],
  ['Anna;Novak;anna;novak@example.org', 'anna;novak@example.org'],
  ['Anna Novak;a;novak@example.org', 'a;novak@example.org'],
  ['Anna <anna:novak@example.org>', 'anna:novak@example.org'],
  ['anna@example.co;uk', 'anna@example.co;uk'],
  ['anna@example.co uk', 'anna@example.co uk'],
  ['anna@example.com. br', 'anna@example.com. br'],
  ['anna @example.org', 'anna @example.org'],
  ['anna@ example.org', 'anna@ example.org'],
])('%j is one mistake, and no stranger is guessed from it', (text, mistake) => {
  expect(readAddresses(text)).toEqual([{ text: mistake, email: null }]);
});

test('ten rows under a header, one with a bad address, hold one mistake', () => {
  const good = Array.from({ length: 9 }, (_, row) => `s${row}@example.org`);
  const rows = [...good, 'dan@school'].map((address) => `Pia,Roe,${address}`);
  const text = ['First,Last,Email', ...rows].join('\r\n');
  expect(emails(text)).toEqual([...good, null]);
});

test.each([
  ['Anna,novak@example.org', ','],
  ['Anna,Novak@example.org', ','],
  ['Anna;Novak@example.org', ';'],
])(
  "%j in a table's column of addresses is one mistake",
  (mistake, delimiter) => {
    const text =
      `Pia,Roe,${STUDENT}\nAnna,Novak,${mistake}\nBo,Li,${COACH}`.replaceAll(
        ',',
        delimiter
      );
    expect(readAddresses(text)[1]).toEqual({ text: mistake, email: null });
  }
);

test.each(['\n', ';', '; ', ', '])(
  'a stray semicolon in a list joined by %j is one mistake',
  (separator) => {
    const text = [COACH, 'anna;novak@example.org', STUDENT].join(separator);
    expect(emails(text)).toEqual([COACH, null, STUDENT]);
  }
);

test('a stray mark in a marked address never gives another address', () => {
  const word = fc.stringMatching(/^[a-z]{1,8}$/);
  const mark = fc.constantFrom(
    (address) => `Anna\t${address}\t12`,
    (address) => `Anna <${address}>`,
    (address) => `Anna (${address})`,
    (address) => `Anna [${address}]`,
    (address) => `Anna,"${address}"`
  );
  const slip = fc.constantFrom(' ', ',', ', ', '. ', ';', ':');
  fc.assert(
    fc.property(word, slip, word, mark, (first, stray, last, write) => {
      fc.pre(first !== last);
      const text = write(`${first}${stray}${last}@example.org`);
      expect(emails(text)).toEqual([null]);
    }),
    SEEDED
  );
});

test.each([
  'coach@example',
  'coach.example.com',
  'coach@@example.com',
  '@example.com',
  'cöach@example.com',
])('the mistyped %s is reported in its place', (text) => {
  expect(readAddresses(`${text}, Student <${STUDENT}>`)).toEqual([
    { text, email: null },
    { text: STUDENT, email: STUDENT },
  ]);
});

test('a mistyped address in angle brackets is reported without its name', () => {
  expect(
    readAddresses(`Coach <coach.example.com> Student <${STUDENT}>`)
  ).toEqual([
    { text: 'coach.example.com', email: null },
    { text: STUDENT, email: STUDENT },
  ]);
});

test.each([`head. ${COACH}`, `head ${COACH}`])(
  '%j is refused whole, and its end is not taken for the address',
  (text) => {
    expect(readAddresses(text)).toEqual([{ text, email: null }]);
  }
);
