import { expect, test } from 'vitest';
import { picturesToKeep } from '../offlinePictures';
import { pose } from './fixtures';

const pictured = (name, difficulty) =>
  pose(name, {
    difficulty,
    thumb_key: `${name}/thumb`,
    photo_keys: [`${name}/1`, `${name}/2`],
  });
const CATALOG = [pictured('sit', 'beginner'), pictured('drop', 'advanced')];
const THUMBNAILS = ['sit/thumb', 'drop/thumb'];

function flowOf(poseIds, cover_key = null) {
  return { cover_key, items: poseIds.map((pose_id) => ({ pose_id })) };
}

function keysFor(poses, flows, tier, progress = {}) {
  return picturesToKeep({ poses, flows, tier, progress, log: {} }).map(
    ({ key }) => key
  );
}

test('a pose in no flow keeps only its thumbnail', () => {
  expect(keysFor(CATALOG, [flowOf([])], 'premium')).toEqual(THUMBNAILS);
});

test('thumbnails come first, then covers, then photos', () => {
  expect(keysFor(CATALOG, [flowOf(['drop'], 'cover')], 'premium')).toEqual([
    ...THUMBNAILS,
    'cover',
    'drop/1',
    'drop/2',
  ]);
});

test('a pose in several flows has its photos listed once', () => {
  const flows = [flowOf(['sit', 'sit']), flowOf(['sit'])];
  expect(keysFor(CATALOG, flows, 'free')).toEqual([
    ...THUMBNAILS,
    'sit/1',
    'sit/2',
  ]);
});

test.each(['free', 'lapsed'])(
  'a %s user keeps no photo of a locked pose',
  (tier) => {
    expect(keysFor(CATALOG, [flowOf(['drop'])], tier)).toEqual(THUMBNAILS);
  }
);

test('a pose that has left the catalog adds nothing', () => {
  expect(keysFor(CATALOG, [flowOf(['gone'])], 'premium')).toEqual(THUMBNAILS);
});

test.each([
  ['learning', ['sit/1', 'sit/2']],
  ['mastered', []],
])('a pose that is %s keeps the photos %j', (status, photos) => {
  expect(keysFor(CATALOG, [], 'premium', { sit: { status } })).toEqual([
    ...THUMBNAILS,
    ...photos,
  ]);
});

test('a cover that the server does not have yet is not asked of it', () => {
  const flows = [flowOf([], 'unsent-1.jpg')];
  expect(keysFor(CATALOG, flows, 'premium')).toEqual(THUMBNAILS);
});
