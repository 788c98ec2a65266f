/** Reads contact lines such as `left kneePit on 6`. */
import type { Vector3 } from 'three';
import { clockDirection, type Apparatus } from '../figure/hoop';
import { SIDES, type Side } from '../figure/skeleton';
import { parseHour } from './directions';
import { SITES, type Site } from './sites';

interface StrapTarget {
  kind: 'strap';
  /** An index into the rig's straps. */
  strap: number;
  /** Metres above the hoop. */
  height?: number;
  wrapped: boolean;
}

type Target =
  | { kind: 'bar'; hour: number }
  | StrapTarget
  | { kind: 'floor' }
  | { kind: 'hold' | 'touch'; other: Site }
  /** `sign` is 1 for the audience's side of the hoop. */
  | { kind: 'side'; sign: number }
  /** `sign` is 1 for outside the ring. */
  | { kind: 'ring'; sign: number };

export type Contact = Target & {
  line: string;
  siteName: string;
  site: Site;
  /** Set when a hand closes round something. */
  hand?: Side;
};

const REGIONS = new Map<string, Target>([
  ['near', { kind: 'side', sign: 1 }],
  ['far', { kind: 'side', sign: -1 }],
  ['outside', { kind: 'ring', sign: 1 }],
  ['inside', { kind: 'ring', sign: -1 }],
]);
const STRAP_NAMES = { 1: ['strap'], 2: ['strap11', 'strap1'] };
const HIGHEST_STRAP_HOLD = 2.2;

export const isOnApparatus = ({ kind }: Target): boolean =>
  kind === 'bar' || kind === 'strap';

/** Whether a contact is with something that could take weight. */
export const isOnSomething = (target: Target): boolean =>
  isOnApparatus(target) || target.kind === 'floor';

function parseSite(name: string): Site {
  const site = SITES.get(name);
  if (!site) throw new Error(`"${name}" is not a body site`);
  return site;
}

function parseStrap(
  text: string,
  { strapCount }: Apparatus,
  wrapped: boolean
): StrapTarget {
  const [name, ...rest] = text.split(' ');
  const names = STRAP_NAMES[strapCount];
  if (!names.includes(name)) {
    throw new Error(`this hoop has ${names.join(' and ')}, not "${name}"`);
  }
  const height = rest.length > 0 ? Number(rest.join(' ')) : undefined;
  if (height !== undefined && !(height > 0 && height <= HIGHEST_STRAP_HOLD)) {
    throw new Error(
      `"${text}" needs a height of up to ${HIGHEST_STRAP_HOLD} metres`
    );
  }
  return { kind: 'strap', strap: names.indexOf(name), height, wrapped };
}

function parseTarget(
  verb: string,
  object: string,
  apparatus: Apparatus
): Target {
  if (verb === 'holds') return { kind: 'hold', other: parseSite(object) };
  if (verb === 'touches') return { kind: 'touch', other: parseSite(object) };
  if (verb === 'stays') {
    const region = REGIONS.get(object);
    if (region) return region;
    throw new Error(`"${object}" is not near, far, inside or outside`);
  }
  if (verb === 'on' && object === 'floor') return { kind: 'floor' };
  if (verb === 'wraps' || object.startsWith('strap')) {
    return parseStrap(object, apparatus, verb === 'wraps');
  }
  return { kind: 'bar', hour: parseHour(object) };
}

function parseContact(line: string, apparatus: Apparatus): Contact {
  const match = /^(.+?) (on|wraps|holds|touches|stays) (.+)$/.exec(line);
  if (!match) {
    throw new Error(`"${line}" needs on, wraps, holds, touches or stays`);
  }
  const [, siteName, verb, object] = match;
  const site = parseSite(siteName);
  const target = parseTarget(verb, object, apparatus);
  const hand = SIDES.find((side) => siteName === `${side} hand`);
  if (target.kind === 'hold' && !hand) {
    throw new Error(`only a hand holds, in "${line}"`);
  }
  const closes = target.kind === 'hold' || isOnApparatus(target);
  return { ...target, line, siteName, site, hand: closes ? hand : undefined };
}

/** Reads `each hand` as `left hand` and `right hand`. */
export const bothSidesOf = (text: string): string[] =>
  text.startsWith('each ')
    ? SIDES.map((side) => text.replace('each', side))
    : [text];

/**
 * Gives each side the hour or strap nearer to it, so that authors need not
 * work out left and right upside down.
 */
function expandEach(line: string, torsoLeft: Vector3): string[] {
  const onBar = /^each (\w+) on (\S+) and (\S+)$/.exec(line);
  if (onBar) {
    const leftness = (hour: string) =>
      clockDirection(parseHour(hour)).dot(torsoLeft);
    const hours = onBar.slice(2).sort((a, b) => leftness(b) - leftness(a));
    return SIDES.map((side, i) => `${side} ${onBar[1]} on ${hours[i]}`);
  }
  const onStraps = /^each (\w+ (?:on|wraps)) straps( .+)?$/.exec(line);
  if (onStraps) {
    const [, action, height = ''] = onStraps;
    const names =
      torsoLeft.x > 0 ? STRAP_NAMES[2].toReversed() : STRAP_NAMES[2];
    return SIDES.map((side, i) => `${side} ${action} ${names[i]}${height}`);
  }
  return line.endsWith(' on floor') ? bothSidesOf(line) : [line];
}

export function parseContacts(
  lines: string[],
  torsoLeft: Vector3,
  apparatus: Apparatus
): Contact[] {
  const contacts = lines
    .flatMap((line) => expandEach(line, torsoLeft))
    .map((line) => parseContact(line, apparatus));
  if (!contacts.some(isOnSomething)) {
    throw new Error('nothing is on the hoop, a strap or the floor');
  }
  return contacts;
}
