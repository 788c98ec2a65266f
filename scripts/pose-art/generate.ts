/** Bakes the media of every pose that changed, on all cores. */
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import which from 'which';
import { fail } from './command';
import { selectPoses } from './shapeFiles';
import { isBaked, placePose } from './solutions';
import { report } from './solver/check';

const WORKER = path.join(__dirname, 'bakeWorker.ts');
const run = promisify(execFile);

async function bakeAll(slugs: string[]): Promise<void> {
  if (!which.sync('ffmpeg', { nothrow: true })) {
    throw new Error('Baking the spins needs ffmpeg on the PATH.');
  }
  const queue = slugs.values();
  let finished = 0;
  const drainQueue = async () => {
    for (const slug of queue) {
      try {
        await run(process.execPath, [...process.execArgv, WORKER, slug]);
        console.log(`[${++finished}/${slugs.length}] ${slug}`);
      } catch (error) {
        fail(`[${++finished}/${slugs.length}] ${slug} was not baked`);
        fail(error);
      }
    }
  };
  await Promise.all(Array.from({ length: availableParallelism() }, drainQueue));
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
