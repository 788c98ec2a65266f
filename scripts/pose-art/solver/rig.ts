/** The solver's unknowns, and the body and hoop that they place. */
import { Matrix4, Quaternion, Vector3 } from 'three';
import { hangHoop, strapsOf, type Hoop, type Strap } from '../figure/hoop';
import { JOINTS, poseSkeleton, turn, type Skeleton } from '../figure/skeleton';
import type { Goals } from './format';

/** Where the other unknowns sit, after the joint angles. */
export const PELVIS_POSITION = JOINTS.length;
const PELVIS_TURN = PELVIS_POSITION + 3;
export const HOOP_PITCH = PELVIS_TURN + 3;
export const HOOP_ROLL = HOOP_PITCH + 1;
export const UNKNOWNS = HOOP_ROLL + 1;

export interface Rig {
  values: number[];
  body: Skeleton;
  hoop: Hoop;
  straps: Strap[];
  floor?: number;
}

/** The pelvis turns from the authored torso, so its unknowns stay small. */
function authoredRotation({ torsoLeft, torsoUp }: Goals): Quaternion {
  const front = torsoLeft.clone().cross(torsoUp);
  return new Quaternion().setFromRotationMatrix(
    new Matrix4().makeBasis(torsoLeft, torsoUp, front)
  );
}

export function buildRig(goals: Goals, values: number[]): Rig {
  const { x, y, z } = new Vector3().fromArray(values, PELVIS_TURN);
  const pelvis = {
    position: new Vector3().fromArray(values, PELVIS_POSITION),
    rotation: turn(x, y, z).multiply(authoredRotation(goals)),
  };
  return {
    values,
    body: poseSkeleton(pelvis, values),
    hoop: hangHoop(goals.apparatus, values[HOOP_PITCH], values[HOOP_ROLL]),
    straps: strapsOf(goals.apparatus),
    floor: goals.floor,
  };
}
