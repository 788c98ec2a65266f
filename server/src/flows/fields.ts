import type { ClientBase } from 'pg';
import { parseMusicLink } from '@/rules/music';
import { sentFields, setIfNewer } from '../database/lastWriteWins';
import { query } from '../database/query';
import { claimCover, releaseCover } from '../media/covers';
import { FLOW_COLUMNS } from './columns';
import { fitToSong, type FieldsChange } from './song';

const ASSIGNMENTS = FLOW_COLUMNS.map((column) =>
  setIfNewer(column, `edit.${column}`, `edit.${column}_stamp`)
);

// The edit comes as a row of the table. A field that it leaves out has no stamp.
const WRITE_FIELDS = `
  UPDATE flows stored SET ${ASSIGNMENTS.join()},
    music_kind = CASE WHEN edit.music_url_stamp >= stored.music_url_stamp
      THEN edit.music_kind ELSE stored.music_kind END,
    updated_at = greatest(stored.updated_at, edit.updated_at)
  FROM json_populate_record(NULL::flows, $2) edit
  WHERE stored.id = $1`;

/** Writes all but the items. The last write wins, field by field. */
export async function writeFields(
  db: ClientBase,
  userId: string,
  flowId: string,
  sent: FieldsChange,
  stamp: string
): Promise<void> {
  const change = await fitToSong(db, flowId, sent, stamp);
  let { cover_key } = change;
  // A key that is unknown or someone else's must not cost the rest of the edit.
  if (
    typeof cover_key === 'string' &&
    !(await claimCover(db, userId, cover_key))
  )
    cover_key = undefined;
  if (cover_key !== undefined) await releaseCover(db, userId, flowId);

  const columns = sentFields(FLOW_COLUMNS, { ...change, cover_key });
  if (columns.length === 0) return;

  const edit: Record<string, unknown> = {
    music_kind: parseMusicLink(change.music_url ?? '')?.kind,
    updated_at: stamp,
  };
  for (const column of columns) {
    edit[column] = change[column];
    edit[`${column}_stamp`] = stamp;
  }
  await query(db, WRITE_FIELDS, [flowId, edit]);
}
