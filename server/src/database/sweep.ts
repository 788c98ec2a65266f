import type { Pool } from 'pg';
import { SERVER_LIMITS } from '../limits';
import { IS_IN_USE } from '../media/inUse';
import { query } from './query';

const PICTURES_AT_ONCE = 200;

// The lock passes over a picture that is just being put to use.
const SWEEP_PICTURES = `
  DELETE FROM media WHERE key IN (
    SELECT key FROM media
    WHERE owner_id IS NOT NULL AND used_at < now() - make_interval(days => $1)
      AND NOT ${IS_IN_USE}
    LIMIT $2 FOR UPDATE SKIP LOCKED
  ) RETURNING key`;

// The queue keeps a job that has used up its attempts. Each of those was logged.
const SWEEP_FAILED_JOBS = `
  SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts
  ))`;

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
  await query(
    pool,
    'DELETE FROM share_mails WHERE created_at < now() - make_interval(days => $1)',
    [SERVER_LIMITS.daysBetweenInvitations]
  );
  await query(pool, SWEEP_FAILED_JOBS);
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
