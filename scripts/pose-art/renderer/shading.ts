/** Turns the light and the material at one sample into a colour. */
import type { Model } from '../figure/model';
import type { VertexLight } from './lighting';

/** A model as one view sees it. */
export interface Layer {
  model: Model;
  points: Float32Array;
  light: VertexLight;
}

/** The colours of the lights, in linear light. */
const KEY = { r: 1.04, g: 0.98, b: 0.9 };
const FILL = { r: 0.29, g: 0.26, b: 0.36 };
const COOL_RIM = { r: 0.5, g: 0.58, b: 0.95 };
const WARM_RIM = { r: 0.5, g: 0.25, b: 0.22 };
/** What skin adds to the fill light, so that its shadows are not grey. */
const SCATTER = { r: 0.15, g: 0.06, b: -0.02 };

/** How much of each light takes the material's colour; `sheen` does not. */
const SOFT = { ambient: 0, diffuse: 1, highlight: 0, rim: 1, sheen: 0.75 };
const METAL = {
  ambient: 0.1,
  diffuse: 0.52,
  highlight: 2.2,
  rim: 2.5,
  sheen: 0.25,
};

/** Light above the `knee` is eased towards white instead of clipping. */
const TONE = { steps: 2048, brightest: 4, knee: 0.6, gamma: 2.2 };
const TONE_BYTES = Uint8Array.from(
  { length: TONE.brightest * TONE.steps },
  (_, step) => {
    const { steps, knee, gamma } = TONE;
    const linear = step / steps;
    const eased =
      linear < knee
        ? linear
        : knee + (1 - knee) * Math.tanh((linear - knee) / (1 - knee));
    return Math.round(255 * eased ** (1 / gamma));
  }
);

function toByte(linear: number): number {
  const step = (linear * TONE.steps) | 0;
  return TONE_BYTES[Math.max(0, Math.min(TONE_BYTES.length - 1, step))];
}

/** Adds the sample's red, green and blue to `sum`, allocating nothing. */
export function addShade(
  { model, points, light }: Layer,
  triangle: number,
  x: number,
  y: number,
  exposure: number,
  sum: Int32Array
): void {
  const { triangles, marks } = model;
  const a = triangles[triangle];
  const b = triangles[triangle + 1];
  const c = triangles[triangle + 2];
  const ax = points[3 * a];
  const ay = points[3 * a + 1];
  const bx = points[3 * b] - ax;
  const by = points[3 * b + 1] - ay;
  const cx = points[3 * c] - ax;
  const cy = points[3 * c + 1] - ay;
  const perArea = 1 / (bx * cy - by * cx);
  // Each corner's weight at the sample.
  const wb = ((x - ax) * cy - (y - ay) * cx) * perArea;
  const wc = ((y - ay) * bx - (x - ax) * by) * perArea;
  const wa = 1 - wb - wc;

  const { colour, gloss, warmth, metal } = model.paint(
    wa * marks[3 * a] + wb * marks[3 * b] + wc * marks[3 * c],
    wa * marks[3 * a + 1] + wb * marks[3 * b + 1] + wc * marks[3 * c + 1],
    wa * marks[3 * a + 2] + wb * marks[3 * b + 2] + wc * marks[3 * c + 2]
  );
  const { highlight, coolRim, warmRim } = light;
  const key = wa * light.key[a] + wb * light.key[b] + wc * light.key[c];
  const fill = wa * light.fill[a] + wb * light.fill[b] + wc * light.fill[c];
  const glint = wa * highlight[a] + wb * highlight[b] + wc * highlight[c];
  const cool = wa * coolRim[a] + wb * coolRim[b] + wc * coolRim[c];
  const warm = wa * warmRim[a] + wb * warmRim[b] + wc * warmRim[c];

  const takes = metal ? METAL : SOFT;
  const tinted =
    takes.ambient + takes.highlight * glint + takes.rim * (cool + warm);
  const white = gloss * glint;

  const diffuseR = KEY.r * key + (FILL.r + warmth * SCATTER.r) * fill;
  const diffuseG = KEY.g * key + (FILL.g + warmth * SCATTER.g) * fill;
  const diffuseB = KEY.b * key + (FILL.b + warmth * SCATTER.b) * fill;
  const shineR = white + takes.sheen * (COOL_RIM.r * cool + WARM_RIM.r * warm);
  const shineG = white + takes.sheen * (COOL_RIM.g * cool + WARM_RIM.g * warm);
  const shineB = white + takes.sheen * (COOL_RIM.b * cool + WARM_RIM.b * warm);
  const red = colour.r * (takes.diffuse * diffuseR + tinted) + shineR;
  const green = colour.g * (takes.diffuse * diffuseG + tinted) + shineG;
  const blue = colour.b * (takes.diffuse * diffuseB + tinted) + shineB;
  sum[0] += toByte(exposure * red);
  sum[1] += toByte(exposure * green);
  sum[2] += toByte(exposure * blue);
}
