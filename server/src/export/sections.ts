import { SHARED_FLOW_FIELDS } from '../flows/read';
import { OWN_ENTRIES } from '../log/read';
import { OWN_PROGRESS } from '../progress/read';

/**
 * Each list in the export, as the statement that gives user $1's rows. Columns
 * are named one by one: others would tell who has an account, or who blocked whom.
 */
export const SECTIONS = {
  progress: OWN_PROGRESS,
  log: OWN_ENTRIES,
  flows: `
    SELECT ${SHARED_FLOW_FIELDS} FROM flows f
    WHERE owner_id = $1 AND deleted_at IS NULL ORDER BY f.created_at, f.id`,
  classes: `
    SELECT id, name, emails, iso(created_at) AS created_at FROM classes
    WHERE owner_id = $1 AND deleted_at IS NULL ORDER BY created_at, id`,
  shares: `
    SELECT id, flow_id, recipient_email, message, iso(created_at) AS created_at,
      iso(revoked_at) AS revoked_at
    FROM flow_shares WHERE sender_id = $1 AND recipient_email IS NOT NULL ORDER BY created_at, id`,
  replies: `
    SELECT r.id, r.share_id, r.item_id, r.text, iso(r.created_at) AS created_at
    FROM replies r JOIN flow_shares s ON s.id = r.share_id
    WHERE s.recipient_id = $1 ORDER BY r.created_at, r.id`,
  blocks: `
    SELECT sender.display_name AS sender_name, iso(b.created_at) AS created_at
    FROM blocks b JOIN profiles sender ON sender.id = b.sender_id
    WHERE b.user_id = $1 ORDER BY b.created_at, b.id`,
  reports: `
    SELECT iso(created_at) AS created_at FROM reports WHERE reporter_id = $1 ORDER BY created_at`,
  // So that the file can be read without the app.
  poses: `
    SELECT id, names ->> 'en' AS name FROM poses WHERE published AND id IN (
      SELECT pose_id FROM pose_progress WHERE user_id = $1
      UNION SELECT pose_id FROM log_entries WHERE user_id = $1
      UNION SELECT pose_id FROM flow_items JOIN flows f ON f.id = flow_id WHERE owner_id = $1
    ) ORDER BY name, id`,
};
