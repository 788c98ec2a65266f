/** Overlap of the body with the bar, the straps, the floor and itself. */
import type { Vector3 } from 'three';
import { BAR_RADIUS, STRAP_RADIUS } from '../figure/hoop';
import { length3 } from '../figure/shapes';
import { axisOf, pointOn } from '../figure/skeleton';
import { PAIRS, PARTS, type Ball, type Part } from './bodyParts';
import type { Rig } from './rig';
import { GIVE } from './sites';

export interface Overlap {
  name: string;
  /** Metres beyond the natural give of flesh. */
  depth: number;
  /** The depth of the same spheres in a slightly different rig. */
  depthIn: (rig: Rig) => number;
}

interface PlacedPart extends Part {
  centres: Vector3[];
  middle: Vector3;
  extent: number;
}

/** The distance from a point to the surface of something solid. */
type Obstacle = (point: Vector3, rig: Rig) => number;

/** How far from a named site the skin still counts as that site. */
const SITE_SPREAD = 0.04;

const centreOf = ({ bone, centre }: Ball, { body }: Rig) =>
  pointOn(bone(body), centre[0], centre[1], centre[2]);

function place({ name, balls }: Part, rig: Rig): PlacedPart {
  const centres = balls.map((ball) => centreOf(ball, rig));
  const middle = centres[centres.length >> 1];
  const extent = balls.reduce(
    (most, { radius }, i) =>
      Math.max(most, centres[i].distanceTo(middle) + radius),
    0
  );
  return { name, balls, centres, middle, extent };
}

const toBar: Obstacle = (point, { hoop }) => {
  const offset = point.clone().sub(hoop.position);
  const axial = offset.dot(axisOf(hoop, 0, 0, 1));
  const radial = Math.sqrt(Math.abs(offset.lengthSq() - axial * axial));
  return length3(axial, radial - hoop.radius, 0) - BAR_RADIUS;
};

const toStraps: Obstacle = ({ x, y, z }, { straps }) => {
  let least = Infinity;
  for (const { from } of straps) {
    const below = Math.min(0, y - from.y);
    least = Math.min(least, length3(x - from.x, below, z - from.z));
  }
  return least - STRAP_RADIUS;
};

const toFloor: Obstacle = ({ y }, { floor = -Infinity }) => y - floor;

function obstacleOverlap(
  name: string,
  obstacle: Obstacle,
  part: PlacedPart,
  rig: Rig
): Overlap | undefined {
  const depths = part.balls.map(
    ({ radius }, i) => radius - GIVE - obstacle(part.centres[i], rig)
  );
  const depth = Math.max(...depths);
  if (depth <= 0) return undefined;
  const ball = part.balls[depths.indexOf(depth)];
  return {
    name: `${name}/${part.name}`,
    depth,
    depthIn: (moved) =>
      ball.radius - GIVE - obstacle(centreOf(ball, moved), moved),
  };
}

function partOverlap(
  name: string,
  a: PlacedPart,
  b: PlacedPart
): Overlap | undefined {
  if (a.middle.distanceTo(b.middle) > a.extent + b.extent) return undefined;
  let deepest = { depth: 0, span: 0, i: 0, j: 0 };
  for (let i = 0; i < a.balls.length; i++) {
    for (let j = 0; j < b.balls.length; j++) {
      const span = a.balls[i].radius + b.balls[j].radius - 2 * GIVE;
      const depth = span - a.centres[i].distanceTo(b.centres[j]);
      if (depth > deepest.depth) deepest = { depth, span, i, j };
    }
  }
  const { depth, span, i, j } = deepest;
  if (depth === 0) return undefined;
  return {
    name,
    depth,
    depthIn: (moved) =>
      span -
      centreOf(a.balls[i], moved).distanceTo(centreOf(b.balls[j], moved)),
  };
}

/** The deepest overlap of each two things that overlap at all. */
export function overlaps(rig: Rig): Overlap[] {
  const parts = PARTS.map((part) => place(part, rig));
  return [
    ...parts.map((part) => obstacleOverlap('bar', toBar, part, rig)),
    ...parts.map((part) => obstacleOverlap('strap', toStraps, part, rig)),
    ...parts.map((part) => obstacleOverlap('floor', toFloor, part, rig)),
    ...PAIRS.map(({ name, a, b }) => partOverlap(name, parts[a], parts[b])),
  ].filter((overlap) => overlap !== undefined);
}

/** The spheres that make the skin around a point. */
export const skinAround = (point: Vector3, rig: Rig): Ball[] =>
  PARTS.flatMap(({ balls }) => balls).filter(
    (ball) => centreOf(ball, rig).distanceTo(point) <= ball.radius + SITE_SPREAD
  );

/** The least air between the bar and some skin; negative when it presses in. */
export const barClearance = (skin: Ball[], rig: Rig): number =>
  Math.min(
    ...skin.map((ball) => toBar(centreOf(ball, rig), rig) - ball.radius)
  );
