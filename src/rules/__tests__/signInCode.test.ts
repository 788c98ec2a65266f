import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  CODE_ALPHABET,
  CODE_LENGTH,
  formatSignInCode,
  readSignInCode,
} from '../signInCode';
import { SEEDED } from './fixtures';

const CODE = '7K0M9XQ1B8TD';

test('a code is shown in groups of four', () => {
  expect(formatSignInCode(CODE)).toBe('7K0M-9XQ1-B8TD');
});

test.each([
  ' 7k0m 9xq1 b8td\n',
  '7K0M–9XQ1—B8TD.',
  '\u200e7K0M-9XQ1-B8TD\u200b',
  '7KOM-9XQI-B8TD',
  '7kom-9xql-b8td',
  'Your sign-in code: 7K0M-9XQ1-B8TD. It works once.',
  `https://api.example.com/open?lang=de&code=${CODE}&from=mail`,
])('the code is read from %j', (text) => {
  expect(readSignInCode(text)).toBe(CODE);
});

test.each([
  '',
  '7K0M-9XQ1-B8T',
  '7K0M-9XQ1-B8TDD',
  '7K0M-9XQ1-B8TD-7K0M',
  '7K0M-9XQ1-B8TU',
  '7K0M-9XQ1-B8TЖ',
])('%j is not a code', (text) => {
  expect(readSignInCode(text)).toBeNull();
});

test('any code is read back from how the mail shows it', () => {
  const anyCode = fc.string({
    unit: fc.constantFrom(...CODE_ALPHABET.split('')),
    minLength: CODE_LENGTH,
    maxLength: CODE_LENGTH,
  });
  fc.assert(
    fc.property(anyCode, (code) => {
      expect(readSignInCode(formatSignInCode(code).toLowerCase())).toBe(code);
    }),
    SEEDED
  );
});
