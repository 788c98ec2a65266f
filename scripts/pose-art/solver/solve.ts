/** Searches, repeatably, for the placed body that best meets a pose's goals. */
import { MathUtils, Vector3 } from 'three';
import { barAt } from '../figure/hoop';
import { DEG, JOINTS, LIMB, SIDES } from '../figure/skeleton';
import { check } from './check';
import type { Goals } from './format';
import { minimise, type Fit } from './leastSquares';
import { problemOf } from './residuals';
import { buildRig, PELVIS_POSITION, UNKNOWNS, type Rig } from './rig';
import { FIRMNESS } from './weights';

/** A second round of attempts runs only when the first finds no sound fit. */
const ROUNDS = 2;
const ATTEMPTS = 8;
const FINALISTS = 3;
const STEPS = { free: 30, ghost: 20, soft: 20, solid: 80, strict: 40 };
const SCATTER = { shoulder: 50 * DEG, forearm: 100 * DEG, pelvis: 0.06 };
const RAISED = { arm: 80 * DEG, leg: 110 * DEG };

const byCost = (a: Fit, b: Fit) => a.cost - b.cost;

const settle = (goals: Goals, stage: keyof typeof STEPS, start: number[]) =>
  minimise(problemOf(goals, FIRMNESS[stage]), start, STEPS[stage]);

/** Limbs aimed past the head start raised, and so take the short way there. */
function firstGuess(goals: Goals): number[] {
  const values = Array.from(
    { length: UNKNOWNS },
    (_, i) => JOINTS[i]?.relaxed ?? 0
  );
  for (const side of SIDES) {
    const { arm, leg } = goals[side];
    if (arm.upper) {
      values[LIMB[side].armRaise] = RAISED.arm * arm.upper.dot(goals.torsoUp);
    }
    if (leg.upper && leg.upper.angleTo(goals.torsoUp) < 60 * DEG) {
      values[LIMB[side].hipFlex] = RAISED.leg;
    }
  }
  return values;
}

/** The shift that brings the bar contacts, on average, to their hours. */
function shiftOntoHoop({ contacts }: Goals, { body, hoop }: Rig): Vector3 {
  const onBar = contacts.filter((contact) => contact.kind === 'bar');
  const resting = onBar.filter(({ hand }) => !hand);
  const bearing = resting.length > 0 ? resting : onBar;
  const shift = new Vector3();
  for (const { hour, site } of bearing) {
    const insideBar = barAt(hoop, hour).lerp(
      hoop.position,
      site.reach / hoop.radius
    );
    shift.addScaledVector(insideBar.sub(site.locate(body)), 1 / bearing.length);
  }
  return shift;
}

/** Varies the arms and the placement, so that attempts find other grips. */
function scatter(start: number[], attempt: number): number[] {
  const values = start.slice();
  if (attempt === 0) return values;
  const jiggle = (index: number, amount: number) => {
    values[index] += amount * (2 * MathUtils.seededRandom() - 1);
  };
  const armsMatch = attempt % 2 === 1;
  for (const side of SIDES) {
    const seed = armsMatch || side === 'left' ? attempt : attempt + ATTEMPTS;
    MathUtils.seededRandom(seed);
    const { armRaise, armForward, armTurn, forearmTurn } = LIMB[side];
    for (const joint of [armRaise, armForward, armTurn]) {
      jiggle(joint, SCATTER.shoulder);
    }
    jiggle(forearmTurn, SCATTER.forearm);
  }
  for (const axis of [0, 1, 2]) jiggle(PELVIS_POSITION + axis, SCATTER.pelvis);
  return values;
}

function runRound(goals: Goals, start: number[], round: number): Fit[] {
  return Array.from({ length: ATTEMPTS }, (_, i) =>
    scatter(start, round * ATTEMPTS + i)
  )
    .map((values) => settle(goals, 'ghost', values))
    .map(({ values }) => settle(goals, 'soft', values))
    .sort(byCost)
    .slice(0, FINALISTS)
    .map(({ values }) => settle(goals, 'solid', values));
}

/** The best fit that passes the checks, or else the best that fails them. */
export function solve(goals: Goals): number[] {
  const start = settle(
    { ...goals, contacts: [], heldBy: [] },
    'free',
    firstGuess(goals)
  ).values;
  shiftOntoHoop(goals, buildRig(goals, start)).toArray(start, PELVIS_POSITION);
  const isSound = ({ values }: Fit) =>
    check(goals, buildRig(goals, values)).length === 0;
  const failures: Fit[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    for (const fit of runRound(goals, start, round).sort(byCost)) {
      if (isSound(fit)) return fit.values;
      const stricter = settle(goals, 'strict', fit.values);
      if (isSound(stricter)) return stricter.values;
      failures.push(fit);
    }
  }
  return failures.sort(byCost)[0].values;
}
