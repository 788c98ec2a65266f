import { expect, test } from 'vitest';
import { parseMove } from '../moveFiles';
import { MOVES_FOLDER, SHAPES_FOLDER } from '../paths';

const SIT = {
  torso: { points: 'up', faces: 'near' },
  contacts: ['seat on 6'],
  heldBy: ['seat'],
};

function parseRock(start: unknown, middle: unknown, end: unknown) {
  const authored = { start, middle, end, camera: 30, thumbnail: 'middle' };
  const rock = { folder: MOVES_FOLDER, group: 'beat', slug: 'rock', authored };
  const sit = {
    folder: SHAPES_FOLDER,
    group: 'sits',
    slug: 'sit',
    authored: SIT,
  };
  return parseMove(rock, [sit, rock]);
}

test('a frame takes the slug under which its shape is written', () => {
  const { frames } = parseRock(SIT, 'sit', 'rock.start');
  expect(frames.map(({ slug }) => slug)).toEqual([
    'rock.start',
    'sit',
    'rock.start',
  ]);
});

test.each(['sat', 'rock', 'rock.end', 'sit.start'])(
  'a frame cannot name %s, where no shape is',
  (name) => {
    expect(() => parseRock(SIT, SIT, name)).toThrow(
      `rock.end: no shape is written at "${name}"`
    );
  }
);

test('a mistake in a shape names its frame', () => {
  expect(() => parseRock(SIT, { ...SIT, gaze: 'aloft' }, SIT)).toThrow(
    'rock.middle: "aloft"'
  );
});

test('a move cannot change hoops', () => {
  const onTwoStraps = { ...SIT, hoop: { straps: 2 } };
  expect(() => parseRock(SIT, SIT, onTwoStraps)).toThrow('different hoops');
});

test('a move cannot change floors', () => {
  expect(() =>
    parseRock({ ...SIT, floor: 1 }, SIT, { ...SIT, floor: 2 })
  ).toThrow('different floors');
});
