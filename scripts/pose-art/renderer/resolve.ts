/** Turns a raster of 2x2 samples a pixel into the picture. */
import type { Raster } from './raster';
import { addShade, type Layer } from './shading';

/** A dark line just behind a nearer edge keeps crossing limbs apart. */
const CONTOUR = {
  /** Where it looks, as shares of the picture's height. */
  straightReach: 0.0026,
  diagonalReach: 0.001,
  /** Steps in depth, in metres: the least that counts, and the fade above. */
  leastStep: 0.025,
  fade: 0.045,
  steepestSlope: 0.03,
  darkeningPerEdge: 0.19,
  darkest: 0.3,
};

function contourOffsets({ width, height }: Raster): Int32Array {
  const straight = Math.round(height * CONTOUR.straightReach);
  const diagonal = Math.round(height * CONTOUR.diagonalReach);
  return Int32Array.of(
    straight,
    straight * width,
    diagonal * (width + 1),
    diagonal * (width - 1)
  );
}

function contourExposure(
  depth: Float32Array,
  sample: number,
  offsets: Int32Array
): number {
  const own = depth[sample];
  let edges = 0;
  for (let i = 0; i < offsets.length; i++) {
    const offset = offsets[i];
    if (sample < offset || sample + offset >= depth.length) continue;
    const before = own - depth[sample - offset];
    const after = own - depth[sample + offset];
    if (before < CONTOUR.leastStep && after < CONTOUR.leastStep) continue;
    // A surface that merely slopes away steps as much on its other side.
    const slope = Math.min(
      CONTOUR.steepestSlope,
      Math.abs(Math.min(before, after))
    );
    const step = Math.max(before, after) - 2 * slope - CONTOUR.leastStep;
    if (step > 0) edges += Math.min(1, step / CONTOUR.fade);
  }
  return Math.max(CONTOUR.darkest, 1 - CONTOUR.darkeningPerEdge * edges);
}

/** Paints the layers over the backdrop that is already in `pixels`. */
export function resolve(
  raster: Raster,
  layers: Layer[],
  pixels: Uint8ClampedArray
): void {
  const { depth, meshAt, triangleAt, width, height } = raster;
  // Under tsx each use of an imported name is a getter call, too slow here.
  const shade = addShade;
  const offsets = contourOffsets(raster);
  const sum = new Int32Array(3);
  for (let row = 0, pixel = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2, pixel += 3) {
      const first = row * width + column;
      let covered = 0;
      if (depth[first] < Infinity) covered++;
      if (depth[first + 1] < Infinity) covered++;
      if (depth[first + width] < Infinity) covered++;
      if (depth[first + width + 1] < Infinity) covered++;
      if (covered === 0) continue;

      // Inside the outline, two opposite corners look the same as all four.
      const stride = covered === 4 ? 3 : 1;
      let shaded = 0;
      for (let corner = 0; corner < 4; corner += stride) {
        const x = column + (corner & 1);
        const y = row + (corner >> 1);
        const sample = y * width + x;
        if (depth[sample] === Infinity) continue;
        const exposure = contourExposure(depth, sample, offsets);
        shade(layers[meshAt[sample]], triangleAt[sample], x, y, exposure, sum);
        shaded++;
      }
      for (let channel = 0; channel < 3; channel++) {
        const behind = pixels[pixel + channel];
        const figure = sum[channel] / shaded;
        pixels[pixel + channel] = behind + ((figure - behind) * covered) / 4;
        sum[channel] = 0;
      }
    }
  }
}
