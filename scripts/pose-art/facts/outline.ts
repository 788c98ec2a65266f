/**
 * The few points that decide how a picture is framed. Meshing the figure gives
 * the same framing, but takes minutes for the whole catalog.
 */
import { MathUtils, Sphere, Vector3 } from 'three';
import { BAR_RADIUS, barAt } from '../figure/hoop';
import { pointOn, SIDES } from '../figure/skeleton';
import { PARTS } from '../solver/bodyParts';
import type { Position } from './tags';

/** In metres. */
const FIST_RADIUS = 0.032;
const HAND_LENGTH = 0.175;
const COLLAR_HEIGHT = 0.071;
const HOURS = Array.from({ length: 48 }, (_, i) => i / 4);

function spheresOf({ goals, rig: { body, hoop, straps } }: Position): Sphere[] {
  const flesh = PARTS.flatMap(({ balls }) => balls).map(
    ({ bone, centre, radius }) =>
      new Sphere(pointOn(bone(body), ...centre), radius)
  );
  const hands = SIDES.map((side) => {
    const grip = goals.contacts.find(({ hand }) => hand === side);
    return grip
      ? new Sphere(grip.site.locate(body), FIST_RADIUS)
      : new Sphere(pointOn(body[side].hand, 0, -HAND_LENGTH, 0), 0);
  });
  const ring = HOURS.map((hour) => new Sphere(barAt(hoop, hour), BAR_RADIUS));
  const collars = straps.map(({ from }) => new Sphere(from, COLLAR_HEIGHT));
  return [...flesh, ...hands, ...ring, ...collars];
}

/** Each sphere's top, bottom, left and right, as seen from `azimuth`. */
export function outlineOf(position: Position, azimuth: number): Float32Array {
  const up = new Vector3(0, 1, 0);
  const right = new Vector3(1, 0, 0).applyAxisAngle(
    up,
    MathUtils.degToRad(azimuth)
  );
  const points = spheresOf(position).flatMap(({ center, radius }) =>
    [up, right].flatMap((axis) =>
      [radius, -radius].map((by) => center.clone().addScaledVector(axis, by))
    )
  );
  return new Float32Array(points.flatMap((point) => point.toArray()));
}
