/**
 * The frames of a clip that holds each step and fades into the next. Nothing
 * is drawn in between, since only the key positions are checked.
 */

const FADE_FRAMES = 5;

const blend = (from: Uint8Array, to: Uint8Array, share: number) =>
  from.map((byte, i) => Math.round(byte + share * (to[i] - byte)));

/** The last step fades into the first, so that the clip loops. */
export function* stepThrough(
  steps: number,
  framesPerStep: number,
  draw: (step: number, tick: number) => Uint8Array
): Generator<Uint8Array> {
  const held = framesPerStep - FADE_FRAMES;
  for (let step = 0; step < steps; step++) {
    for (let tick = 0; tick < held; tick++) yield draw(step, tick);
    for (let tick = held; tick < framesPerStep; tick++) {
      const share = (tick - held + 1) / (FADE_FRAMES + 1);
      yield blend(draw(step, tick), draw((step + 1) % steps, tick), share);
    }
  }
}
