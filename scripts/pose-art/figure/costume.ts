/**
 * Dresses the body. Each vertex is marked with its signed distance to the
 * seams, so the seams stay sharp however coarse the mesh is.
 */
import type { BodyFields } from './bodyFields';
import { material, type Paint } from './model';
import type { Outfit, Performer } from './performer';
import { blend, ellipsoid, placed, type Field, type Triple } from './shapes';
import { LENGTH, SIDES, type Skeleton } from './skeleton';

interface Cut {
  /** The opening cut from the upright torso. */
  neckline: Field;
  sleeves: boolean;
  /** Its width in metres. */
  waistband: number;
}

const CUTS: Record<Outfit['cut'], Cut> = {
  tank: {
    neckline: ellipsoid([0, 0.52, 0.03], [0.072, 0.115, 0.16]),
    sleeves: false,
    waistband: 0.022,
  },
  longSleeves: {
    neckline: ellipsoid([0, 0.52, -0.04], [0.09, 0.125, 0.17]),
    sleeves: true,
    waistband: 0.022,
  },
  unitard: {
    neckline: ellipsoid([0, 0.52, -0.08], [0.076, 0.19, 0.17]),
    sleeves: false,
    waistband: 0.009,
  },
};

/** On the left of the upright torso, and open from front to back. */
const ARMHOLE = ellipsoid([0.19, 0.47, 0], [0.088, 0.135, 1]);
const NECK_CLEARANCE = 0.012;
const SEAM_ROUNDING = 0.015;
/** Bare skin above the joint, in metres. */
const CUFF = { wrist: 0.025, ankle: 0.055 };
/** The waistline dips to a point at the front and the back. */
const WAISTLINE = { height: 0.145, rise: 0.3 };
/** Stands for a seam that is nowhere near. */
const FAR = 0.1;

/** Gives a point's depth in the cloth, and height over leggings and waist. */
export function seamMarker(
  body: Skeleton,
  fields: BodyFields,
  outfit: Outfit
): (x: number, y: number, z: number) => Triple {
  const cut = CUTS[outfit.cut];
  const [left, right] = SIDES.map((side) => ({
    ...fields[side],
    aboveWrist: placed(
      body[side].forearm,
      (_, y) => y + LENGTH.forearm - CUFF.wrist
    ),
    aboveAnkle: placed(body[side].shin, (_, y) => y + LENGTH.shin - CUFF.ankle),
  }));

  return (x, y, z) => {
    const nearArm = left.arm(x, y, z) < right.arm(x, y, z) ? left : right;
    const nearLeg = left.leg(x, y, z) < right.leg(x, y, z) ? left : right;
    const toArm = nearArm.arm(x, y, z);
    const toLeg = nearLeg.leg(x, y, z);
    const toTrunk = fields.trunk(x, y, z);
    const ontoArm = Math.min(toTrunk, toLeg) - toArm;
    const upright = fields.unbend(x, y, z);
    const across = Math.abs(upright.x);

    let cloth = FAR;
    if (cut.sleeves && ontoArm > 0) {
      if (nearArm.forearm(x, y, z) <= toArm)
        cloth = nearArm.aboveWrist(x, y, z);
    } else if (toTrunk < toLeg) {
      cloth = blend(
        cut.neckline(across, upright.y, upright.z),
        fields.neck(x, y, z) - NECK_CLEARANCE,
        SEAM_ROUNDING
      );
      if (!cut.sleeves)
        cloth = Math.min(cloth, ARMHOLE(across, upright.y, upright.z));
    } else if (nearLeg.lowerLeg(x, y, z) <= toLeg) {
      cloth = nearLeg.aboveAnkle(x, y, z);
    }

    const aboveWaist = upright.y - WAISTLINE.height - WAISTLINE.rise * across;
    const aboveLeggings = Math.min(aboveWaist, toLeg - toTrunk);
    return cut.sleeves
      ? [
          cloth,
          Math.max(aboveLeggings, ontoArm),
          ontoArm > 0 ? FAR : aboveWaist,
        ]
      : [Math.min(cloth, -ontoArm), aboveLeggings, aboveWaist];
  };
}

export function costumePaint({ skin, outfit }: Performer): Paint {
  const { waistband } = CUTS[outfit.cut];
  const bare = material(skin, 'skin');
  const top = material(outfit.top, 'cloth');
  const leggings = material(outfit.leggings, 'cloth');
  const trim = material(outfit.trim, 'cloth');
  return (cloth, aboveLeggings, aboveWaist) => {
    if (cloth < 0) return bare;
    if (aboveLeggings < 0) return leggings;
    return aboveWaist < waistband ? trim : top;
  };
}
