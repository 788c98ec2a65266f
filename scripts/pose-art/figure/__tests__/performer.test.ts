import { expect, test } from 'vitest';
import { performerFor, type Performer } from '../performer';

const cast = Array.from({ length: 230 }, (_, i) => performerFor(`pose-${i}`));
const kindsOf = (trait: (performer: Performer) => unknown) =>
  new Set(cast.map(trait)).size;

test('a slug always gets the same performer', () => {
  expect(performerFor('delilah')).toMatchInlineSnapshot(`
    {
      "hair": "#352B31",
      "hairStyle": "puff",
      "lips": "#782C38",
      "outfit": {
        "cut": "longSleeves",
        "leggings": "#B944A8",
        "top": "#E9A2D6",
        "trim": "#8C2C82",
      },
      "skin": "#84573F",
    }
  `);
});

test('a catalog shows many skin tones, hairdos and outfits', () => {
  expect(kindsOf(({ skin }) => skin)).toBeGreaterThanOrEqual(6);
  expect(kindsOf(({ hair }) => hair)).toBeGreaterThanOrEqual(5);
  expect(kindsOf(({ hairStyle }) => hairStyle)).toBeGreaterThanOrEqual(3);
  expect(kindsOf(({ outfit }) => outfit)).toBeGreaterThanOrEqual(8);
});
