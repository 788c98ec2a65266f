// `URL` reads hosts differently in Node and on a phone, so it is not used here.
import { withoutInvisibles } from '../text';

export interface MusicLink {
  /** Plain ASCII, rebuilt from the parts that select the music. */
  url: string;
  kind: 'spotify' | 'youtube';
  /** `link` when the address does not tell, as a short link doesn't. */
  content:
    'track' | 'album' | 'playlist' | 'artist' | 'podcast' | 'video' | 'link';
  startSeconds: number | null;
  /** The service's phone app can be told where to start it. */
  takesStart: boolean;
  /** Why it is unlikely to play. Only the host decides whether it is accepted. */
  fault: 'noSong' | 'cutOff' | 'extraText' | null;
}

/** A link taken apart, with its percent escapes decoded. */
export interface LinkParts {
  host: string;
  path: string[];
  /** From the query and the fragment alike. */
  parameters: Map<string, string>;
  fragment: string;
}

/** User info, a port or a non-ASCII host does not fit this. */
const WEB_LINK = /^(?:https?:\/\/)?([a-z\d.-]+)(?=[/?#]|$)([^?&#]*)(.*)$/i;
const UNSAFE_CHARACTER = /[\\\p{Cc}\ud800-\udfff]/u;
const UNSAFE_SEGMENT = /^\.+$|[/\\\p{Cc}]/u;

/** Null for anything that a browser might read differently than we do. */
export function splitLink(link: string): LinkParts | null {
  const [, host, pathname = '', rest = ''] = WEB_LINK.exec(link) ?? [];
  if (!host || UNSAFE_CHARACTER.test(link)) return null;

  const path = pathname.split('/').filter(Boolean).map(decode);
  if (path.some((segment) => !segment || UNSAFE_SEGMENT.test(segment)))
    return null;

  return {
    host: host.toLowerCase(),
    path,
    parameters: readParameters(rest),
    fragment: decode(rest.split('#')[1] ?? ''),
  };
}

/** An https link, with those of the parameters that have a value. */
export function buildLink(
  host: string,
  path: readonly string[],
  parameters: Record<string, string | number | null | undefined> = {}
): string {
  const query = Object.entries(parameters)
    .flatMap(([name, value]) => (value ? `${name}=${encode(`${value}`)}` : []))
    .join('&');
  return `https://${host}/${path.map(encode).join('/')}${query && `?${query}`}`;
}

/** The id that a parameter's value starts with. */
export function readId(value: string | undefined): string | undefined {
  return value?.match(/^[\w-]+/)?.[0];
}

/** What is wrong with an id of a kind that always has this length. */
export function faultOfId(id: string, length: number): MusicLink['fault'] {
  if ((readId(id) ?? '').length < length) return 'cutOff';
  return id.length > length ? 'extraText' : null;
}

function readParameters(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  // A link copied out of a page's source has "&amp;".
  for (const pair of text.split(/&amp;|[?&#]/)) {
    const [name, value] = pair.split('=');
    if (name && value && !parameters.has(name)) {
      parameters.set(name, decode(value.replaceAll('+', ' ')));
    }
  }
  return parameters;
}

/** Without the invisible breaks that mail puts in long links. Empty if malformed. */
function decode(text: string): string {
  try {
    return withoutInvisibles(decodeURIComponent(text));
  } catch {
    return '';
  }
}

/**
 * Keeps the "@" of a channel's handle. Escapes punctuation at the end, which
 * would be taken for the end of a sentence when the link is read again.
 */
function encode(text: string): string {
  return encodeURIComponent(text)
    .replace(/^%40(?=.)/, '@')
    .replace(
      /[^\w-]$/,
      (mark) => `%${mark.charCodeAt(0).toString(16).toUpperCase()}`
    );
}
