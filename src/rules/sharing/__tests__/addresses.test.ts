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
])('%j gives its addresses and no mistake', (text, names) => {
  expect(emails(text)).toEqual(names.map((name) => `${name}@example.org`));
});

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

test.each(['Anna,novak@example.org', 'Anna,Novak@example.org'])(
  "%j in a table's column of addresses is one mistake",
  (mistake) => {
    const text = `Pia,Roe,${STUDENT}\nAnna,Novak,${mistake}\nBo,Li,${COACH}`;
    expect(readAddresses(text)[1]).toEqual({ text: mistake, email: null });
  }
);

test('lines with no address are listed as skipped, and empty ones are not', () => {
  const text = `Monday 8.1.2027\n\n,,\nPia,${STUDENT}\nBo,no email yet`;
  expect(readList(text).skipped).toEqual([
    'Monday 8.1.2027',
    'Bo,no email yet',
  ]);
});

test('a stray space or comma in a marked address never gives another address', () => {
  const word = fc.stringMatching(/^[a-z]{1,8}$/);
  const mark = fc.constantFrom(
    (address) => `Anna\t${address}\t12`,
    (address) => `Anna <${address}>`,
    (address) => `Anna (${address})`,
    (address) => `Anna [${address}]`,
    (address) => `Anna,"${address}"`
  );
  const slip = fc.constantFrom(' ', ',', ', ', '. ');
  fc.assert(
    fc.property(word, slip, word, mark, (first, stray, last, write) => {
      fc.pre(first !== last);
      const text = write(`${first}${stray}${last}@example.org`);
      expect(emails(text)).toEqual([null]);
    }),
    SEEDED
  );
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
