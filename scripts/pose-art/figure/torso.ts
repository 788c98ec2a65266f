/** The torso is modelled upright and bent by looking points up along the spine. */
import { Vector3 } from 'three';
import { DRAWN_TORSO } from './anatomy';
import { blend, ellipsoid, matrixOf } from './shapes';
import { SPINE_HEIGHTS, type Frame } from './skeleton';

/** A spine bone's pull peaks this far along it and fades over this area. */
const BONE_PULL = { peak: 0.03, spread: 0.009 };
/** Keeps the pull above zero far from the body, where it is divided by. */
const FAINTEST_PULL = 1e-200;

const BUST = {
  shape: ellipsoid([0.056, 0.322, 0.052], [0.058, 0.06, 0.055]),
  fillet: 0.045,
};
const SEAT = {
  shape: ellipsoid([0.062, -0.002, -0.04], [0.08, 0.088, 0.074]),
  fillet: 0.035,
};
/** Cloth bridges this much of the midline between left and right. */
const MIDLINE_BRIDGE = 0.03;
/** How far the top of the chest slopes back, for each metre of height. */
const CHEST_SLOPE = 0.13;

/** Maps a world point onto the upright torso. The returned vector is reused. */
export type Unbend = (x: number, y: number, z: number) => Vector3;

export function unbender(spine: Frame[]): Unbend {
  const bones = spine.map((frame, i) => ({
    inverse: matrixOf(frame).invert().elements,
    height: SPINE_HEIGHTS[i],
  }));
  const upright = new Vector3();
  return (x, y, z) => {
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let total = 0;
    for (const { inverse: m, height } of bones) {
      const u = m[0] * x + m[4] * y + m[8] * z + m[12];
      const v = m[1] * x + m[5] * y + m[9] * z + m[13];
      const w = m[2] * x + m[6] * y + m[10] * z + m[14];
      const along = v - BONE_PULL.peak;
      const squared = u * u + along * along + w * w;
      const pull = Math.exp(-squared / BONE_PULL.spread) + FAINTEST_PULL;
      sumX += pull * u;
      sumY += pull * (v + height);
      sumZ += pull * w;
      total += pull;
    }
    return upright.set(sumX / total, sumY / total, sumZ / total);
  };
}

export function uprightTorso({ x, y, z }: Vector3): number {
  const { top, distance } = DRAWN_TORSO;
  const across = Math.sqrt(x * x + MIDLINE_BRIDGE * MIDLINE_BRIDGE);
  const core = distance(x, y, z + CHEST_SLOPE * Math.max(0, y - top));
  const withBust = blend(core, BUST.shape(across, y, z), BUST.fillet);
  return blend(withBust, SEAT.shape(across, y, z), SEAT.fillet);
}
