import { LIMITS } from '../limits';
import { splitLink, type MusicLink } from './link';
import { findLinks, laterLinkStarts } from './paste';
import { fromSpotifyUri, readSpotifyLink } from './spotify';
import { readYouTubeLink } from './youtube';

export type { MusicLink } from './link';

/** Room for share text and tracking parameters around the longest link. */
const LONGEST_PASTE = 4 * LIMITS.musicLink;

/**
 * Pages that send their visitor on to another address. One that is missing here
 * still leads nowhere, since the parameter with its destination is not kept.
 */
const REDIRECT_PAGE =
  /^https:\/\/[^/]+\/(redirect|attribution_link|content_linking|url|pagead|signin|login|logout)([/?#]|$)/i;

/** The one Spotify or YouTube link in what someone pasted, cleaned. Null for none, and for several. */
export function parseMusicLink(text: string): MusicLink | null {
  const [link = null, another] = musicLinksIn(text);
  return another ? null : link;
}

/** Each different link in the text. Beside a song, a service's home page does not count. */
export function musicLinksIn(text: string): MusicLink[] {
  if (text.length > LONGEST_PASTE) return [];
  const found = findLinks(text).flatMap((word) => readWord(word) ?? []);
  const links = [...new Map(found.map((link) => [link.url, link])).values()];
  const songs = links.filter(({ fault }) => fault !== 'noSong');
  return songs.length > 0 ? songs : links;
}

/** A link that runs into another had that one pasted after it, so the last one is meant. */
function readWord(word: string): MusicLink | null {
  const starts = laterLinkStarts(word);
  const runsOn = starts.length > 0 && readLink(word.slice(0, starts[0]));
  if (!runsOn) return readLink(word);

  const last = word.slice(starts.at(-1));
  // With no scheme it may be the end of a stored link's path, and a stored link stays accepted.
  return readLink(last) ?? (last.includes(':') ? null : readLink(word));
}

function readLink(text: string): MusicLink | null {
  const parts = splitLink(fromSpotifyUri(text));
  const link = parts && (readSpotifyLink(parts) ?? readYouTubeLink(parts));
  if (!link || REDIRECT_PAGE.test(link.url)) return null;
  return link.url.length <= LIMITS.musicLink ? link : null;
}
