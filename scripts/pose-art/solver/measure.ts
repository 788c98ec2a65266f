/** Measurements of a rig, which the solver reduces and the checks judge. */
import { MathUtils, Vector3 } from 'three';
import { barAt, nearestHour } from '../figure/hoop';
import {
  axisOf,
  JOINTS,
  mirrorOf,
  pointOn,
  SIDES,
  type Frame,
} from '../figure/skeleton';
import type { Contact } from './contacts';
import type { Goals } from './format';
import type { Rig } from './rig';
import { STANDOFF } from './sites';
import { AIM } from './weights';

/** Distances in metres. */
const STAY_CLEARANCE = 0.03;
const LOWEST_STRAP_HOLD = 0.12;
/** A held limb sits this much deeper in the open palm than a bar would. */
const CLASP_DEPTH = 0.022;
/** How far a strap leaves its line to pass round a limb. */
const WRAP_BEND = 0.035;

const KILOGRAMS = {
  hoop: 4,
  pelvis: 9,
  belly: 7,
  chest: 10,
  head: 4,
  upperArm: 1.5,
  forearm: 1.1,
  thigh: 7.5,
  shin: 3.4,
};

function centreOfMass({ body, hoop }: Rig): Vector3 {
  const masses = [
    { at: hoop.position, mass: KILOGRAMS.hoop },
    { at: pointOn(body.spine[0], 0, 0.03, 0), mass: KILOGRAMS.pelvis },
    { at: body.spine[3].position, mass: KILOGRAMS.belly },
    { at: body.spine[6].position, mass: KILOGRAMS.chest },
    { at: pointOn(body.head, 0, 0.04, 0), mass: KILOGRAMS.head },
  ];
  for (const side of SIDES) {
    const { upperArm, forearm, thigh, shin } = body[side];
    masses.push(
      { at: pointOn(upperArm, 0, -0.14, 0), mass: KILOGRAMS.upperArm },
      { at: pointOn(forearm, 0, -0.16, 0), mass: KILOGRAMS.forearm },
      { at: pointOn(thigh, 0, -0.17, 0), mass: KILOGRAMS.thigh },
      { at: pointOn(shin, 0, -0.24, 0), mass: KILOGRAMS.shin }
    );
  }
  const moment = new Vector3();
  for (const { at, mass } of masses) moment.addScaledVector(at, mass);
  return moment.divideScalar(masses.reduce((sum, { mass }) => sum + mass, 0));
}

export const isGrounded = ({ heldBy }: Goals): boolean =>
  heldBy.some(({ kind }) => kind === 'floor');

/** The level offset of a hanging centre of mass from under the rigging. */
export function imbalance(goals: Goals, rig: Rig): Vector3 {
  if (isGrounded(goals)) return new Vector3();
  const { x, z } = centreOfMass(rig);
  const halfSpan = Math.abs(rig.straps[0].from.x);
  return new Vector3(x - MathUtils.clamp(x, -halfSpan, halfSpan), 0, z);
}

const shorten = (vector: Vector3, by: number) =>
  vector.setLength(vector.length() - by);

const beyond = (vector: Vector3, slack: number) =>
  shorten(vector, Math.min(slack, vector.length()));

/** The vector by which a contact misses; zero when it holds. */
export function contactGap(
  contact: Contact,
  { body, hoop, straps, floor = -Infinity }: Rig
): Vector3 {
  const point = contact.site.locate(body);
  const { reach } = contact.site;
  switch (contact.kind) {
    case 'bar':
      return shorten(point.sub(barAt(hoop, nearestHour(hoop, point))), reach);
    case 'strap': {
      const { x, z } = straps[contact.strap].from;
      const y = contact.height ?? Math.max(point.y, LOWEST_STRAP_HOLD);
      point.sub({ x, y, z });
      return contact.wrapped
        ? beyond(point, reach + WRAP_BEND)
        : shorten(point, reach);
    }
    case 'floor':
      // A site leaves room for a bar, which is not under it.
      return new Vector3(0, point.y - reach + STANDOFF - floor, 0);
    case 'hold': {
      const apart = Math.max(0, contact.other.reach - CLASP_DEPTH);
      return shorten(point.sub(contact.other.locate(body)), apart);
    }
    case 'touch': {
      // Each site leaves room for a bar, which is not between them.
      const apart = Math.abs(reach + contact.other.reach - 2 * STANDOFF);
      return beyond(point.sub(contact.other.locate(body)), apart);
    }
    case 'side': {
      const outwards = axisOf(hoop, 0, 0, contact.sign);
      const clearance = point.dot(outwards) - reach - STAY_CLEARANCE;
      return outwards.multiplyScalar(Math.min(0, clearance));
    }
    case 'ring': {
      point.sub(hoop.position).projectOnPlane(axisOf(hoop, 0, 0, 1));
      const clearance =
        contact.sign * (point.length() - hoop.radius) - STAY_CLEARANCE;
      return point.setLength(Math.min(0, clearance));
    }
  }
}

/** Radians by which each joint is beyond its range. */
export const rangeExcesses = (values: number[]): number[] =>
  JOINTS.map(({ min, max }, i) =>
    Math.max(0, values[i] - max, min - values[i])
  );

interface Aim {
  name: string;
  actual: Vector3;
  wanted: Vector3;
  weight: number;
}

/** Legs aimed the same way meet at the ankles instead of running parallel. */
const LEG_CONVERGENCE = 0.06;

/** Straight down from a foot that stands flat, in the foot's own frame. */
const UNDER_FOOT = [0, -0.22, -0.975] as const;
const DOWN = new Vector3(0, -1, 0);

const along = (bone: Frame) => axisOf(bone, 0, -1, 0);
const aim = (
  name: string,
  actual: Vector3,
  wanted: Vector3 | undefined,
  weight: number
): Aim | undefined => wanted && { name, actual, wanted, weight };

/** Every direction the author asks for, beside the direction the body has. */
export function aims(goals: Goals, { body }: Rig): Aim[] {
  const pelvis = body.spine[0];
  const up = body.neck.position.clone().sub(pelvis.position).normalize();
  const left = axisOf(pelvis, 1, 0, 0).projectOnPlane(up).normalize();
  const all = [
    aim('torso', up, goals.torsoUp, AIM.torsoPoints),
    aim('left side of the hips', left, goals.torsoLeft, AIM.torsoFaces),
    aim('gaze', axisOf(body.head, 0, 0, 1), goals.gaze, AIM.gaze),
  ];
  for (const side of SIDES) {
    const { arm, thumb, leg } = goals[side];
    const { upperArm, forearm, hand, thigh, shin, foot } = body[side];
    const standsFlat = goals.contacts.some(
      ({ kind, siteName }) => kind === 'floor' && siteName === `${side} sole`
    );
    if (standsFlat) {
      all.push(
        aim(`${side} sole`, axisOf(foot, ...UNDER_FOOT), DOWN, AIM.flatFoot)
      );
    }
    const splay = axisOf(pelvis, LEG_CONVERGENCE * mirrorOf(side), 0, 0);
    all.push(
      aim(`${side} upper arm`, along(upperArm), arm.upper, AIM.arm),
      aim(`${side} forearm`, along(forearm), arm.lower, AIM.arm),
      aim(`${side} thumb`, axisOf(hand, 0, 0, 1), thumb, AIM.thumb),
      aim(`${side} thigh`, along(thigh).add(splay), leg.upper, AIM.leg),
      aim(`${side} shin`, along(shin).add(splay), leg.lower, AIM.leg)
    );
  }
  return all.filter((entry) => entry !== undefined);
}
