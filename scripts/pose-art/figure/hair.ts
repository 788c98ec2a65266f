/** Tied-up hair, in the head's coordinates. It stays close, clear of the bar. */
import { Vector3 } from 'three';
import type { HairStyle } from './performer';
import { ellipsoid, ramp, taper, type Field } from './shapes';

/** Heights of the hairline: at the nape, then gained by the ear and the brow. */
const HAIRLINE = { nape: 0, ear: 0.056, brow: 0.066 };
/** The hair falls away from a side parting, as a slope and a curve. */
const PARTING = { x: 0.016, slope: 0.26, curve: 6 };
const NAPE_CURVE = 5;

/** Positive where hair grows. */
export const aboveHairline: Field = (x, y, z) => {
  const pastEar = ramp(-0.03, 0.005, z);
  const pastTemple = ramp(0.015, 0.06, z);
  const sweep = PARTING.slope * Math.abs(x - PARTING.x) + PARTING.curve * x * x;
  const nape = (1 - pastEar) * (HAIRLINE.nape + NAPE_CURVE * x * x);
  return (
    y - nape - pastEar * HAIRLINE.ear - pastTemple * (HAIRLINE.brow - sweep)
  );
};

const SCALP = { thickness: 0.008, strandDepth: 0.00045, strands: 24 };

/** How far the combed hair stands off the skull. Strands run to the tie. */
export const hairThickness: Field = (x, y, z) => {
  const cover = ramp(-0.004, 0.024, aboveHairline(x, y, z));
  if (cover === 0) return 0;
  const aroundTie = Math.atan2(x, 0.8 * (y - 0.074) + 0.6 * z);
  return (
    cover *
    (SCALP.thickness + SCALP.strandDepth * Math.sin(SCALP.strands * aroundTie))
  );
};

const BUN = {
  shape: ellipsoid([0, 0.137, -0.078], [0.047, 0.04, 0.04]),
  coilDepth: 0.0009,
  coilsPerMetre: 330,
};
const bun: Field = (x, y, z) =>
  BUN.shape(x, y, z) +
  BUN.coilDepth * Math.sin(BUN.coilsPerMetre * (x / 2 + y - z));

const PUFF = {
  shape: ellipsoid([0, 0.14, -0.074], [0.056, 0.048, 0.049]),
  curlDepth: 0.0013,
  curlsPerMetre: 300,
};
const curl = (along: number) => Math.sin(PUFF.curlsPerMetre * along);
const puff: Field = (x, y, z) =>
  PUFF.shape(x, y, z) +
  PUFF.curlDepth * (curl(x + y / 2) + curl(y + z / 2) + curl(z + x / 2));

/** The braid circles the head on a ring that tilts down to the nape. */
const BRAID = {
  centre: new Vector3(0, 0.106, -0.014),
  halfWidth: 0.069,
  halfLength: 0.079,
  tilt: -0.68,
  plaits: 20,
  weave: 0.008,
  radius: 0.0125,
};

function onBraid(plait: number, lift: number) {
  const angle = (2 * Math.PI * plait) / BRAID.plaits;
  return new Vector3(
    BRAID.halfWidth * Math.sin(angle),
    lift,
    BRAID.halfLength * Math.cos(angle)
  )
    .applyAxisAngle(new Vector3(1, 0, 0), BRAID.tilt)
    .add(BRAID.centre)
    .toArray();
}

const PLAITS = Array.from({ length: BRAID.plaits }, (_, i) =>
  taper(
    onBraid(i, -BRAID.weave),
    onBraid(i + 1.3, BRAID.weave),
    BRAID.radius,
    BRAID.radius
  )
);

const braidedCrown: Field = (x, y, z) => {
  let nearest = Infinity;
  for (const plait of PLAITS) nearest = Math.min(nearest, plait(x, y, z));
  return nearest;
};

export const UPDOS: Record<HairStyle, { shape: Field; hasTie: boolean }> = {
  bun: { shape: bun, hasTie: true },
  puff: { shape: puff, hasTie: true },
  braidedCrown: { shape: braidedCrown, hasTie: false },
};
