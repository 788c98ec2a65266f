import type { FlowContent, SharedFlow } from '../schemas/flow';
import { parseMusicLink, type MusicLink } from '.';
import { videoIn } from './youtube';

export type Music = Pick<
  FlowContent,
  'music_url' | 'music_title' | 'music_seconds'
>;

export const NO_MUSIC: Music = {
  music_url: null,
  music_title: null,
  music_seconds: null,
};

/** A stored link has its start last. */
const STORED_START = /[?&]t=\d+$|#.*/;

/** The address of a link that takes a start, set to play from this second. */
export function startingAt(link: MusicLink, seconds: number): string {
  const song = link.url
    .replace(STORED_START, '')
    // Only the ordinary player takes a start.
    .replace(/\/shorts\/([\w-]+).*/, '/watch?v=$1');
  if (seconds === 0) return song;
  return `${song}${song.includes('?') ? '&' : '?'}t=${seconds}`;
}

/** Where in the song a second of the flow falls. The flow begins at the link's own start. */
export function placeInSong(link: MusicLink, flowSecond: number): number {
  return (link.startSeconds ?? 0) + flowSecond;
}

/** Two links to one song may differ in their form, and in where they start. */
export function isSameSong(one: string | null, other: string | null): boolean {
  if (one === other) return true;
  const [a, b] = [one ?? '', other ?? ''].map(parseMusicLink);
  return a && b ? songOf(a) === songOf(b) : false;
}

function songOf(link: MusicLink): string {
  return videoIn(link) ?? startingAt(link, 0);
}

/** The music with another link. Its name and length stay only if that is the same song. */
export function withLink(music: Music, text: string): Music {
  const rest = isSameSong(music.music_url, text) ? music : NO_MUSIC;
  return { ...rest, music_url: text || null };
}

/** A flow as it is shown: with no name or length that was given to an earlier song. */
export function withoutOldSong<Flow extends SharedFlow>(flow: Flow): Flow {
  if (!flow.song_changed) return flow;
  return { ...flow, ...NO_MUSIC, music_url: flow.music_url };
}

/** A field's text after a paste. A whole link pasted at either end replaces what was there. */
export function afterPaste(before: string, after: string): string {
  let pasted = after;
  if (after.startsWith(before)) pasted = after.slice(before.length);
  else if (after.endsWith(before)) pasted = after.slice(0, -before.length);
  return parseMusicLink(pasted) ? pasted : after;
}
