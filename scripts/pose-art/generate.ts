/** Bakes the media of every pose and move that changed, on all cores. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';
import { artworkOf, selectPosesAndMoves } from './artwork';
import { fail } from './command';
import { writeFacts } from './facts/facts';

const WORKER = path.join(__dirname, 'bakeWorker.ts');

async function bakeInWorker(slugs: string[]): Promise<void> {
  const [exitCode, signal] = await once(fork(WORKER, slugs), 'exit');
  if (exitCode === 0) return;
  fail(`A worker ended with ${signal ?? exitCode}: some media was not baked`);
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
  const { selected, problems } = selectPosesAndMoves(positionals);
  problems.forEach(fail);
  const changed: string[] = [];
  for (const subject of selected) {
    const { slug, failures, isBaked } = artworkOf(subject);
    if (failures.length > 0) fail(`Refused ${failures.join('\n')}`);
    else if (flags.force || !isBaked()) changed.push(slug);
  }
  console.log(`${changed.length} of ${selected.length} to bake`);
  if (changed.length > 0) await bakeAll(changed);
  await writeFacts();
}

main().catch(fail);
