import type { MusicLink } from '../music';
import { placeInSong, startingAt } from '../music/song';

/** These play no one song, so there is nothing for the steps to line up with. */
const COLLECTIONS: MusicLink['content'][] = ['playlist', 'album', 'artist'];

interface MusicStart {
  url: string;
  /** The seconds from opening the link to the first step. */
  countIn: number;
}

/**
 * How to open a song so that the first step falls on its place in it. The song
 * plays during the count-in, so that lasts as long as the song takes to get there.
 * `flowSecond` is where the step starts, and undefined in a flow with no holds.
 */
export function startWithMusic(
  link: MusicLink,
  flowSecond: number | undefined,
  countIn: number
): MusicStart {
  const isOneSong = !link.fault && !COLLECTIONS.includes(link.content);
  if (flowSecond === undefined || !isOneSong) return { url: link.url, countIn };
  if (!link.takesStart) return { url: link.url, countIn: flowSecond };

  const place = placeInSong(link, flowSecond);
  const lead = Math.min(countIn, place);
  return { url: startingAt(link, place - lead), countIn: lead };
}
