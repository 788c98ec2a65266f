/** Bakes the poses that it is given. generate.ts runs one of these a core. */
import path from 'node:path';
import { fail, messageOf } from './command';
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
  await renderPoseMedia(
    { ...rig, contacts: goals.contacts },
    { slug, camera: shape.camera, directory }
  );
  markBaked(pose, rig);
  console.log(`Baked ${slug}`);
}

async function main(): Promise<void> {
  // Each is read when its turn comes, as a shape can change during a long bake.
  for (const slug of process.argv.slice(2)) {
    const { poses, problems } = selectPoses([slug]);
    problems.forEach(fail);
    try {
      for (const pose of poses) await bake(pose);
    } catch (error) {
      fail(`${slug} was not baked: ${messageOf(error)}`);
    }
  }
}

main().catch(fail);
