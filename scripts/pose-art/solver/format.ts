/** The authoring format, which ../README.md explains, and its parser. */
import type { Vector3 } from 'three';
import { z } from 'zod';
import { barAt, hangHoop, HOOP_RADIUS, type Apparatus } from '../figure/hoop';
import { DEG, type Side } from '../figure/skeleton';
import {
  bothSidesOf,
  isOnApparatus,
  isOnSomething,
  parseContacts,
  type Contact,
} from './contacts';
import { parseDirection, parseLimb, type LimbGoal } from './directions';

const words = z.string().trim().min(1);
const degrees = z.number().min(-180).max(180);
const foot = z.enum(['pointed', 'flexed']);

const shapeSchema = z.strictObject({
  hoop: z
    .strictObject({
      straps: z.literal([1, 2]).optional(),
      diameter: z.number().min(0.8).max(1.1).optional(),
    })
    .optional(),
  torso: z.strictObject({ points: words, faces: words }),
  spine: z
    .strictObject({ arch: degrees, lean: degrees, twist: degrees })
    .partial()
    .optional(),
  gaze: words.optional(),
  shrug: degrees.optional(),
  arms: words.optional(),
  leftArm: words.optional(),
  rightArm: words.optional(),
  thumbs: words.optional(),
  legs: words.optional(),
  leftLeg: words.optional(),
  rightLeg: words.optional(),
  feet: foot.optional(),
  leftFoot: foot.optional(),
  rightFoot: foot.optional(),
  contacts: z.array(words),
  heldBy: z.array(words).min(1),
  floor: z.number().min(0.3).max(2.5).optional(),
  tilt: z
    .strictObject({ upTo: z.number().positive().max(90), because: words })
    .optional(),
  // Further round, the hoop is edge-on or the view repeats the one from behind.
  camera: z.number().min(-75).max(75).optional(),
});

export type Shape = z.infer<typeof shapeSchema>;

interface SideGoals {
  arm: LimbGoal;
  thumb?: Vector3;
  leg: LimbGoal;
  ankle?: number;
}

/** A shape as the solver reads it: unit vectors, radians and metres. */
export interface Goals extends Record<Side, SideGoals> {
  apparatus: Apparatus;
  torsoUp: Vector3;
  torsoLeft: Vector3;
  spine: { arch: number; lean: number; twist: number };
  gaze?: Vector3;
  shrug?: number;
  contacts: Contact[];
  /** Those of the contacts that bear weight. */
  heldBy: Contact[];
  /** The floor's height in the world, when it is within reach. */
  floor?: number;
  allowedTiltDegrees?: number;
}

export interface Pose {
  slug: string;
  shape: Shape;
  goals: Goals;
}

/** Degrees from a pointed foot, by name and by the site that takes the load. */
const ANKLE_BY_NAME = { pointed: 0, flexed: 95 };
const ANKLE_BY_SITE = { sole: 60, ballOfFoot: 60, instep: 100, heel: 0 };
/** The sine of the least angle between `points` and `faces`. */
const LEAST_TORSO_SKEW = 0.3;

function ankleGoal(
  shape: Shape,
  side: Side,
  contacts: Contact[]
): number | undefined {
  const named = shape[`${side}Foot`] ?? shape.feet;
  if (named) return ANKLE_BY_NAME[named] * DEG;
  const loaded = contacts.filter(isOnApparatus).map(({ siteName }) => siteName);
  const found = Object.entries(ANKLE_BY_SITE).find(([site]) =>
    loaded.includes(`${side} ${site}`)
  );
  return found && found[1] * DEG;
}

function bearersOf({ heldBy }: Shape, contacts: Contact[]): Contact[] {
  return [...new Set(heldBy.flatMap(bothSidesOf))].map((name) => {
    const bearer = contacts
      .filter(isOnSomething)
      .find(({ siteName }) => siteName === name);
    if (!bearer) throw new Error(`"${name}" is in heldBy, but is on nothing`);
    return bearer;
  });
}

function floorOf(
  { floor }: Shape,
  contacts: Contact[],
  apparatus: Apparatus
): number | undefined {
  if (floor) return barAt(hangHoop(apparatus, 0, 0), 6).y - floor;
  if (contacts.some(({ kind }) => kind === 'floor')) {
    throw new Error('a contact on the floor needs the "floor" field');
  }
  return undefined;
}

function goalsOf(shape: Shape): Goals {
  const torsoUp = parseDirection(shape.torso.points);
  const torsoLeft = torsoUp.clone().cross(parseDirection(shape.torso.faces));
  if (torsoLeft.length() < LEAST_TORSO_SKEW) {
    throw new Error('the torso cannot face the way it points');
  }
  torsoLeft.normalize();
  const { straps = 1, diameter = 2 * HOOP_RADIUS } = shape.hoop ?? {};
  const apparatus = { strapCount: straps, radius: diameter / 2 };
  const contacts = parseContacts(shape.contacts, torsoLeft, apparatus);
  const sideGoals = (side: Side, out: Vector3): SideGoals => ({
    arm: parseLimb(shape[`${side}Arm`] ?? shape.arms, out),
    thumb: parseLimb(shape.thumbs, out).upper,
    leg: parseLimb(shape[`${side}Leg`] ?? shape.legs, out),
    ankle: ankleGoal(shape, side, contacts),
  });
  const { arch = 0, lean = 0, twist = 0 } = shape.spine ?? {};
  return {
    apparatus,
    torsoUp,
    torsoLeft,
    spine: { arch: arch * DEG, lean: lean * DEG, twist: twist * DEG },
    gaze: shape.gaze ? parseDirection(shape.gaze) : undefined,
    shrug: shape.shrug && shape.shrug * DEG,
    left: sideGoals('left', torsoLeft),
    right: sideGoals('right', torsoLeft.clone().negate()),
    contacts,
    heldBy: bearersOf(shape, contacts),
    floor: floorOf(shape, contacts, apparatus),
    allowedTiltDegrees: shape.tilt?.upTo,
  };
}

/** Throws an error that begins with the slug. */
export function parsePose(slug: string, authored: unknown): Pose {
  try {
    const shape = shapeSchema.parse(authored);
    return { slug, shape, goals: goalsOf(shape) };
  } catch (cause) {
    if (!(cause instanceof Error)) throw cause;
    const reason =
      cause instanceof z.ZodError ? z.prettifyError(cause) : cause.message;
    throw new Error(`${slug}: ${reason}`, { cause });
  }
}
