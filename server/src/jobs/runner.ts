import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { Logger, run, type RunnerOptions } from 'graphile-worker';
import type { Context } from '../context';
import { openPool } from '../database/pool';
import { query } from '../database/query';
import { createMailer } from '../mail/mailer';
import { createTasks, CRONTAB } from './tasks';

const JOBS_AT_ONCE = 2;

// One listens, and one takes and finishes jobs. The tasks use the API's pool.
const CONNECTIONS = 2;

const RESTART_MS = 5000;

const QUEUE_SWEEP = `SELECT FROM graphile_worker.add_job('sweep', max_attempts => 1)`;

/** Works off the queue for as long as the app runs. Closing waits for the jobs that have begun. */
export function runJobs(app: FastifyInstance, context: Context): void {
  const stopping = new AbortController();
  let working: Promise<void> | undefined;

  app.addHook('onReady', async () => {
    working = keepWorking(context, app.log, stopping.signal);
  });
  app.addHook('preClose', async () => stopping.abort());
  app.addHook('onClose', async () => working);
}

/** The runner gives up when the database is away for long, so it is started again. */
async function keepWorking(
  context: Context,
  log: FastifyBaseLogger,
  signal: AbortSignal
): Promise<void> {
  const { config, timeLimits } = context;
  const stopped = once(signal, 'abort');
  const pgPool = openPool(config.databaseUrl, CONNECTIONS, timeLimits);
  // Its own, so that no sign-in mail waits behind a class's invitations.
  const mailer = createMailer(config, timeLimits.mailMs);
  const options = {
    pgPool,
    taskList: createTasks(context, mailer),
    logger: loggerFor(log),
  };

  while (!signal.aborted) {
    try {
      // This also shows that the database takes writes, without which a runner never works.
      await query(pgPool, QUEUE_SWEEP);
      await runUntil(stopped, options);
    } catch (err) {
      log.error({ err }, 'Jobs cannot run');
    }
    // Stopping cuts the pause short by rejecting it.
    await sleep(RESTART_MS, null, { signal }).catch(() => {});
  }
  mailer.close();
  await pgPool.end();
}

async function runUntil(
  stopped: Promise<unknown>,
  options: RunnerOptions
): Promise<void> {
  const runner = await run({
    ...options,
    crontab: CRONTAB,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    // Only in batches is a job's outcome stored with retries, and awaited on stopping.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const mustStop = await Promise.race([
    stopped.then(() => true),
    runner.promise,
  ]);
  if (mustStop) await runner.stop();
}

/** The queue reports every job that it finishes, which is only of use for debugging. */
function loggerFor(log: FastifyBaseLogger): Logger {
  const levels = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'debug',
  } as const;
  return new Logger(() => (level, message) => log[levels[level]](message));
}
