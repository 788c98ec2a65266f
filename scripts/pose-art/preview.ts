/** The author's loop: solves and checks poses, and draws them under out/. */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { fail } from './command';
import {
  POSES_PER_SHEET,
  sheetOf,
  stripOf,
  type PoseViews,
} from './contactSheet';
import { PREVIEW_FOLDER } from './paths';
import { renderPoseViews } from './renderer/media';
import { selectPoses } from './shapeFiles';
import { placePose } from './solutions';
import { report } from './solver/check';
import type { Pose } from './solver/format';

function save(folder: string, name: string, picture: Buffer): string {
  const file = path.join(PREVIEW_FOLDER, folder, `${name}.png`);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, picture);
  return file;
}

function placeAndReport(pose: Pose) {
  const { rig, faults } = placePose(pose);
  const passes = faults.length === 0;
  if (passes) console.log(report(pose.slug, faults));
  else fail(report(pose.slug, faults));
  return { rig, passes };
}

async function draw(pose: Pose): Promise<PoseViews> {
  const { slug, shape, goals } = pose;
  const { rig, passes } = placeAndReport(pose);
  const views = await renderPoseViews(
    { ...rig, contacts: goals.contacts },
    { slug, camera: shape.camera }
  );
  save('poses', slug, await stripOf(views));
  return { label: passes ? slug : `${slug} (FAIL)`, views };
}

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'checks-only': { type: 'boolean' } },
  });
  const { poses, problems } = selectPoses(positionals);
  problems.forEach(fail);
  if (flags['checks-only']) {
    poses.forEach(placeAndReport);
    return;
  }
  for (let first = 0; first < poses.length; first += POSES_PER_SHEET) {
    const drawn: PoseViews[] = [];
    for (const pose of poses.slice(first, first + POSES_PER_SHEET)) {
      drawn.push(await draw(pose));
    }
    // Named after its first pose, so runs on other poses never overwrite it.
    const file = save('sheets', poses[first].slug, await sheetOf(drawn));
    console.log(`Sheet: ${file}`);
  }
}

main().catch(fail);
