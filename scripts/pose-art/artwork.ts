/** A pose or a move, as the commands see it: something to check and draw. */
import path from 'node:path';
import { selectEntries, type Selection } from './groupFiles';
import { parseMove, type Move } from './moveFiles';
import { MEDIA_FOLDER, MOVES_FOLDER, SHAPES_FOLDER } from './paths';
import { renderPoseMedia, renderPoseViews } from './renderer/media';
import { renderMoveMedia, renderMoveViews } from './renderer/moveMedia';
import {
  isBaked,
  isMoveBaked,
  markBaked,
  markMoveBaked,
  placePose,
} from './solutions';
import { check, report } from './solver/check';
import { parsePose, type Pose } from './solver/format';
import type { Rig } from './solver/rig';

export interface Artwork {
  slug: string;
  /** A report on each shape that fails its checks. */
  failures: string[];
  /** Rows of three quick PNGs, for its author. */
  draft: () => Promise<Buffer[][]>;
  isBaked: () => boolean;
  bake: () => Promise<void>;
}

export function selectPosesAndMoves(names: string[]): Selection<Pose | Move> {
  return selectEntries(names, [SHAPES_FOLDER, MOVES_FOLDER], (entry, all) =>
    entry.folder === MOVES_FOLDER
      ? parseMove(entry, all)
      : parsePose(entry.slug, entry.authored)
  );
}

const sceneOf = ({ goals }: Pose, rig: Rig) => ({
  ...rig,
  contacts: goals.contacts,
});

function failuresOf({ slug, goals }: Pose, rig: Rig): string[] {
  const faults = check(goals, rig);
  return faults.length > 0 ? [report(slug, faults)] : [];
}

function poseArtwork(pose: Pose): Artwork {
  const { slug, shape } = pose;
  const scene = sceneOf(pose, placePose(pose).rig);
  const shot = { slug, camera: shape.camera };
  return {
    slug,
    failures: failuresOf(pose, scene),
    draft: async () => [await renderPoseViews(scene, shot)],
    isBaked: () => isBaked(pose, scene),
    bake: async () => {
      const directory = path.join(MEDIA_FOLDER, slug);
      await renderPoseMedia(scene, { ...shot, directory });
      markBaked(pose, scene);
    },
  };
}

function moveArtwork(move: Move): Artwork {
  const { slug, kind, frames, camera, thumbnail } = move;
  const rigs = frames.map((frame) => placePose(frame).rig);
  // A floor that one frame stands on is under all three.
  const floor = rigs.find((rig) => rig.floor !== undefined)?.floor;
  const scenes = rigs.map((rig, i) => sceneOf(frames[i], { ...rig, floor }));
  const shot = { slug, camera, thumbnail, turns: kind === 'spin' };
  return {
    slug,
    failures: frames.flatMap((frame, i) => failuresOf(frame, scenes[i])),
    draft: () => renderMoveViews(scenes, shot),
    isBaked: () => isMoveBaked(move),
    bake: async () => {
      await renderMoveMedia(scenes, shot, path.join(MEDIA_FOLDER, slug));
      markMoveBaked(move);
    },
  };
}

/** Solves whichever of its shapes have changed. */
export const artworkOf = (subject: Pose | Move): Artwork =>
  'frames' in subject ? moveArtwork(subject) : poseArtwork(subject);
