import type { Contact, ContactPart } from './schemas/pose';

const PAIRED_PARTS = [
  'hand',
  'elbow',
  'arm',
  'armpit',
  'shoulder',
  'thigh',
  'knee',
  'shin',
  'ankle',
  'foot',
] as const;

export const BADGE_SIZE = 20;
/** From a contact to the middle of its badge, which must not hide it. */
const REACH = 26;
/** Eighths of a turn away from the outward direction, in the order that they are tried. */
const TURNS = [0, 1, -1, 2, -2, 3, -3, 4];

type Hold =
  | { part: ContactPart; both: false }
  | { part: (typeof PAIRED_PARTS)[number]; both: true };

interface Point {
  x: number;
  y: number;
}

/** A box with the whole picture in its middle. */
export interface Stage {
  width: number;
  height: number;
  /** The picture's width over its height. */
  aspect: number;
  mirrored: boolean;
}

interface Marker {
  /** Of its hold, from 1. */
  number: number;
  dot: Point;
  badge: Point;
}

/** One for each part, so that two hands read as "Both hands". */
export function holdsOf(contacts: readonly Contact[]): Hold[] {
  const parts = contacts.map(({ part }) => part);
  return [...new Set(parts)].map((part) => {
    const paired = PAIRED_PARTS.find((each) => each === part);
    const isRepeated = parts.indexOf(part) < parts.lastIndexOf(part);
    return paired && isRepeated
      ? { part: paired, both: true }
      : { part, both: false };
  });
}

/** Where on the stage each contact lies, and a place for its number that covers no other. */
export function placeMarkers(
  contacts: readonly Contact[],
  stage: Stage
): Marker[] {
  const holds = holdsOf(contacts);
  const taken = contacts.map((contact) => onStage(contact, stage));
  const isFree = (place: Point): boolean =>
    fitsOn(stage, place) &&
    taken.every(
      ({ x, y }) => Math.hypot(x - place.x, y - place.y) > BADGE_SIZE
    );

  return contacts.map((contact) => {
    const dot = onStage(contact, stage);
    const places = TURNS.map((turn) => beside(dot, turn, stage));
    const badge = places.find(isFree) ?? dot;
    taken.push(badge);
    const number = holds.findIndex(({ part }) => part === contact.part) + 1;
    return { number, dot, badge };
  });
}

function onStage(
  { x, y }: Contact,
  { width, height, aspect, mirrored }: Stage
): Point {
  const pictureWidth = Math.min(width, height * aspect);
  return {
    x: width / 2 + (mirrored ? 0.5 - x : x - 0.5) * pictureWidth,
    y: height / 2 + ((y - 0.5) * pictureWidth) / aspect,
  };
}

/** The body is mostly in the middle, so outward is where a badge hides least. */
function beside({ x, y }: Point, turn: number, stage: Stage): Point {
  const outward = Math.atan2(y - stage.height / 2, x - stage.width / 2);
  const angle = outward + (turn * Math.PI) / 4;
  return { x: x + REACH * Math.cos(angle), y: y + REACH * Math.sin(angle) };
}

function fitsOn({ width, height }: Stage, { x, y }: Point): boolean {
  return Math.min(x, y, width - x, height - y) >= BADGE_SIZE / 2;
}
