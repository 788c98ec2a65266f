import { expect, test } from 'vitest';
import { matcherFor, searchableText } from '../search';

const TEXT = searchableText(
  { title: "Zoë's warm-up", description: 'Low hoop', music_title: null },
  'Coach'
);

test.each(['ZOE', 'zoë’s', 'warm up', 'hoop warm', 'coach', ' '])(
  '%j finds the flow',
  (query) => {
    expect(matcherFor(query)(TEXT)).toBe(true);
  }
);

test.each(['warm solo', 'null'])('%j does not find it', (query) => {
  expect(matcherFor(query)(TEXT)).toBe(false);
});
