/** The renderer's entry points: a solved pose in, pictures and a clip out. */
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { performerFor } from '../figure/performer';
import { frame, stillAzimuths } from './camera';
import {
  FRAME_RATE,
  toPng,
  writeClip,
  writeWebp,
  type Picture,
} from './encode';
import { createRenderer, stage, type Staged } from './render';
import { buildScene, type ScenePose } from './scene';
import {
  CLIP,
  DRAFT,
  MASTER,
  MESH_CELL,
  STILL,
  THUMBNAIL,
  type Size,
} from './sizes';

interface Shot {
  /** Chooses the performer. */
  slug: string;
  /** The main view, in degrees from the audience towards 3 o'clock. */
  camera?: number;
}

const SPIN_SECONDS = 4;

export function stagePose(pose: ScenePose, slug: string, cell: number): Staged {
  return stage(buildScene(pose, performerFor(slug), cell));
}

function threeViews(scene: Staged, camera: number, size: Size): Picture[] {
  const render = createRenderer(size);
  return stillAzimuths(camera).map((azimuth) => ({
    ...size,
    pixels: render(scene, azimuth, frame(scene.subject, [azimuth])),
  }));
}

/** Stops one frame short of a full turn, so that the clip loops seamlessly. */
function* spin(scene: Staged, start: number): Generator<Uint8Array> {
  const length = SPIN_SECONDS * FRAME_RATE;
  const azimuths = Array.from({ length }, (_, i) => start + (360 * i) / length);
  const framing = frame(scene.subject, azimuths);
  const render = createRenderer(CLIP);
  for (const azimuth of azimuths) yield render(scene, azimuth, framing);
}

/** Writes 1.webp, 2.webp, 3.webp, thumb.webp and spin.mp4 into `directory`. */
export async function renderPoseMedia(
  pose: ScenePose,
  { slug, camera = 0, directory }: Shot & { directory: string }
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const stillScene = stagePose(pose, slug, MESH_CELL.still);
  const views = threeViews(stillScene, camera, MASTER);
  for (const [i, view] of views.entries()) {
    await writeWebp(view, STILL, join(directory, `${i + 1}.webp`));
  }
  await writeWebp(views[0], THUMBNAIL, join(directory, 'thumb.webp'));

  const clipScene = stagePose(pose, slug, MESH_CELL.clip);
  await writeClip(spin(clipScene, camera), CLIP, join(directory, 'spin.mp4'));
}

/** Quick, small PNGs of the same three views, for a pose's author. */
export function renderPoseViews(
  pose: ScenePose,
  { slug, camera = 0 }: Shot
): Promise<Buffer[]> {
  const scene = stagePose(pose, slug, MESH_CELL.draft);
  return Promise.all(threeViews(scene, camera, DRAFT).map(toPng));
}
