import { once } from 'node:events';
import type { FastifyRequest } from 'fastify';
import sharp from 'sharp';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import { SERVER_LIMITS } from '../limits';
import { decodeInTurn } from './decodingTurns';

const LONGEST_SIDE = 1920;

// The first bytes of JPEG, PNG and WebP, in hex. sharp would also open SVG and
// other formats that cost far more to read than their size suggests.
const PHOTO_SIGNATURE = /^(ffd8ff|89504e47|52494646.{8}57454250)/;

// No photo is decoded twice, and the cache would keep each decoder's memory.
sharp.cache(false);

/** The bytes of the request's one file. */
export async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request
    .file({
      limits: {
        fileSize: LIMITS.coverBytes,
        files: 1,
        parts: 10,
        fieldSize: 1024,
      },
      throwFileSizeLimit: false,
    })
    .catch(refuseImage);
  if (!part) return refuseImage();

  // Refuses at the limit, without waiting for the rest, which is read and dropped.
  const bytes = part.toBuffer();
  await Promise.race([bytes, once(part.file, 'limit')]).catch(refuseImage);
  if (part.file.truncated) throw new Refusal('image_too_large');
  return bytes;
}

/** The photo as an upright JPEG of a sensible size, without its location or other metadata. */
export async function cleanPhoto(upload: Buffer): Promise<Buffer> {
  if (!PHOTO_SIGNATURE.test(upload.toString('hex', 0, 12))) refuseImage();

  // The size is read from the header, before any pixel is decoded.
  const photo = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await photo.metadata().catch(refuseImage);
  if (width * height > SERVER_LIMITS.coverPixels)
    throw new Refusal('image_too_large');

  const jpeg = photo
    .autoOrient()
    .resize(LONGEST_SIDE, LONGEST_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 });
  return decodeInTurn(width * height, () => jpeg.toBuffer().catch(refuseImage));
}

function refuseImage(): never {
  throw new Refusal('invalid_image');
}
