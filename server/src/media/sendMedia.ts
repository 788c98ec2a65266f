import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { Pool } from 'pg';
import parseRange, { type Range } from 'range-parser';
import { queryOne } from '../database/query';
import type { MediaFile } from './access';

const CHUNK_BYTES = 256 * 1024;
const UNSATISFIABLE = -1;

/** Sends the file, or the part that a Range header asks for. iOS plays no video without that. */
export async function sendMedia(
  reply: FastifyReply,
  pool: Pool,
  { key, content_type, size }: MediaFile
): Promise<FastifyReply> {
  const part = requestedPart(reply.request.headers.range, size);
  if (part === UNSATISFIABLE)
    return reply.code(416).header('content-range', `bytes */${size}`).send();

  const { start, end } = part ?? { start: 0, end: size - 1 };
  const length = end - start + 1;
  const body =
    length <= CHUNK_BYTES
      ? await readBytes(pool, key, start, length)
      : Readable.from(readChunks(pool, key, start, end), { objectMode: false });

  if (part)
    reply.code(206).header('content-range', `bytes ${start}-${end}/${size}`);
  return reply
    .headers({
      'content-type': content_type,
      'content-length': length,
      'accept-ranges': 'bytes',
      'cache-control': 'private, max-age=31536000, immutable',
      etag: `"${key}"`,
    })
    .send(body);
}

/** Null means the whole file, which HTTP allows for a malformed or many-part range. */
function requestedPart(
  header: string | undefined,
  size: number
): Range | typeof UNSATISFIABLE | null {
  if (!header?.startsWith('bytes=')) return null;
  // range-parser refuses "the last 500 bytes" of a shorter file.
  const suffix = Number(/^bytes=-(\d+)$/.exec(header)?.[1]);
  if (suffix > size) return { start: 0, end: size - 1 };

  const ranges = parseRange(size, header, { combine: true });
  if (ranges === UNSATISFIABLE) return UNSATISFIABLE;
  return (Array.isArray(ranges) && ranges.length === 1 && ranges[0]) || null;
}

/** A slow viewer holds one chunk in memory, and no database connection. */
async function* readChunks(
  pool: Pool,
  key: string,
  start: number,
  end: number
): AsyncGenerator<Buffer> {
  for (let from = start; from <= end; from += CHUNK_BYTES)
    yield await readBytes(
      pool,
      key,
      from,
      Math.min(CHUNK_BYTES, end - from + 1)
    );
}

async function readBytes(
  pool: Pool,
  key: string,
  start: number,
  length: number
): Promise<Buffer> {
  // Base64 is a third shorter than the hex that bytea otherwise travels as.
  const { bytes } = await queryOne<{ bytes: string }>(
    pool,
    `SELECT encode(substr(data, $2, $3), 'base64') AS bytes FROM media WHERE key = $1`,
    [key, start + 1, length]
  );
  return Buffer.from(bytes, 'base64');
}
