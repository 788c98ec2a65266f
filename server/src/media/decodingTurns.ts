import pLimit from 'p-limit';
import { Refusal } from '@/rules/refusals';
import { SERVER_LIMITS } from '../limits';

/** More than any photo that the app sends. */
const LARGE_PIXELS = 4_000_000;

const ordinaryPhotos = pLimit(1);
const largePhotos = pLimit(1);

/**
 * Decodes two photos at a time, since one can take 150 MB. Large ones have a
 * line of their own, so that a flood of them holds up nobody's cover.
 */
export async function decodeInTurn(
  pixels: number,
  decode: () => Promise<Buffer>
): Promise<Buffer> {
  const line = pixels > LARGE_PIXELS ? largePhotos : ordinaryPhotos;
  if (line.pendingCount >= SERVER_LIMITS.photosWaiting)
    throw new Refusal('too_many_requests');

  const giveUpAt = Date.now() + SERVER_LIMITS.photoWaitSeconds * 1000;
  return line(() => {
    if (Date.now() > giveUpAt) throw new Refusal('too_many_requests');
    return decode();
  });
}
