/** In a left hand the fingers run down -y, the palm faces -x, the thumb +z. */
import { Box3, MathUtils, Vector3 } from 'three';
import { meshField, type Surface } from './mesher';
import { blend, ellipsoid, taper, type Field, type Triple } from './shapes';
import { mirrorOf, type Side } from './skeleton';

interface HandShape {
  /** Degrees at the three knuckles of each finger, index first. */
  curls: Triple[];
  /** How far the fingers spread apart. */
  fan: number;
  thumb: [knuckle: Triple, tip: Triple];
}

const allFingers = (curl: Triple) => [curl, curl, curl, curl];

const SHAPES = {
  free: {
    curls: [
      [0, 6, 4],
      [17, 14, 8],
      [13, 14, 8],
      [5, 10, 8],
    ],
    fan: 1.5,
    thumb: [
      [-0.016, -0.06, 0.029],
      [-0.026, -0.102, 0.024],
    ],
  },
  grip: {
    curls: allFingers([42, 66, 58]),
    fan: 0,
    thumb: [
      [-0.036, -0.05, 0.032],
      [-0.052, -0.078, 0.03],
    ],
  },
  clasp: {
    curls: allFingers([32, 42, 30]),
    fan: 1,
    thumb: [
      [-0.03, -0.04, 0.032],
      [-0.064, -0.048, 0.026],
    ],
  },
} satisfies Record<string, HandShape>;
export type HandShapeName = keyof typeof SHAPES;

/** Index finger first, in metres. */
const FINGER_LENGTHS = [0.078, 0.085, 0.08, 0.066];
const BONE_SHARES = [0.44, 0.32, 0.24];
/** At the three knuckles and the tip. */
const FINGER_RADII = [0.0088, 0.0078, 0.0068, 0.0056];
const KNUCKLES = { y: -0.086, indexZ: 0.0228, spacing: 0.0152 };
const THUMB = {
  root: [-0.004, -0.024, 0.01] as Triple,
  rootRadius: 0.013,
  knuckleRadius: 0.0095,
  tipRadius: 0.0068,
};

const PALM = ellipsoid([0, -0.06, 0], [0.0125, 0.044, 0.032]);
const WRIST = taper([0, 0, 0], [0, -0.045, 0], 0.019, 0.013);
const FILLET = { wrist: 0.014, thumb: 0.008, fingers: 0.01 };
const BOUNDS = new Box3(
  new Vector3(-0.09, -0.2, -0.07),
  new Vector3(0.09, 0.04, 0.07)
);

function fingerBones(finger: number, { curls, fan }: HandShape): Field[] {
  const across = KNUCKLES.indexZ - KNUCKLES.spacing * finger;
  let joint: Triple = [0, KNUCKLES.y, across];
  let angle = 0;
  return BONE_SHARES.map((share, bone) => {
    const start = joint;
    const length = share * FINGER_LENGTHS[finger];
    angle += MathUtils.degToRad(curls[finger][bone]);
    joint = [
      start[0] - length * Math.sin(angle),
      start[1] - length * Math.cos(angle),
      start[2] + length * across * fan,
    ];
    return taper(start, joint, FINGER_RADII[bone], FINGER_RADII[bone + 1]);
  });
}

export function handSurface(
  side: Side,
  shapeName: HandShapeName,
  cell: number
): Surface {
  const shape: HandShape = SHAPES[shapeName];
  const [knuckle, tip] = shape.thumb;
  const digits = [
    ...FINGER_LENGTHS.flatMap((_, finger) => fingerBones(finger, shape)),
    taper(knuckle, tip, THUMB.knuckleRadius, THUMB.tipRadius),
  ];
  const thumbBase = taper(
    THUMB.root,
    knuckle,
    THUMB.rootRadius,
    THUMB.knuckleRadius
  );
  const mirror = mirrorOf(side);
  const hand: Field = (sidedX, y, z) => {
    const x = mirror * sidedX;
    const palm = blend(PALM(x, y, z), WRIST(x, y, z), FILLET.wrist);
    const withThumb = blend(palm, thumbBase(x, y, z), FILLET.thumb);
    let nearest = Infinity;
    for (const digit of digits) nearest = Math.min(nearest, digit(x, y, z));
    return blend(withThumb, nearest, FILLET.fingers);
  };
  return meshField(hand, BOUNDS, cell);
}
