/** Bakes the media of every pose that changed, on all cores. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';
import { fail } from './command';
import { selectPoses } from './shapeFiles';
import { isBaked, placePose } from './solutions';
import { report } from './solver/check';

const WORKER = path.join(__dirname, 'bakeWorker.ts');

async function bakeInWorker(slugs: string[]): Promise<void> {
  const [exitCode, signal] = await once(fork(WORKER, slugs), 'exit');
  if (exitCode === 0) return;
  fail(`A worker ended with ${signal ?? exitCode}: some poses were not baked`);
}

/** Deals the poses out to one worker a core, since a worker is slow to start. */
async function bakeAll(slugs: string[]): Promise<void> {
  if (!which.sync('ffmpeg', { nothrow: true })) {
    throw new Error('Baking the spins needs ffmpeg on the PATH.');
  }
  const workers = Math.min(availableParallelism(), slugs.length);
  const shares = Array.from({ length: workers }, (_, worker) =>
    slugs.filter((_slug, i) => i % workers === worker)
  );
  await Promise.all(shares.map(bakeInWorker));
}

async function main(): Promise<void> {
  const { values: flags, positionals } = parseArgs({
    allowPositionals: true,
    options: { force: { type: 'boolean' } },
  });
  const { poses, problems } = selectPoses(positionals);
  problems.forEach(fail);
  const changed: string[] = [];
  for (const pose of poses) {
    const { rig, faults } = placePose(pose);
    if (faults.length > 0) fail(`Refused ${report(pose.slug, faults)}`);
    else if (flags.force || !isBaked(pose, rig)) changed.push(pose.slug);
  }
  console.log(`${changed.length} of ${poses.length} poses to bake`);
  if (changed.length > 0) await bakeAll(changed);
}

main().catch(fail);
