/** Bakes the poses that it is given. generate.ts runs one of these a core. */
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { fail } from './command';
import { MEDIA_FOLDER } from './paths';
import { renderPoseMedia } from './renderer/media';
import { selectPoses } from './shapeFiles';
import { markBaked, placePose } from './solutions';
import { report } from './solver/check';
import type { Pose } from './solver/format';

async function bake(pose: Pose): Promise<void> {
  const { slug, shape, goals } = pose;
  const { rig, faults } = placePose(pose);
  if (faults.length > 0) throw new Error(report(slug, faults));
  const directory = path.join(MEDIA_FOLDER, slug);
  mkdirSync(directory, { recursive: true });
  await renderPoseMedia(
    { ...rig, contacts: goals.contacts },
    { slug, camera: shape.camera, directory }
  );
  markBaked(pose, rig);
}

async function main(): Promise<void> {
  const { poses, problems } = selectPoses(process.argv.slice(2));
  problems.forEach(fail);
  for (const pose of poses) await bake(pose);
}

main().catch(fail);
