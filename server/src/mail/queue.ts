import { query, type Database } from '../database/query';
import { SERVER_LIMITS } from '../limits';

export const SHARE_MAIL_TASK = 'shareMail';

// Every share gets a job, and only the job decides whether a mail goes out.
const QUEUE_MAILS = `
  SELECT FROM graphile_worker.add_jobs(ARRAY(
    SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
      'identifier', $2::text,
      'payload', json_build_object('shareId', id, 'wasHeld', recipient_id IS NULL),
      'run_at', now() + make_interval(mins => CASE WHEN recipient_id IS NULL THEN 0 ELSE $3 END)
    ))
    FROM flow_shares WHERE id = ANY ($1)
  ))`;

// Each step of a mail's job has a time limit, so no living process holds one this long.
const FREE_ABANDONED = `
  SELECT graphile_worker.force_unlock_workers(ARRAY(
    SELECT locked_by FROM graphile_worker.jobs
    WHERE task_identifier = $1 AND locked_at < now() - interval '5 minutes'
  ))`;

/** An invitation is due at once. An account first gets time to see the share in the app. */
export async function queueShareMails(
  db: Database,
  shareIds: string[]
): Promise<void> {
  await query(db, QUEUE_MAILS, [
    shareIds,
    SHARE_MAIL_TASK,
    SERVER_LIMITS.unseenShareMinutes,
  ]);
}

/** Lets another process send the mails of one that was killed. By itself, the queue waits 4 hours. */
export async function freeAbandonedMails(db: Database): Promise<void> {
  await query(db, FREE_ABANDONED, [SHARE_MAIL_TASK]);
}
