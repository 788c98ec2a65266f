import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pastedEmail, readAddresses } from '../addresses';
import { email } from '../../schemas/fields';
import { anyText, SEEDED } from '../../__tests__/fixtures';

const COACH = 'coach@example.com';
const STUDENT = 'student@example.org';

const emails = (text) => readAddresses(text).map((address) => address.email);

const WRITINGS = [
  (address) => address,
  (address) => ` ${address.toUpperCase()} `,
  (address) => `${address}.`,
  (address) => `<${address}>`,
  (address) => `'${address}'`,
  (address) => `(${address})`,
  (address) => `• ${address}`,
  (address) => `Head Coach <${address}>`,
  (address) => `Тренер<${address}>`,
  (address) => `"Coach, Head; Studio" <${address}>`,
  (address) => `“Coach, Head” <${address}>`,
  (address) => `"old@example.net" <${address}>`,
  (address) => `${address} (Coach, Mondays)`,
  (address) => `mailto:${address}?subject=Flow`,
  (address) => `MAILTO:${address.replace('@', '%40')}`,
  (address) => `Coach <${address}<mailto:${address}>>`,
  (address) => `\u202a${address.replace('@', '\u200b@')}\u202c`,
  (address) => address.replace('@', '＠'),
];

test.each(WRITINGS.map((write) => write(COACH)))(
  '%j is one address',
  (text) => {
    expect(emails(text)).toEqual([COACH]);
  }
);

test.each([
  `${COACH} ${STUDENT}`,
  `"${COACH}","${STUDENT}"`,
  `${COACH}\t${STUDENT},;\n`,
  `${COACH}，${STUDENT}`,
  `Coach <${COACH}> New Student <${STUDENT}>`,
  `${COACH} New Student <${STUDENT}>`,
  `Coach, Head <${COACH}>; Student, New <${STUDENT}>`,
  `Head Coach\t${COACH}\n2\tNew Student\t${STUDENT}`,
  `1. ${COACH}\r\n2) ${STUDENT}`,
])('%j is two addresses', (text) => {
  expect(emails(text)).toEqual([COACH, STUDENT]);
});

test('separators alone hold no address', () => {
  expect(readAddresses(' ,;\n\u200b')).toEqual([]);
});

test('a repeat is listed once, as it was first written', () => {
  expect(readAddresses(`Coach@Example.com, oops, <${COACH}>, Oops`)).toEqual([
    { text: 'Coach@Example.com', email: COACH },
    { text: 'oops', email: null },
  ]);
});

test('an apostrophe and a plus stay in the address', () => {
  expect(emails('coach’s+hoop@example.com')).toEqual([
    "coach's+hoop@example.com",
  ]);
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

test('a list written in any mix of ways gives its addresses in order', () => {
  const entry = fc.record({
    address: fc.nat(20).map((number) => `student.${number}@example.com`),
    write: fc.constantFrom(...WRITINGS),
    separator: fc.constantFrom(',', ', ', ';', '\n', '\r\n', ' '),
  });
  fc.assert(
    fc.property(fc.array(entry), (entries) => {
      const text = entries
        .map(({ address, write, separator }) => write(address) + separator)
        .join('');
      expect(emails(text)).toEqual([
        ...new Set(entries.map(({ address }) => address)),
      ]);
    }),
    { ...SEEDED, numRuns: 1000 }
  );
});

test('whatever surrounds an address, each piece is judged as the server would', () => {
  fc.assert(
    fc.property(anyText, anyText, (before, after) => {
      for (const piece of readAddresses(before + COACH + after)) {
        expect(piece.email).toBe(email.safeParse(piece.text).data ?? null);
      }
    }),
    SEEDED
  );
});

test.each(WRITINGS.map((write) => write(COACH)))(
  '%j signs in as one address',
  (text) => {
    expect(pastedEmail.parse(text)).toBe(COACH);
  }
);

test('two addresses do not pass for one', () => {
  expect(pastedEmail.safeParse(`${COACH}, ${STUDENT}`).success).toBe(false);
});
