import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { SERVER_LIMITS } from '../limits';
import { query } from './query';

const HOUR_MS = 3_600_000;
const PICTURES_AT_ONCE = 200;

// The lock passes over a picture that is just being put to use.
const SWEEP_PICTURES = `
  DELETE FROM media WHERE key IN (
    SELECT key FROM media
    WHERE owner_id IS NOT NULL AND used_at < now() - make_interval(days => $1)
      AND NOT EXISTS (SELECT FROM flows WHERE cover_key = media.key)
    LIMIT $2 FOR UPDATE SKIP LOCKED
  ) RETURNING key`;

/** Sweeps at start-up and every hour. Several processes may do so at once. */
export function sweepHourly(app: FastifyInstance, pool: Pool): void {
  const run = (): Promise<void> =>
    sweep(pool).catch((err: unknown) => app.log.error({ err }, 'Sweep failed'));

  let timer: ReturnType<typeof setInterval> | undefined;
  let latest: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    latest = run();
    timer = setInterval(() => (latest = run()), HOUR_MS);
  });
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await latest;
  });
}

/** Deletes what has expired. */
export async function sweep(pool: Pool): Promise<void> {
  await query(pool, 'DELETE FROM sign_in_codes WHERE expires_at < now()');
  await query(pool, 'DELETE FROM sessions WHERE expires_at < now()');
  await query(pool, 'DELETE FROM deleted_sessions WHERE expires_at < now()');
  await query(pool, 'DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
  await query(
    pool,
    'DELETE FROM pushes WHERE created_at < now() - make_interval(days => $1)',
    [SERVER_LIMITS.pushDays]
  );
  await sweepUnusedPictures(pool);
}

/** In batches, since one statement for thousands would pass its time limit. */
async function sweepUnusedPictures(pool: Pool): Promise<void> {
  const swept = await query(pool, SWEEP_PICTURES, [
    SERVER_LIMITS.unusedCoverDays,
    PICTURES_AT_ONCE,
  ]);
  if (swept.length === PICTURES_AT_ONCE) await sweepUnusedPictures(pool);
}
