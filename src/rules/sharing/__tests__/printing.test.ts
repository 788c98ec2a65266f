import { expect, test } from 'vitest';
import { fileNameOf, usualPaper } from '../printing';

test.each([
  ['US', 'letter'],
  ['CZ', 'A4'],
  [null, 'A4'],
])('a phone in %s starts on %s', (region, paper) => {
  expect(usualPaper(region)).toBe(paper);
});

test.each([
  ['Week 4: combo 1/2', 'Week 4 combo 1 2'],
  ['../Неделя 4', 'Неделя 4'],
  ['🌙', 'Lyrid'],
])('the PDF of %j is called %j', (title, name) => {
  expect(fileNameOf(title)).toBe(name);
});
