import type { Pool } from 'pg';
import { SERVER_LIMITS } from '../limits';
import { IS_IN_USE } from '../media/inUse';
import { query } from './query';

const { daysBetweenInvitations, endedShareDays, pushDays, unusedCoverDays } =
  SERVER_LIMITS;

const BATCH = 200;

// The lock passes over a picture that is just being put to use.
const UNUSED_PICTURES = `
  DELETE FROM media WHERE key IN (
    SELECT key FROM media
    WHERE owner_id IS NOT NULL AND used_at < ${daysAgo(unusedCoverDays)} AND NOT ${IS_IN_USE}
    LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
  ) RETURNING key`;

// Nobody is shown these. Until now they were kept so that they could be reported.
const REVOKED_REPLIES = `
  DELETE FROM replies WHERE id IN (
    SELECT r.id FROM replies r JOIN flow_shares s ON s.id = r.share_id
    WHERE s.revoked_at < ${daysAgo(endedShareDays)} LIMIT ${BATCH}
  ) RETURNING id`;

const REVOKED_MESSAGES = `
  UPDATE flow_shares SET message = NULL WHERE id IN (
    SELECT id FROM flow_shares
    WHERE revoked_at < ${daysAgo(endedShareDays)} AND message IS NOT NULL LIMIT ${BATCH}
  ) RETURNING id`;

// While a flow exists, a revoked address is kept out of its link. The row stays for a late copy.
const ADDRESSES_OF_DELETED_FLOWS = `
  UPDATE flow_shares SET recipient_email = NULL WHERE id IN (
    SELECT s.id FROM flow_shares s JOIN flows f ON f.id = s.flow_id AND f.deleted_at IS NOT NULL
    WHERE s.revoked_at < ${daysAgo(endedShareDays)} AND s.recipient_email IS NOT NULL LIMIT ${BATCH}
  ) RETURNING id`;

// The queue keeps a job that has used up its attempts. Each of those was logged.
const FAILED_JOBS = `
  SELECT FROM graphile_worker.complete_jobs(ARRAY(
    SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts
  ))`;

const AT_ONCE = [
  'DELETE FROM sign_in_codes WHERE expires_at < now()',
  'DELETE FROM sessions WHERE expires_at < now()',
  'DELETE FROM deleted_sessions WHERE expires_at < now()',
  'DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000',
  `DELETE FROM pushes WHERE created_at < ${daysAgo(pushDays)}`,
  `DELETE FROM share_mails WHERE created_at < ${daysAgo(daysBetweenInvitations)}`,
  FAILED_JOBS,
];

/** One statement for thousands of these would pass its time limit. */
const IN_BATCHES = [
  UNUSED_PICTURES,
  REVOKED_REPLIES,
  REVOKED_MESSAGES,
  ADDRESSES_OF_DELETED_FLOWS,
];

/** Erases what has expired, and what nothing needs any more. */
export async function sweep(pool: Pool): Promise<void> {
  for (const statement of AT_ONCE) await query(pool, statement);
  for (const statement of IN_BATCHES) await repeatUntilDone(pool, statement);
}

async function repeatUntilDone(pool: Pool, statement: string): Promise<void> {
  const swept = await query(pool, statement);
  if (swept.length === BATCH) await repeatUntilDone(pool, statement);
}

function daysAgo(days: number): string {
  return `now() - interval '${days} days'`;
}
