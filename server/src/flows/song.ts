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

const HIDE_OLD_SONG = 'UPDATE flows SET song_changed = true WHERE id = $1';

const KEEP_OLD_SONG = 'UPDATE flows SET song_changed = false WHERE id = $1';

// The stamps go too, so that no later name for the old song outranks the new song's.
const FORGET_OLD_SONG = `
  UPDATE flows SET song_changed = false, music_title = NULL, music_seconds = NULL,
    music_title_stamp = DEFAULT, music_seconds_stamp = DEFAULT
  WHERE id = $1`;

/**
 * Keeps a name and a length from passing for another song's. Call it before the
 * fields are written. It gives the change, without those two if they do not fit.
 */
export async function fitToSong(
  db: ClientBase,
  flowId: string,
  sent: FieldsChange,
  stamp: string
): Promise<FieldsChange> {
  const { music_url, music_for } = sent;
  if (music_url === undefined && !describesSong(sent)) return sent;

  const stored = await queryOne<StoredSong>(db, READ_SONG, [flowId, stamp]);
  const song =
    music_url === undefined || stored.is_newer ? stored.music_url : music_url;
  const fits = music_for === undefined || isSameSong(music_for, song);
  const change = fits
    ? sent
    : { ...sent, music_title: undefined, music_seconds: undefined };

  const isReplaced = stored.music_url && !isSameSong(stored.music_url, song);
  if (isReplaced || stored.song_changed)
    await query(db, fateOfOldSong(change), [flowId]);
  return change;
}

/** The statement for a flow whose stored name and length are an earlier song's. */
function fateOfOldSong(change: FieldsChange): string {
  if (!describesSong(change)) return HIDE_OLD_SONG;
  // A 1.1.0 phone sends no `music_for`. It shows both, so its user has chosen to keep the other.
  return change.music_for === undefined ? KEEP_OLD_SONG : FORGET_OLD_SONG;
}

function describesSong(change: FieldsChange): boolean {
  return sentFields(['music_title', 'music_seconds'], change).length > 0;
}
