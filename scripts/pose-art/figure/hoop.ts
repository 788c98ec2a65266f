/**
 * The hoop and its straps. The world origin is the rigging point, or midway
 * between the two rigging points.
 */
import { Vector3 } from 'three';
import { axisOf, pointOn, turn, type Frame } from './skeleton';

export const HOOP_RADIUS = 0.475;
export const BAR_RADIUS = 0.015;
export const STRAP_RADIUS = 0.011;
export const HOUR = Math.PI / 6;
/** Long enough to run out of any picture. */
const STRAP_LENGTH = 3;

export interface Apparatus {
  radius: number;
  /** One strap at 12 o'clock, or two at 11 and 1. */
  strapCount: 1 | 2;
}

export interface Hoop extends Frame {
  radius: number;
}

/** A taut, vertical strap, from its point on the hoop upwards. */
export interface Strap {
  from: Vector3;
  to: Vector3;
}

/** On two straps the hoop swings about their line and cannot roll. */
export function hangHoop(
  { radius, strapCount }: Apparatus,
  pitch: number,
  roll: number
): Hoop {
  const rotation = turn(pitch, 0, strapCount === 1 ? roll : 0);
  const depth = strapCount === 1 ? radius : radius * Math.cos(HOUR);
  const position = new Vector3(0, -depth, 0).applyQuaternion(rotation);
  return { radius, rotation, position };
}

/** Of two straps, the one at 11 o'clock comes first. */
export function strapsOf({ radius, strapCount }: Apparatus): Strap[] {
  const halfSpan = radius * Math.sin(HOUR);
  return (strapCount === 1 ? [0] : [-halfSpan, halfSpan]).map((x) => ({
    from: new Vector3(x, 0, 0),
    to: new Vector3(x, STRAP_LENGTH, 0),
  }));
}

export const clockDirection = (hour: number): Vector3 =>
  new Vector3(Math.sin(hour * HOUR), Math.cos(hour * HOUR), 0);

export function barAt(hoop: Hoop, hour: number): Vector3 {
  const { x, y } = clockDirection(hour);
  return pointOn(hoop, hoop.radius * x, hoop.radius * y, 0);
}

export function nearestHour(hoop: Hoop, point: Vector3): number {
  const offset = point.clone().sub(hoop.position);
  const across = offset.dot(axisOf(hoop, 1, 0, 0));
  return Math.atan2(across, offset.dot(axisOf(hoop, 0, 1, 0))) / HOUR;
}

/** The shorter way round the clock, positive clockwise. */
export const hoursBetween = (from: number, to: number): number =>
  ((to - from + 30) % 12) - 6;
