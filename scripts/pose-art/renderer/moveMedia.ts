/** Draws a move: its key positions from one camera, as stills and as a clip. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { frame, stillAzimuths } from './camera';
import {
  FRAME_RATE,
  toPng,
  writeClip,
  writeWebp,
  type Picture,
} from './encode';
import { stagePose } from './media';
import { createRenderer, type Staged } from './render';
import type { ScenePose } from './scene';
import {
  CLIP,
  DRAFT,
  MASTER,
  MESH_CELL,
  STILL,
  THUMBNAIL,
  type Size,
} from './sizes';
import { stepThrough } from './steps';

interface MoveShot {
  /** Chooses the performer. */
  slug: string;
  /** Degrees from the audience towards 3 o'clock. */
  camera: number;
  /** Which of the positions the thumbnail shows. */
  thumbnail: number;
  /** Whether the hoop turns in the clip. */
  turns: boolean;
}

const FRAMES_PER_STEP = 1.25 * FRAME_RATE;
const FRAMES_PER_TURN = 2 * FRAME_RATE;

/** One window for every position, so that the rigging stays where it is. */
const moveFraming = (scenes: Staged[], azimuths: number[]) =>
  frame(
    scenes.flatMap(({ subject }) => subject),
    azimuths
  );

const stageMove = (poses: ScenePose[], slug: string, cell: number) =>
  poses.map((pose) => stagePose(pose, slug, cell));

/** The thumbnail shows the floor only under someone who is on it. */
function closeUpOf(pose: ScenePose): ScenePose {
  const isOnFloor = pose.contacts.some(({ kind }) => kind === 'floor');
  return isOnFloor ? pose : { ...pose, floor: undefined };
}

function sequence(scenes: Staged[], azimuth: number, size: Size): Picture[] {
  const render = createRenderer(size);
  const framing = moveFraming(scenes, [azimuth]);
  return scenes.map((scene) => ({
    ...size,
    pixels: render(scene, azimuth, framing),
  }));
}

/** The second angle shows which side of the bar each limb is on. */
const twoSequences = (scenes: Staged[], camera: number, size: Size) =>
  stillAzimuths(camera)
    .slice(0, 2)
    .map((azimuth) => sequence(scenes, azimuth, size));

function stillSteps(scenes: Staged[], camera: number): Iterable<Uint8Array> {
  const pictures = twoSequences(scenes, camera, CLIP).flat();
  const draw = (step: number) => pictures[step].pixels;
  return stepThrough(pictures.length, FRAMES_PER_STEP, draw);
}

/** A whole turn in each position. */
function turningSteps(scenes: Staged[], camera: number): Iterable<Uint8Array> {
  const azimuths = Array.from(
    { length: FRAMES_PER_TURN },
    (_, i) => camera + (360 * i) / FRAMES_PER_TURN
  );
  const framing = moveFraming(scenes, azimuths);
  const render = createRenderer(CLIP);
  const draw = (step: number, tick: number) =>
    render(scenes[step], azimuths[tick], framing);
  return stepThrough(scenes.length, FRAMES_PER_TURN, draw);
}

/** Writes the same five files as a pose has into `directory`. */
export async function renderMoveMedia(
  poses: ScenePose[],
  { slug, camera, thumbnail, turns }: MoveShot,
  directory: string
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const stillScenes = stageMove(poses, slug, MESH_CELL.still);
  for (const [i, still] of sequence(stillScenes, camera, MASTER).entries()) {
    await writeWebp(still, STILL, join(directory, `${i + 1}.webp`));
  }
  const alone = stagePose(closeUpOf(poses[thumbnail]), slug, MESH_CELL.still);
  const [closeUp] = sequence([alone], camera, STILL);
  await writeWebp(closeUp, THUMBNAIL, join(directory, 'thumb.webp'));

  const clipScenes = stageMove(poses, slug, MESH_CELL.clip);
  const steps = turns ? turningSteps : stillSteps;
  await writeClip(steps(clipScenes, camera), CLIP, join(directory, 'spin.mp4'));
}

/** Quick, small PNGs of the positions from two angles, for a move's author. */
export function renderMoveViews(
  poses: ScenePose[],
  { slug, camera }: MoveShot
): Promise<Buffer[][]> {
  const scenes = stageMove(poses, slug, MESH_CELL.draft);
  return Promise.all(
    twoSequences(scenes, camera, DRAFT).map((row) =>
      Promise.all(row.map(toPng))
    )
  );
}
