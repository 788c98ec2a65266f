import { buildLink, readId, type LinkParts, type MusicLink } from './link';
import { readStartTime } from './startTime';

const MAIN = 'www.youtube.com';
const MUSIC = 'music.youtube.com';
const SHORT = 'youtu.be';

/** Each accepted host, and the one that is stored for it. */
const STORED_HOST = new Map([
  [MAIN, MAIN],
  ['youtube.com', MAIN],
  ['m.youtube.com', MAIN],
  ['youtube-nocookie.com', MAIN],
  ['www.youtube-nocookie.com', MAIN],
  [MUSIC, MUSIC],
  [SHORT, SHORT],
  ['www.youtu.be', SHORT],
]);

const EMBED_PAGES = new Set(['embed', 'v', 'e']);
const VIDEO_PAGES = new Set(['shorts', 'live', 'clip', 'watch']);

/** Pages that are empty without a parameter of their own. */
const OWN_PARAMETER = new Map([
  ['results', 'search_query'],
  ['search', 'q'],
  ['watch_videos', 'video_ids'],
]);

interface Target {
  path: string[];
  /** The video's id, where the path does not hold it. */
  v?: string;
}

export function readYouTubeLink(parts: LinkParts): MusicLink | null {
  const host = STORED_HOST.get(parts.host);
  if (!host) return null;

  const { parameters } = parts;
  const target = readTarget(parts);
  const list = readId(parameters.get('list'));
  const own = OWN_PARAMETER.get(target.path[0] ?? '');
  const startSeconds = readStartTime(
    parameters.get('t') ??
      parameters.get('start') ??
      parameters.get('time_continue')
  );
  const url = buildLink(host, target.path, {
    ...(own && { [own]: parameters.get(own) }),
    v: target.v,
    list,
    index: list && readId(parameters.get('index')),
    t: startSeconds,
  });

  const otherContent = list ? 'playlist' : 'link';
  const content = isVideo(host, target) ? 'video' : otherContent;
  return { url, kind: 'youtube', content, startSeconds };
}

/** An embedded player's link becomes the ordinary one, which opens the app. */
function readTarget({ path, parameters }: LinkParts): Target {
  const [page = '', id] = path;
  const v = readId(parameters.get('v'));
  if (!EMBED_PAGES.has(page)) return { path, v };

  if (id === 'live_stream') {
    const channel = readId(parameters.get('channel'));
    return { path: channel ? ['channel', channel, 'live'] : path };
  }
  const video = id === 'videoseries' ? undefined : (readId(id) ?? v);
  return video ? { path: ['watch'], v: video } : { path: ['playlist'] };
}

function isVideo(host: string, { path, v }: Target): boolean {
  const [page = '', id] = path;
  return Boolean(v ?? (host === SHORT ? page : VIDEO_PAGES.has(page) && id));
}
