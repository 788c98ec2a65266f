import { expect, it, onTestFinished, vi } from 'vitest';
import { SERVER_LIMITS } from '../../limits';
import { decodeInTurn } from '../decodingTurns';

const COVER = 1920 * 1080;
const LARGEST = SERVER_LIMITS.coverPixels;

/** Photos that go on decoding until `finish`. */
function startPhotos(count, pixels) {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const decode = vi.fn(() => finished);
  const photos = Array.from({ length: count }, () =>
    decodeInTurn(pixels, decode)
  );
  onTestFinished(async () => {
    finish();
    await Promise.allSettled(photos);
  });
  return { decode, photos, finish };
}

it('decodes two photos at a time', async () => {
  const floods = [startPhotos(14, COVER), startPhotos(14, LARGEST)];
  await new Promise(setImmediate);
  expect(floods.flatMap(({ decode }) => decode.mock.calls)).toHaveLength(2);
});

it('lets a cover pass a flood of large photos', async () => {
  startPhotos(28, LARGEST);
  expect(await decodeInTurn(COVER, async () => 'cover')).toBe('cover');
});

it('refuses at once when the line is full', async () => {
  startPhotos(1 + SERVER_LIMITS.photosWaiting, LARGEST);
  await expect(decodeInTurn(LARGEST, vi.fn())).rejects.toThrow(
    'too_many_requests'
  );
});

it('refuses a photo whose turn came too late', async () => {
  const { photos, finish } = startPhotos(2, LARGEST);
  await new Promise(setImmediate);
  vi.setSystemTime(Date.now() + (SERVER_LIMITS.photoWaitSeconds + 1) * 1000);
  onTestFinished(() => void vi.useRealTimers());
  finish();
  await expect(photos[1]).rejects.toThrow('too_many_requests');
});
