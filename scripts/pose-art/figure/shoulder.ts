/** The muscles that carry the line of the arm into the neck and the ribs. */
import { LOFTS } from './anatomy';
import { blend, placed, taper, upOf, type Field, type Triple } from './shapes';
import {
  mirrorOf,
  pointOn,
  type Frame,
  type Side,
  type Skeleton,
} from './skeleton';

/**
 * The top `length` of the arm curves towards the chest by `inset` and thins by
 * `slimming`. Left straight, its round end stands out as a knob.
 */
const ARM_ROOT = { length: 0.13, inset: 0.017, slimming: 0.004 };
/** The curve stops growing past the joint, or it would fold the field. */
const MOST_CURVE = 1.5;

/** Origins are on the left side; radii are at the origin and at the arm. */
const TRAPEZIUS = {
  origin: [0.008, 0.027, -0.008],
  radii: [0.027, 0.031],
} as const;
const LATISSIMUS = {
  origin: [0.058, 0.02, -0.004],
  radii: [0.05, 0.029],
} as const;
/** How far down the arm the latissimus ends: arm out to the side, and raised. */
const LATISSIMUS_END = { level: 0.012, overhead: 0.085 };
const MUSCLE_FILLET = 0.012;

const RIB_BONE = 4;
const CHEST_BONE = 6;

export function shoulderFields(
  body: Skeleton,
  side: Side
): { upperArm: Field; muscles: Field } {
  const bone = body[side].upperArm;
  const chest = body.spine[CHEST_BONE];
  const inset = chest.position
    .clone()
    .sub(bone.position)
    .setLength(ARM_ROOT.inset);

  const straightArm = placed(bone, LOFTS.upperArm.distance);
  const rootShare = placed(bone, (_, y) =>
    Math.min(MOST_CURVE, Math.max(0, 1 + y / ARM_ROOT.length))
  );
  const upperArm: Field = (x, y, z) => {
    const share = rootShare(x, y, z);
    const curve = share * share;
    return (
      straightArm(
        x - curve * inset.x,
        y - curve * inset.y,
        z - curve * inset.z
      ) +
      curve * ARM_ROOT.slimming
    );
  };

  const on = (frame: Frame, [x, y, z]: Readonly<Triple>) =>
    pointOn(frame, mirrorOf(side) * x, y, z).toArray();
  const raised = Math.max(0, -upOf(bone).dot(upOf(chest)));
  const { level, overhead } = LATISSIMUS_END;
  const trapezius = taper(
    on(body.neck, TRAPEZIUS.origin),
    bone.position.clone().add(inset).toArray(),
    ...TRAPEZIUS.radii
  );
  const latissimus = taper(
    on(body.spine[RIB_BONE], LATISSIMUS.origin),
    on(bone, [0, -level - raised * (overhead - level), 0]),
    ...LATISSIMUS.radii
  );
  return {
    upperArm,
    muscles: (x, y, z) =>
      blend(trapezius(x, y, z), latissimus(x, y, z), MUSCLE_FILLET),
  };
}
