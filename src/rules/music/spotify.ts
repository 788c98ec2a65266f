import { formatTime } from '../flows/times';
import {
  buildLink,
  faultOfId,
  readId,
  splitLink,
  type LinkParts,
  type MusicLink,
} from './link';
import { readStartTime } from './startTime';

const PLAYER = 'open.spotify.com';
const PLAYER_HOSTS = new Set([PLAYER, 'play.spotify.com', 'embed.spotify.com']);
const SITE_HOSTS = new Set(['spotify.com', 'www.spotify.com']);
const SHORT_HOSTS = new Set(['spotify.link', 'spotify.app.link', 'spoti.fi']);

const ID_LENGTH = 22;

const CONTENT_OF_PAGE = new Map<string, MusicLink['content']>([
  ['track', 'track'],
  ['album', 'album'],
  ['playlist', 'playlist'],
  ['artist', 'artist'],
  ['episode', 'podcast'],
  ['show', 'podcast'],
]);

const URI = /^spotify:(?:user:[^:]+:)?([a-z]+):([a-z\d]+(?:[?#].*)?)$/i;
const TRACK_URI = /^spotify:track:[a-z\d]+$/i;
/** Segments that say how to show a page, not which one. */
const PRESENTATION = /^(intl-[a-z\d-]+|embed(-podcast)?)$/i;

/** Turns "spotify:track:…" into a web link, and leaves other text as it is. */
export function fromSpotifyUri(text: string): string {
  const [, type = '', rest = ''] = URI.exec(text) ?? [];
  const page = type.toLowerCase();
  return CONTENT_OF_PAGE.has(page) ? `https://${PLAYER}/${page}/${rest}` : text;
}

export function readSpotifyLink(parts: LinkParts): MusicLink | null {
  const { host, path, parameters } = parts;
  if (PLAYER_HOSTS.has(host)) {
    // The older embed player names its music in a parameter.
    const embedded = splitLink(fromSpotifyUri(parameters.get('uri') ?? ''));
    return readPlayerLink(embedded?.host === PLAYER ? embedded : parts);
  }

  // More than one code on a short host is the shortener's own redirect page.
  const isShortLink = SHORT_HOSTS.has(host) && path.length <= 1;
  if (!isShortLink && !SITE_HOSTS.has(host)) return null;
  return {
    url: buildLink(host, path),
    kind: 'spotify',
    content: 'link',
    startSeconds: null,
    takesStart: false,
    fault: isShortLink && path.length === 1 ? null : 'noSong',
  };
}

function readPlayerLink(parts: LinkParts): MusicLink {
  const { parameters, fragment } = parts;
  const path = mainPath(parts.path);
  const [page = '', id] = path;
  const content = (id && CONTENT_OF_PAGE.get(page)) || 'link';
  const fault = faultOf(path);

  // A podcast's start is written "?t=90", and a track's "#1:30".
  const t = readStartTime(parameters.get('t'));
  const clock = t ? null : readStartTime(fragment);
  const url = buildLink(PLAYER, path, {
    // May be what opens a private playlist.
    pt: content === 'playlist' ? readId(parameters.get('pt')) : null,
    highlight: parameters.get('highlight')?.match(TRACK_URI)?.[0],
    t,
  });

  return {
    url: clock ? `${url}#${formatTime(clock)}` : url,
    kind: 'spotify',
    content,
    startSeconds: t ?? clock,
    // A track's start is kept, but Spotify itself offers one for episodes alone.
    takesStart: page === 'episode' && !fault,
    fault,
  };
}

function faultOf([page = '', id]: readonly string[]): MusicLink['fault'] {
  if (id && CONTENT_OF_PAGE.has(page)) return faultOfId(id, ID_LENGTH);
  const isShortLink = id && page === 's';
  return isShortLink ? null : 'noSong';
}

function mainPath(path: readonly string[]): string[] {
  const segments = path.filter((segment) => !PRESENTATION.test(segment));
  const isOlderPlaylist = segments[0] === 'user' && segments[2] === 'playlist';
  return isOlderPlaylist ? segments.slice(2) : segments;
}
