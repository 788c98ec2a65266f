import type { ClientBase } from 'pg';
import { isSameSong } from '@/rules/music/song';
import type { FlowChange } from '@/rules/schemas/flow';
import { sentFields } from '../database/lastWriteWins';
import { query, queryOne } from '../database/query';

export type FieldsChange = Omit<FlowChange, 'updated_at'>;

interface StoredSong {
  music_url: string | null;
  song_changed: boolean;
  is_newer: boolean;
}

const READ_SONG = `
  SELECT music_url, song_changed, music_url_stamp > $2 AS is_newer FROM flows WHERE id = $1`;

const MARK_OLD_NAME = 'UPDATE flows SET song_changed = $2 WHERE id = $1';

// With no stamps, so that any name which a phone has given this song outranks them.
const DESCRIBE_NEW_SONG = `
  UPDATE flows SET song_changed = false, music_title = $2, music_seconds = $3,
    music_title_stamp = DEFAULT, music_seconds_stamp = DEFAULT
  WHERE id = $1`;

/**
 * Keeps a name and a length with their song. Call it before the fields are
 * written. It gives the change, without those two if they are another song's.
 */
export async function fitToSong(
  db: ClientBase,
  flowId: string,
  change: FieldsChange,
  stamp: string
): Promise<FieldsChange> {
  const { music_url, song } = change;
  const describes =
    sentFields(['music_title', 'music_seconds'], change).length > 0;
  if (music_url === undefined && !describes) return change;

  const stored = await queryOne<StoredSong>(db, READ_SONG, [flowId, stamp]);
  const link =
    music_url === undefined || stored.is_newer ? stored.music_url : music_url;
  const isNewSong = stored.song_changed || !isSameSong(stored.music_url, link);

  if (song) {
    if (!isSameSong(song.music_url, link))
      return { ...change, music_title: undefined, music_seconds: undefined };
    const description = [flowId, song.music_title, song.music_seconds];
    if (isNewSong) await query(db, DESCRIBE_NEW_SONG, description);
  } else if (isNewSong && (stored.music_url || stored.song_changed)) {
    // A 1.1.0 phone shows both, so a user who writes one has chosen to keep the other.
    await query(db, MARK_OLD_NAME, [flowId, !describes]);
  }
  return change;
}
