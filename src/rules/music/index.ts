import { LIMITS } from '../limits';
import { findLinks, splitLink, type MusicLink } from './link';
import { fromSpotifyUri, readSpotifyLink } from './spotify';
import { readYouTubeLink } from './youtube';

export type { MusicKind, MusicLink } from './link';
export { formatStartTime } from './startTime';

/** Room for share text and tracking parameters around the longest link. */
const LONGEST_PASTE = 4 * LIMITS.musicLink;

/**
 * Pages that send their visitor on to another address. One that is missing here
 * still leads nowhere, since the parameter with its destination is not kept.
 */
const REDIRECT_PAGE =
  /^https:\/\/[^/]+\/(redirect|attribution_link|content_linking|url|pagead|signin|login|logout)([/?#]|$)/i;

/** The first Spotify or YouTube link in what someone pasted, cleaned, else null. */
export function parseMusicLink(text: string): MusicLink | null {
  if (text.length > LONGEST_PASTE) return null;
  for (const candidate of findLinks(text)) {
    const link = readLink(candidate);
    if (link && link.url.length <= LIMITS.musicLink) return link;
  }
  return null;
}

function readLink(text: string): MusicLink | null {
  const parts = splitLink(fromSpotifyUri(text));
  const link = parts && (readSpotifyLink(parts) ?? readYouTubeLink(parts));
  return link && !REDIRECT_PAGE.test(link.url) ? link : null;
}
