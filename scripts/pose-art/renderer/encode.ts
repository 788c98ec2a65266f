/** Encodes rendered RGB bytes as stills and H.264 clips. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { pipeline } from 'node:stream/promises';
import sharp from 'sharp';
import type { Size } from './sizes';

export const FRAME_RATE = 24;

/** Set so that a pose's five files average under 200 kB. */
const WEBP = { quality: 82, effort: 4, smartSubsample: true };
const CLIP_RATE_FACTOR = 31;

export interface Picture extends Size {
  pixels: Uint8Array;
}

function open({ pixels, width, height }: Picture) {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export function toPng(picture: Picture): Promise<Buffer> {
  return open(picture).png().toBuffer();
}

export async function writeWebp(
  picture: Picture,
  size: Size,
  path: string
): Promise<void> {
  await open(picture).resize(size).webp(WEBP).toFile(path);
}

export async function writeClip(
  frames: Iterable<Uint8Array>,
  { width, height }: Size,
  path: string
): Promise<void> {
  const options = [
    '-y -v error -filter_threads 1',
    `-f rawvideo -pix_fmt rgb24 -s ${width}x${height} -r ${FRAME_RATE} -i -`,
    // Tagged as sRGB, so that players show the same stage colour as the stills.
    '-vf scale=out_color_matrix=bt709 -colorspace bt709',
    '-color_primaries bt709 -color_trc iec61966-2-1',
    `-c:v libx264 -preset medium -tune animation -crf ${CLIP_RATE_FACTOR}`,
    // One thread, because poses are baked side by side, one to a core.
    '-threads 1 -pix_fmt yuv420p -movflags +faststart',
  ].flatMap((line) => line.split(' '));
  const ffmpeg = spawn('ffmpeg', [...options, path], {
    stdio: ['pipe', 'inherit', 'inherit'],
  });
  const [[exitCode]] = await Promise.all([
    once(ffmpeg, 'close'),
    pipeline(frames, ffmpeg.stdin),
  ]);
  if (exitCode !== 0) throw new Error(`ffmpeg could not write ${path}`);
}
