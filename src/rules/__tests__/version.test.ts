import fc from 'fast-check';
import { expect, test } from 'vitest';
import { updateNeed } from '../version';
import { anyText, SEEDED } from './fixtures';

const version = { latest: '1.10.0', min_supported: '1.2.0', store_url: '' };

test.each([
  ['1.1.9', 'required'],
  ['1.2.0-beta.1', 'required'],
  ['1.2.0', 'available'],
  ['1.9.0', 'available'],
  ['1.10', 'none'],
  ['1.10.0', 'none'],
  ['2.0.0', 'none'],
  ['', 'none'],
  [undefined, 'none'],
])('with %j installed, the update needed is %s', (installed, need) => {
  expect(updateNeed(installed, version)).toBe(need);
});

test('nothing is needed until the server has answered', () => {
  expect(updateNeed('0.0.1', undefined)).toBe('none');
});

test('a version typed with a "v" or spaces is understood', () => {
  expect(updateNeed('1.2.0', { ...version, min_supported: ' v1.3.0\n' })).toBe(
    'required'
  );
});

test('an unreadable version never blocks the app', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const unreadable = `build ${text}`;
      expect(updateNeed(unreadable, version)).toBe('none');
      expect(
        updateNeed('1.0.0', { ...version, min_supported: unreadable })
      ).toBe('available');
    }),
    SEEDED
  );
});
