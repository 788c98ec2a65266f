/** The head with its face and hair. The origin is the top of the neck. */
import { Box3, Vector3 } from 'three';
import { facePaint } from './face';
import { aboveHairline, hairThickness, UPDOS } from './hair';
import { meshField } from './mesher';
import { attach, material, type Model, type Paint } from './model';
import type { Performer } from './performer';
import { blend, ellipsoid, taper, type Field } from './shapes';
import type { Frame } from './skeleton';

/** The left half; the right is its mirror image. */
const PARTS = {
  skull: ellipsoid([0, 0.074, 0.006], [0.071, 0.079, 0.087]),
  cheeks: ellipsoid([0, 0.032, 0.031], [0.059, 0.061, 0.059]),
  chin: ellipsoid([0, -0.008, 0.054], [0.027, 0.028, 0.027]),
  nose: taper([0, 0.056, 0.085], [0, 0.03, 0.096], 0.004, 0.0068),
  nostrils: ellipsoid([0, 0.027, 0.089], [0.0125, 0.006, 0.007]),
  mouth: ellipsoid([0, 0.004, 0.079], [0.018, 0.008, 0.008]),
  ear: ellipsoid([0.065, 0.046, 0.006], [0.007, 0.018, 0.011]),
};
const FILLET = { cheeks: 0.015, chin: 0.025, features: 0.009, updo: 0.005 };
const BOUNDS = new Box3(
  new Vector3(-0.11, -0.07, -0.15),
  new Vector3(0.11, 0.22, 0.13)
);

/** A point this close to a part takes its paint. */
const PAINT_REACH = 0.003;
/** The tie covers the updo up to this far from the skull. */
const TIE_HEIGHT = 0.017;
/** Make-up goes only in front of this depth. */
const FACE_DEPTH = 0.04;

function headField(updo: Field): Field {
  const { skull, cheeks, chin, nose, nostrils, mouth, ear } = PARTS;
  return (x, y, z) => {
    const upper = blend(skull(x, y, z), cheeks(x, y, z), FILLET.cheeks);
    const bare = blend(upper, chin(x, y, z), FILLET.chin);
    const features = Math.min(
      nose(x, y, z),
      nostrils(x, y, z),
      mouth(x, y, z),
      ear(Math.abs(x), y, z)
    );
    const head = blend(
      bare - hairThickness(x, y, z),
      features,
      FILLET.features
    );
    return blend(head, updo(x, y, z), FILLET.updo);
  };
}

function headPaint(performer: Performer): Paint {
  const updo = UPDOS[performer.hairStyle];
  const skin = material(performer.skin, 'skin');
  const hair = material(performer.hair, 'hair');
  const tie = material(performer.outfit.leggings, 'cloth');
  const face = facePaint(performer);
  return (x, y, z) => {
    if (aboveHairline(x, y, z) < 0) return z > FACE_DEPTH ? face(x, y) : skin;
    if (PARTS.ear(Math.abs(x), y, z) < PAINT_REACH) return skin;
    const isTie =
      updo.hasTie &&
      PARTS.skull(x, y, z) < TIE_HEIGHT &&
      updo.shape(x, y, z) < PAINT_REACH;
    return isTie ? tie : hair;
  };
}

export function headModel(
  frame: Frame,
  performer: Performer,
  cell: number
): Model {
  const field = headField(UPDOS[performer.hairStyle].shape);
  return attach(meshField(field, BOUNDS, cell), frame, headPaint(performer));
}
