import { setTimeout as sleep } from 'node:timers/promises';
import { parseCrontab } from 'graphile-worker';
import type { Pool } from 'pg';
import { CRONTAB } from '../src/jobs/tasks';
import { PATIENCE } from './races';

/** Resolves once no job is running or due. */
export async function untilJobsDone(pool: Pool): Promise<void> {
  const due =
    'SELECT FROM graphile_worker.jobs WHERE run_at <= now() AND (locked_at IS NOT NULL OR attempts < max_attempts)';
  const signal = AbortSignal.timeout(PATIENCE.timeout);
  while ((await pool.query(due)).rowCount) await sleep(10, null, { signal });
}

/** Lets the time pass that the queued jobs are waiting for. */
export async function runWaitingJobs(pool: Pool): Promise<void> {
  await untilJobsDone(pool);
  await pool.query(`
    SELECT FROM graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now());
    NOTIFY "jobs:insert"`);
  await untilJobsDone(pool);
}

/** Gives each task of the schedule one turn. */
export async function runScheduledJobs(pool: Pool): Promise<void> {
  for (const { task } of parseCrontab(CRONTAB))
    await pool.query('SELECT graphile_worker.add_job($1)', [task]);
  await untilJobsDone(pool);
}
