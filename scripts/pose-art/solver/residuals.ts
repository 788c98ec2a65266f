/** What the solver minimises: physics is firm and the rest is a wish. */
import { Vector3 } from 'three';
import { HOUR, hoursBetween, nearestHour } from '../figure/hoop';
import { axisOf, DEG, JOINTS, LIMB, SIDES, TRUNK } from '../figure/skeleton';
import { overlaps } from './collide';
import type { Contact } from './contacts';
import type { Goals } from './format';
import type { Problem } from './leastSquares';
import {
  aims,
  contactGap,
  imbalance,
  isGrounded,
  rangeExcesses,
} from './measure';
import { buildRig, HOOP_PITCH, HOOP_ROLL, type Rig } from './rig';
import { freeFallAt } from './support';
import { RANGE, SLIDE, WISH, type Firmness } from './weights';

/** A fully locked elbow looks broken. */
const STRAIGHT_ELBOW = 7 * DEG;
/** The free fall to aim under, in metres: well inside the check's limit. */
const SECURE_FALL = 0.015;

const SPINE_BENDS = [
  {
    bend: 'arch',
    low: TRUNK.lowArch,
    high: TRUNK.highArch,
    neck: TRUNK.neckArch,
  },
  {
    bend: 'lean',
    low: TRUNK.lowLean,
    high: TRUNK.highLean,
    neck: TRUNK.neckLean,
  },
  {
    bend: 'twist',
    low: TRUNK.lowTwist,
    high: TRUNK.highTwist,
    neck: TRUNK.neckTwist,
  },
] as const;

function plumbWish(goals: Goals): number {
  const isTouched = goals.contacts.some(({ kind }) => kind === 'bar');
  if (!isTouched) return WISH.untouchedHoop;
  return isGrounded(goals) ? WISH.unloadedHoop : WISH.uprightHoop;
}

function addWishes(out: number[], goals: Goals, rig: Rig): void {
  const { values } = rig;
  JOINTS.forEach(({ relaxed, stiffness }, i) =>
    out.push(stiffness * (values[i] - relaxed))
  );
  for (const { actual, wanted, weight } of aims(goals, rig)) {
    addVector(out, actual.sub(wanted), weight);
  }
  const neckWeight = goals.gaze ? WISH.neckWithGaze : WISH.neck;
  for (const { bend, low, high, neck } of SPINE_BENDS) {
    const half = goals.spine[bend] / 2;
    out.push(
      WISH.spine * (values[low] - half),
      WISH.spine * (values[high] - half),
      neckWeight * (values[neck] - half)
    );
  }
  for (const side of SIDES) {
    const { arm, leg, ankle } = goals[side];
    const at = LIMB[side];
    if (arm.straight) {
      out.push(WISH.straightElbow * (values[at.elbow] - STRAIGHT_ELBOW));
    }
    if (goals.shrug !== undefined) {
      out.push(WISH.shrug * (values[at.shrug] - goals.shrug));
    }
    if (leg.straight) out.push(WISH.straightKnee * values[at.knee]);
    if (ankle !== undefined) out.push(WISH.ankle * (values[at.ankle] - ankle));
  }
  const plumb = plumbWish(goals);
  out.push(plumb * values[HOOP_PITCH], plumb * values[HOOP_ROLL]);
}

function addVector(out: number[], { x, y, z }: Vector3, weight: number): void {
  out.push(weight * x, weight * y, weight * z);
}

function addContact(
  out: number[],
  contact: Contact,
  rig: Rig,
  firmness: Firmness
): void {
  const { body, hoop } = rig;
  const weight = contact.hand ? firmness.grip : firmness.contact;
  addVector(out, contactGap(contact, rig), weight);
  let along = contact.kind === 'strap' ? new Vector3(0, 1, 0) : undefined;
  if (contact.kind === 'bar') {
    const hour = nearestHour(hoop, contact.site.locate(body));
    out.push(SLIDE * hoursBetween(contact.hour, hour));
    along = axisOf(hoop, Math.cos(hour * HOUR), -Math.sin(hour * HOUR), 0);
  }
  if (contact.hand && along) {
    const knuckles = axisOf(body[contact.hand].hand, 0, 0, 1);
    addVector(out, knuckles.cross(along), WISH.gripAlongBar);
  }
}

export function problemOf(goals: Goals, firmness: Firmness): Problem {
  return (around) => {
    const start = buildRig(goals, around);
    const collisions = firmness.overlap > 0 ? overlaps(start) : [];
    const falls = goals.heldBy.map((contact) => freeFallAt(contact, start));
    return (values) => {
      const rig = buildRig(goals, values);
      const out = rangeExcesses(values).map((excess) => RANGE * excess);
      addWishes(out, goals, rig);
      for (const contact of goals.contacts) {
        addContact(out, contact, rig, firmness);
      }
      addVector(out, imbalance(goals, rig), firmness.balance);
      for (const { depthIn } of collisions) {
        out.push(firmness.overlap * depthIn(rig));
      }
      for (const fallIn of falls) {
        out.push(firmness.contact * Math.max(0, fallIn(rig) - SECURE_FALL));
      }
      return out;
    };
  };
}
