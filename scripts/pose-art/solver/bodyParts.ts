/** The body as collisions see it: each part is a chain of spheres. */
import { LOFTS } from '../figure/anatomy';
import type { Triple } from '../figure/shapes';
import {
  SIDES,
  SPINE_HEIGHTS,
  type Frame,
  type Side,
  type Skeleton,
} from '../figure/skeleton';
import { spineIndexAt } from './sites';

export interface Ball {
  bone: (body: Skeleton) => Frame;
  centre: Triple;
  radius: number;
}
export interface Part {
  name: string;
  balls: Ball[];
}

const spread = (from: number, to: number, count: number) =>
  Array.from(
    { length: count },
    (_, i) => from + ((to - from) * i) / (count - 1)
  );

function torsoBalls(from: number, to: number): Ball[] {
  return spread(from, to, 5).flatMap((y) => {
    const { halfWidth, halfDepth, forward } = LOFTS.torso.sectionAt(y);
    const i = spineIndexAt(y);
    return [-1, 0, 1].map((column): Ball => ({
      bone: (body) => body.spine[i],
      centre: [column * (halfWidth - halfDepth), y - SPINE_HEIGHTS[i], forward],
      radius: halfDepth,
    }));
  });
}

function limbParts(side: Side): Part[] {
  const along = (
    bone: Exclude<keyof typeof LOFTS, 'torso' | 'neck'>,
    from: number,
    to: number,
    count: number
  ) =>
    spread(from, to, count).map((y): Ball => {
      const { halfDepth, forward } = LOFTS[bone].sectionAt(y);
      // A calf flattens against the bar, so its bulge is left out.
      return {
        bone: (body) => body[side][bone],
        centre: [0, y, bone === 'shin' ? 0 : forward],
        radius: halfDepth,
      };
    });
  const palm = spread(-0.02, -0.08, 4).map((y): Ball => ({
    bone: (body) => body[side].hand,
    centre: [0, y, 0],
    radius: 0.017,
  }));
  const heel: Ball = {
    bone: (body) => body[side].foot,
    centre: [0, -0.018, -0.024],
    radius: 0.026,
  };
  return Object.entries({
    shoulder: along('upperArm', 0, -0.1, 4),
    upperArm: along('upperArm', -0.135, -0.29, 6),
    forearm: along('forearm', -0.03, -0.25, 9),
    hand: palm,
    hip: along('thigh', 0, -0.14, 4),
    thigh: along('thigh', -0.19, -0.43, 7),
    shin: along('shin', -0.04, -0.415, 12),
    foot: [heel, ...along('foot', -0.03, -0.16, 7)],
  }).map(([name, balls]) => ({ name: `${side} ${name}`, balls }));
}

export const PARTS: Part[] = [
  { name: 'pelvis', balls: torsoBalls(-0.015, 0.18) },
  { name: 'chest', balls: torsoBalls(0.23, 0.41) },
  {
    name: 'head',
    balls: [
      { bone: (body) => body.neck, centre: [0, 0.03, 0], radius: 0.044 },
      { bone: (body) => body.neck, centre: [0, 0.07, 0.008], radius: 0.043 },
      { bone: (body) => body.head, centre: [0, 0.07, 0.005], radius: 0.086 },
      { bone: (body) => body.head, centre: [0, 0.01, 0.045], radius: 0.055 },
      { bone: (body) => body.head, centre: [0, 0.135, -0.075], radius: 0.045 },
    ],
  },
  ...SIDES.flatMap(limbParts),
];

/** Parts that overlap by construction. */
const JOINED = new Set([
  'pelvis/chest',
  'chest/head',
  'left hip/right hip',
  ...SIDES.flatMap((s) => [
    `chest/${s} shoulder`,
    `${s} shoulder/${s} upperArm`,
    `${s} upperArm/${s} forearm`,
    `${s} forearm/${s} hand`,
    `pelvis/${s} hip`,
    `${s} hip/${s} thigh`,
    `${s} thigh/${s} shin`,
    `${s} shin/${s} foot`,
  ]),
]);

/** The parts that can collide, as indexes into `PARTS`. */
export const PAIRS = PARTS.flatMap((first, a) =>
  PARTS.map((second, b) => ({ a, b, name: `${first.name}/${second.name}` }))
).filter(({ a, b, name }) => a < b && !JOINED.has(name));
