/** Stored solutions, which keep a solver change from altering a pose. */
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Move } from './moveFiles';
import { MEDIA_FILES, MEDIA_FOLDER, SOLVED_FOLDER } from './paths';
import { check, type Fault } from './solver/check';
import type { Pose, Shape } from './solver/format';
import { buildRig, UNKNOWNS, type Rig } from './solver/rig';
import { solve } from './solver/solve';

const solutionSchema = z.strictObject({
  shapeHash: z.string(),
  values: z.array(z.number()).length(UNKNOWNS),
  /** A hash of what the pose's media was last baked from. */
  mediaStamp: z.string().optional(),
});
type Solution = z.infer<typeof solutionSchema>;

/** A tenth of a millimetre, or of a milliradian. */
const DECIMALS = 4;

const fileOf = (slug: string) => path.join(SOLVED_FOLDER, `${slug}.json`);

const hashOf = (value: unknown) =>
  createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);

/** Leaves out the fields that do not move the body. */
export const shapeHashOf = (shape: Shape): string =>
  hashOf({ ...shape, camera: undefined, tilt: undefined, heldBy: undefined });

const mediaStampOf = ({ shape }: Pose, values: number[]) =>
  hashOf([shapeHashOf(shape), shape.camera, values]);

export function readSolution(slug: string): Solution | undefined {
  if (!existsSync(fileOf(slug))) return undefined;
  try {
    return solutionSchema.parse(JSON.parse(readFileSync(fileOf(slug), 'utf8')));
  } catch (cause) {
    throw new Error(`${slug}: its stored solution is damaged`, { cause });
  }
}

function store({ slug, shape }: Pose, values: number[], mediaStamp?: string) {
  const solution: Solution = {
    shapeHash: shapeHashOf(shape),
    values,
    mediaStamp,
  };
  mkdirSync(SOLVED_FOLDER, { recursive: true });
  writeFileSync(fileOf(slug), `${JSON.stringify(solution)}\n`);
}

/** Solves only a shape that changed, and stores the result if it passes. */
export function placePose(pose: Pose): { rig: Rig; faults: Fault[] } {
  const stored = readSolution(pose.slug);
  const isCurrent = stored?.shapeHash === shapeHashOf(pose.shape);
  const values = isCurrent
    ? stored.values
    : solve(pose.goals).map((value) => Number(value.toFixed(DECIMALS)));
  const rig = buildRig(pose.goals, values);
  const faults = check(pose.goals, rig);
  if (!isCurrent && faults.length === 0) store(pose, values);
  return { rig, faults };
}

const hasMedia = (slug: string) =>
  MEDIA_FILES.every((file) => existsSync(path.join(MEDIA_FOLDER, slug, file)));

export function isBaked(pose: Pose, { values }: Rig): boolean {
  return (
    readSolution(pose.slug)?.mediaStamp === mediaStampOf(pose, values) &&
    hasMedia(pose.slug)
  );
}

export function markBaked(pose: Pose, { values }: Rig): void {
  store(pose, values, mediaStampOf(pose, values));
}

/** A move's own file holds only this; each frame has its own solution. */
function moveStampOf({ kind, frames, camera, thumbnail }: Move): string {
  const solved = frames.map(({ slug, shape }) => [
    shapeHashOf(shape),
    readSolution(slug)?.values,
  ]);
  const mediaStamp = hashOf([kind, solved, camera, thumbnail]);
  return `${JSON.stringify({ mediaStamp })}\n`;
}

export function isMoveBaked(move: Move): boolean {
  const file = fileOf(move.slug);
  return (
    existsSync(file) &&
    readFileSync(file, 'utf8') === moveStampOf(move) &&
    hasMedia(move.slug)
  );
}

export function markMoveBaked(move: Move): void {
  writeFileSync(fileOf(move.slug), moveStampOf(move));
}
