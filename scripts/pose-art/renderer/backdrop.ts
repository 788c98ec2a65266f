/** The empty stage: night navy with a soft pool of light. */
import type { Size } from './sizes';

/** The app's stage colour. The light fades to it, so pictures show no border. */
const STAGE = [0x1a, 0x1a, 0x2e];
const SPOTLIGHT = [0x38, 0x35, 0x62];

/** Three sRGB bytes a pixel. */
export function backdrop({ width, height }: Size): Uint8ClampedArray {
  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const across = (2 * column) / (width - 1) - 1;
      const down = (2 * row) / (height - 1) - 1;
      const inPool = Math.max(0, 1 - across * across - down * down);
      const glow = inPool * inPool;
      const pixel = 3 * (row * width + column);
      for (let channel = 0; channel < 3; channel++) {
        pixels[pixel + channel] =
          STAGE[channel] + glow * (SPOTLIGHT[channel] - STAGE[channel]);
      }
    }
  }
  return pixels;
}
