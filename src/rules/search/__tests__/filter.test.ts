import { expect, test } from 'vitest';
import { pose } from '../../__tests__/fixtures';
import { NO_FILTER, passesFilter } from '../filter';

const catalog = [
  pose('Bat', { tags: ['under', 'inverted', 'knees'] }),
  pose('Swan', { tags: ['on-bar', 'inverted'], difficulty: 'advanced' }),
  pose('Zipper', {
    tags: ['inside'],
    kind: 'mount',
    difficulty: 'intermediate',
  }),
  pose('Untagged'),
];
const progress = {
  Bat: { status: 'learning', is_favorite: true },
  Swan: { status: null, is_favorite: true },
  Zipper: { status: 'mastered', is_favorite: false },
};

test.each([
  [{}, ['Bat', 'Swan', 'Zipper', 'Untagged']],
  [{ levels: ['advanced', 'intermediate'] }, ['Swan', 'Zipper']],
  [{ tags: ['under', 'inside'] }, ['Bat', 'Zipper']],
  [{ tags: ['inverted', 'knees'] }, ['Bat']],
  [{ tags: ['on-bar', 'inside', 'inverted'] }, ['Swan']],
  [{ kinds: ['mount', 'roll'] }, ['Zipper']],
  [{ statuses: ['none'] }, ['Swan', 'Untagged']],
  [{ statuses: ['learning', 'mastered'] }, ['Bat', 'Zipper']],
  [{ favoritesOnly: true, levels: ['advanced'] }, ['Swan']],
])('%j leaves %j', (chosen, expected) => {
  const left = catalog.filter((each) =>
    passesFilter(each, { ...NO_FILTER, ...chosen }, progress[each.id])
  );
  expect(left.map(({ id }) => id)).toEqual(expected);
});
