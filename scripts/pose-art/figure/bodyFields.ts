/** The posed body as distance fields. Parts blend only where they are joined. */
import type { Vector3 } from 'three';
import { LOFTS } from './anatomy';
import { blend, ellipsoid, length3, placed, ramp, type Field } from './shapes';
import { shoulderFields } from './shoulder';
import type { Side, Skeleton } from './skeleton';
import { unbender, uprightTorso, type Unbend } from './torso';

/** Fillet widths in metres. */
const FILLET = {
  neck: 0.028,
  muscles: 0.03,
  elbow: 0.004,
  knee: 0.005,
  ankle: 0.004,
  heel: 0.02,
};
/** These fade out within `reach`, so a limb laid on the trunk stays apart. */
const SHOULDER_FILLET = { width: 0.026, reach: 0.17 };
const HIP_FILLET = { width: 0.055, reach: 0.22 };

/** Offsets what the fillets add around the neck. */
const NECK_SLIMMING = 0.004;
const HEEL = ellipsoid([0, -0.018, -0.024], [0.02, 0.032, 0.026]);

interface SideFields {
  muscles: Field;
  arm: Field;
  forearm: Field;
  leg: Field;
  lowerLeg: Field;
}

export interface BodyFields extends Record<Side, SideFields> {
  whole: Field;
  trunk: Field;
  neck: Field;
  unbend: Unbend;
}

function joined(a: Field, b: Field, fillet: number): Field {
  return (x, y, z) => blend(a(x, y, z), b(x, y, z), fillet);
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
    forearm,
    lowerLeg,
    arm: joined(upperArm, forearm, FILLET.elbow),
    leg: joined(thigh, lowerLeg, FILLET.knee),
  };
}

function filletNear(
  joint: Vector3,
  { width, reach }: typeof HIP_FILLET
): Field {
  return (x, y, z) =>
    width *
    ramp(reach, reach / 3, length3(x - joint.x, y - joint.y, z - joint.z));
}

export function bodyFields(body: Skeleton): BodyFields {
  const unbend = unbender(body.spine);
  const neck = placed(body.neck, LOFTS.neck.distance);
  const left = sideFields(body, 'left');
  const right = sideFields(body, 'right');
  const limbs = [
    { fields: left, bones: body.left },
    { fields: right, bones: body.right },
  ].flatMap(({ fields, bones }) => [
    {
      limb: fields.arm,
      fillet: filletNear(bones.upperArm.position, SHOULDER_FILLET),
    },
    { limb: fields.leg, fillet: filletNear(bones.thigh.position, HIP_FILLET) },
  ]);

  const trunk: Field = (x, y, z) => {
    const muscles = Math.min(left.muscles(x, y, z), right.muscles(x, y, z));
    const torso = blend(uprightTorso(unbend(x, y, z)), muscles, FILLET.muscles);
    return blend(torso, neck(x, y, z) + NECK_SLIMMING, FILLET.neck);
  };
  const whole: Field = (x, y, z) => {
    const toTrunk = trunk(x, y, z);
    let nearest = toTrunk;
    for (const { limb, fillet } of limbs) {
      nearest = Math.min(
        nearest,
        blend(toTrunk, limb(x, y, z), fillet(x, y, z))
      );
    }
    return nearest;
  };
  return { whole, trunk, neck, unbend, left, right };
}
