/** The posed body as distance fields. Parts blend only where they are joined. */
import type { Vector3 } from 'three';
import { LOFTS } from './anatomy';
import {
  blend,
  ellipsoid,
  length3,
  placed,
  ramp,
  upOf,
  type Field,
} from './shapes';
import { shoulderFields } from './shoulder';
import { SIDES, type Frame, type Side, type Skeleton } from './skeleton';
import { unbender, uprightTorso, type Unbend } from './torso';

/** Fillet widths in metres. */
const FILLET = {
  neck: 0.028,
  muscles: 0.03,
  ankle: 0.004,
  heel: 0.02,
};
/** These fade out within `reach`, so a limb laid on the trunk stays apart. */
const SHOULDER_FILLET = { width: 0.026, reach: 0.17 };
const HIP_FILLET = { width: 0.055, reach: 0.22 };
const HINGE_FILLET = { width: 0.005, reach: 0.09 };
/** Over these shares of `reach`, a limb's root sinks out of sight. */
const ROOT_SINK = { from: 0.6, to: 2.5 };

/** Offsets what the fillets add around the neck. */
const NECK_SLIMMING = 0.004;
const HEEL = ellipsoid([0, -0.018, -0.024], [0.02, 0.032, 0.026]);

interface SideFields {
  muscles: Field;
  arm: Field;
  upperArm: Field;
  forearm: Field;
  leg: Field;
  thigh: Field;
  lowerLeg: Field;
}

interface BodyPart {
  shape: Field;
  /** Outside this, another part draws the same skin. */
  region?: Field;
}

export interface BodyFields extends Record<Side, SideFields> {
  /** The trunk and both halves of each limb, which overlap where they join. */
  parts: BodyPart[];
  trunk: Field;
  neck: Field;
  unbend: Unbend;
}

function joined(a: Field, b: Field, fillet = 0): Field {
  return (x, y, z) => blend(a(x, y, z), b(x, y, z), fillet);
}

/** A straight knee or elbow takes no fillet, which would stand out as a ring. */
function hingeFillet(upper: Frame, lower: Frame): typeof HINGE_FILLET {
  const bend = ramp(0, Math.PI / 4, upOf(upper).angleTo(upOf(lower)));
  return { ...HINGE_FILLET, width: bend * HINGE_FILLET.width };
}

function sideFields(body: Skeleton, side: Side): SideFields {
  const bones = body[side];
  const { upperArm, muscles } = shoulderFields(body, side);
  const forearm = placed(bones.forearm, LOFTS.forearm.distance);
  const thigh = placed(bones.thigh, LOFTS.thigh.distance);
  const shin = placed(bones.shin, LOFTS.shin.distance);
  const foot = joined(LOFTS.foot.distance, HEEL, FILLET.heel);
  const lowerLeg = joined(shin, placed(bones.foot, foot), FILLET.ankle);
  return {
    muscles,
    upperArm,
    forearm,
    thigh,
    lowerLeg,
    arm: joined(upperArm, forearm),
    leg: joined(thigh, lowerLeg),
  };
}

/** Half a limb, its fillet and its root: the patch of `parent` around the join. */
function limbPart(
  limb: Field,
  parent: Field,
  joint: Vector3,
  { width, reach }: typeof HIP_FILLET
): BodyPart {
  const toJoint: Field = (x, y, z) =>
    length3(x - joint.x, y - joint.y, z - joint.z);
  const fillet: Field = (x, y, z) =>
    width * ramp(reach, reach / 3, toJoint(x, y, z));
  const root: Field = (x, y, z) =>
    parent(x, y, z) +
    reach *
      ramp(ROOT_SINK.from * reach, ROOT_SINK.to * reach, toJoint(x, y, z));
  return {
    shape: (x, y, z) => blend(root(x, y, z), limb(x, y, z), fillet(x, y, z)),
    region: (x, y, z) => limb(x, y, z) - fillet(x, y, z),
  };
}

export function bodyFields(body: Skeleton): BodyFields {
  const unbend = unbender(body.spine);
  const neck = placed(body.neck, LOFTS.neck.distance);
  const sides = {
    left: sideFields(body, 'left'),
    right: sideFields(body, 'right'),
  };
  const { left, right } = sides;
  const trunk: Field = (x, y, z) => {
    const muscles = Math.min(left.muscles(x, y, z), right.muscles(x, y, z));
    const torso = blend(uprightTorso(unbend(x, y, z)), muscles, FILLET.muscles);
    return blend(torso, neck(x, y, z) + NECK_SLIMMING, FILLET.neck);
  };
  const limbs = SIDES.flatMap((side) => {
    const { upperArm, forearm, thigh, lowerLeg } = sides[side];
    const bones = body[side];
    const elbow = hingeFillet(bones.upperArm, bones.forearm);
    const knee = hingeFillet(bones.thigh, bones.shin);
    return [
      limbPart(upperArm, trunk, bones.upperArm.position, SHOULDER_FILLET),
      limbPart(forearm, upperArm, bones.forearm.position, elbow),
      limbPart(thigh, trunk, bones.thigh.position, HIP_FILLET),
      limbPart(lowerLeg, thigh, bones.shin.position, knee),
    ];
  });
  return { parts: [{ shape: trunk }, ...limbs], trunk, neck, unbend, ...sides };
}
