import {
  buildLink,
  faultOfId,
  readId,
  splitLink,
  type LinkParts,
  type MusicLink,
} from './link';
import { readStartTime } from './startTime';

const MAIN = 'www.youtube.com';
const MUSIC = 'music.youtube.com';
const SHORT = 'youtu.be';
const CONSENT = 'consent.youtube.com';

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

const EMBED_PAGES = new Set(['embed', 'v', 'vi', 'e']);
const VIDEO_PAGES = new Set(['shorts', 'live', 'watch']);
/** Pages that play what the next segment names, by an id of any length. */
const OTHER_MUSIC_PAGES = new Set(['clip', 'browse', 'podcast']);

const VIDEO_ID_LENGTH = 11;
/** Lengths vary. The few short ones are a user's own lists, such as Watch later. */
const WHOLE_LIST_ID = /^(.{12,}|WL|LL|LM|RDMM)$/;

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
  const wrapped = unwrap(parts);
  if (wrapped) return readYouTubeLink(wrapped);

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

  const video = videoIdOf(host, target);
  const fault = video
    ? faultOfId(video, VIDEO_ID_LENGTH)
    : faultWithoutVideo(parts, list);
  const isClip = target.path[0] === 'clip' && !fault;
  const otherContent = list ? 'playlist' : 'link';
  return {
    url,
    kind: 'youtube',
    content: video || isClip ? 'video' : otherContent,
    startSeconds,
    takesStart: video !== undefined && !fault,
    fault,
  };
}

/** The address inside one of YouTube's own wrappers. Null for any other link. */
function unwrap({ host, path, parameters }: LinkParts): LinkParts | null {
  const isAttribution = STORED_HOST.has(host) && path[0] === 'attribution_link';
  if (!isAttribution && host !== CONSENT) return null;

  const name = isAttribution ? 'u' : 'continue';
  const address = parameters.get(name) ?? '';
  const inner = splitLink(/^\/(?!\/)/.test(address) ? MAIN + address : address);
  // An address that was not escaped has left its parameters among the wrapper's.
  const spilled = [...parameters].filter(([other]) => other !== name);
  return (
    inner && {
      ...inner,
      parameters: new Map([...spilled, ...inner.parameters]),
    }
  );
}

/** An embedded player's link becomes the ordinary one, which opens the app. */
function readTarget({ path, parameters }: LinkParts): Target {
  const [page = '', id] = path;
  const v = readId(parameters.get('v') ?? parameters.get('vi'));
  if (v && page === '') return { path: ['watch'], v };
  if (!EMBED_PAGES.has(page)) return { path, v };

  if (id === 'live_stream') {
    const channel = readId(parameters.get('channel'));
    return { path: channel ? ['channel', channel, 'live'] : path };
  }
  const video = id === 'videoseries' ? undefined : (readId(id) ?? v);
  return video ? { path: ['watch'], v: video } : { path: ['playlist'] };
}

/** One video has many addresses. */
export function videoIn({ kind, url }: MusicLink): string | undefined {
  const parts = kind === 'youtube' ? splitLink(url) : null;
  return parts ? videoIdOf(parts.host, readTarget(parts)) : undefined;
}

function videoIdOf(host: string, { path, v }: Target): string | undefined {
  const [page, id] = path;
  if (host === SHORT && page !== 'watch') return page;
  return v ?? (VIDEO_PAGES.has(page ?? '') ? id : undefined);
}

function faultWithoutVideo(
  { path: [page = '', id], parameters }: LinkParts,
  list: string | undefined
): MusicLink['fault'] {
  if (list) return WHOLE_LIST_ID.test(list) ? null : 'cutOff';
  const selectsMusic =
    page === 'watch_videos'
      ? parameters.get('video_ids')
      : OTHER_MUSIC_PAGES.has(page) && id;
  return selectsMusic ? null : 'noSong';
}
