import fc from 'fast-check';
import { expect, test } from 'vitest';
import { pastedEmail, readAddresses, readList } from '../addresses';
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
  `${COACH};${STUDENT}`,
  `${COACH}|${STUDENT}`,
  `${COACH}/${STUDENT}`,
  `"${COACH}""${STUDENT}"`,
  `Coach <${COACH}> New Student <${STUDENT}>`,
  `${COACH} New Student <${STUDENT}>`,
  `Coach, Head <${COACH}>; Student, New <${STUDENT}>`,
  `Head Coach\t${COACH}\n2\tNew Student\t${STUDENT}`,
  `1. ${COACH}\r\n2) ${STUDENT}`,
])('%j is two addresses', (text) => {
  expect(emails(text)).toEqual([COACH, STUDENT]);
});

test.each([
  ['Cleo Roe (cleo@example.org)', ['cleo']],
  ['Fay [fay@example.org]', ['fay']],
  ['Pia: pia@example.org', ['pia']],
  ['a@example.org and b@example.org', ['a', 'b']],
  ['a@example.org, b@example.org, and c@example.org', ['a', 'b', 'c']],
  ['a@example.org und b@example.org y c@example.org', ['a', 'b', 'c']],
  ['Roe, Pia <pia@example.org>, Li, Bo <bo@example.org>', ['pia', 'bo']],
  ['Pia Roe pia@example.org\nBo Li hoop7@example.org', ['pia', 'hoop7']],
  ['pia roe pia.roe@example.org', ['pia.roe']],
  ['Zoë zoe@example.org\nАнна a@example.org', ['zoe', 'a']],
  ['1.\tPia Roe hoop@example.org', ['hoop']],
  ['Pia - hoop@example.org - paid', ['hoop']],
  ['| Pia | hoop@example.org |', ['hoop']],
  ['"Pia"hoop@example.org', ['hoop']],
  ['Pia;8.1.2027;12,50;pia@example.org', ['pia']],
  ['Pia,@pia_hoop,https://example.com/@pia,pia@example.org', ['pia']],
  ['level,email\nbeginner,a@example.org\nadvanced,b@example.org', ['a', 'b']],
  ['Pia\ta@example.org,b@example.org', ['a', 'b']],
  ['Anna Novak;anna@example.org', ['anna']],
  ['Anna;anna.n@example.org', ['anna.n']],
  ['Novak;Anna;a.n@example.org', ['a.n']],
  ['anna novak,anna.novak@example.org', ['anna.novak']],
  ['Anna;Novak;beginner;anna.n@example.org', ['anna.n']],
  ['Pia,pia@example.org,yes', ['pia']],
  ['Pia;pia@example.org;ja', ['pia']],
  ['Monday\nTerm 1\nPia;new;a@example.org\nBo;old;b@example.org', ['a', 'b']],
  ['Pia,new,a@example.org,paid\nBo,old,b@example.org', ['a', 'b']],
  ['Anna Maria smith@example.org', ['smith']],
  ['Pia hoop@example.org\nBo spin@example.org', ['hoop', 'spin']],
  ['1.pia@example.org\n2.bo@example.org', ['pia', 'bo']],
  ['6pm Monday\n1.pia@example.org\n2.bo@example.org', ['pia', 'bo']],
  ['1.a@example.org\n2.b@example.org\n4.c@example.org', ['a', 'b', 'c']],
  ['1.a@example.org\n2.b@example.org\nFri\n1.c@example.org', ['a', 'b', 'c']],
  ['1. pia@example.org 2.bo@example.org', ['pia', 'bo']],
  ['Anna;novak@example.org', ['novak']],
  ['21.pia@example.org\n22.bo@example.org', ['21.pia', '22.bo']],
  ['[8.1.27, 18:04] Bo: mine is spin@example.org thanks!', ['spin']],
  ['email:hoop@example.org', ['hoop']],
  ['EMAIL;type=INTERNET;type=pref:hoop@example.org', ['hoop']],
])('%j gives its addresses and no mistake', (text, names) => {
  expect(emails(text)).toEqual(names.map((name) => `${name}@example.org`));
});

test('lines with no address are listed as skipped, and empty ones are not', () => {
  const text = `Monday 8.1.2027\n\n,,\nPia,${STUDENT}\nBo,no email yet`;
  expect(readList(text).skipped).toEqual([
    'Monday 8.1.2027',
    'Bo,no email yet',
  ]);
});

test('separators alone hold no address', () => {
  expect(readAddresses(' ,;\n\u200b')).toEqual([]);
});

test('a repeat is listed once, as it was first written', () => {
  expect(
    readAddresses(`Coach@Example.com, dan@school, <${COACH}>, Dan@School`)
  ).toEqual([
    { text: 'Coach@Example.com', email: COACH },
    { text: 'dan@school', email: null },
  ]);
});

test('an apostrophe and a plus stay in the address', () => {
  expect(emails('coach’s+hoop@example.com')).toEqual([
    "coach's+hoop@example.com",
  ]);
});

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
