/** The tags that the Catalog filters by, read off solved bodies. */
import type { ContactPart, PoseTag } from '../../../src/rules/schemas/pose';
import { hoursBetween } from '../figure/hoop';
import { axisOf, DEG, LIMB, SIDES } from '../figure/skeleton';
import { isOnApparatus, type Contact } from '../solver/contacts';
import type { Goals } from '../solver/format';
import type { Rig } from '../solver/rig';
import { partOf, siteOf } from './parts';

/** A pose, or one key position of a move. */
export interface Position {
  goals: Goals;
  rig: Rig;
}
type Rule = (position: Position) => boolean;

/** In metres. */
const HEAD_BELOW_HIPS = 0.2;
const SEATED_HEAD_HEIGHT = 0.3;
const UPRIGHT_HEAD_HEIGHT = 0.4;
const STANDING_HIP_HEIGHT = 0.55;
const SPLIT_ANGLE = 100 * DEG;
const STRAIGHT_KNEE = 20 * DEG;
const BACKBEND_ARCH = 45 * DEG;
/** The top bar runs from 10 to 2. */
const TOP_BAR_HOURS = 2;

const HIP_PARTS: ContactPart[] = ['seat', 'pelvis', 'hips', 'side', 'thigh'];
/** With one of these on the bar, her upper body leans on the ring. */
const LEANING_SITES = [
  'shoulderBlade',
  'shoulderBack',
  'shoulderFront',
  'upperBack',
  'armpit',
  'shoulderTop',
  'upperChest',
];

const holdsOf = ({ goals }: Position) => goals.heldBy.filter(isOnApparatus);

const heldBy =
  (...parts: ContactPart[]): Rule =>
  (position) =>
    holdsOf(position).some((contact) => parts.includes(partOf(contact)));

const contactsAt = (contacts: Contact[], ...sites: string[]) =>
  contacts.filter(
    (each) => isOnApparatus(each) && sites.includes(siteOf(each))
  );

const hipHeight = ({ rig }: Position) => rig.body.spine[0].position.y;

const headAboveHips = (position: Position) =>
  position.rig.body.head.position.y - hipHeight(position);

const isInverted: Rule = (position) =>
  headAboveHips(position) < -HEAD_BELOW_HIPS;

const isSeated: Rule = (position) =>
  contactsAt(holdsOf(position), 'seat', 'thighBack').length > 0 &&
  headAboveHips(position) > SEATED_HEAD_HEIGHT;

const isStanding: Rule = (position) =>
  contactsAt(holdsOf(position), 'sole', 'ballOfFoot').some(
    ({ site }) =>
      hipHeight(position) - site.locate(position.rig.body).y >
      STANDING_HIP_HEIGHT
  );

const isSplit: Rule = ({ rig: { body, values } }) => {
  const [left, right] = SIDES.map((side) => axisOf(body[side].thigh, 0, 1, 0));
  return (
    left.angleTo(right) > SPLIT_ANGLE &&
    SIDES.every((side) => values[LIMB[side].knee] < STRAIGHT_KNEE)
  );
};

/** By the written arch, since balance alone can bend a straight pose. */
const isBackbend: Rule = ({ goals }) => goals.spine.arch >= BACKBEND_ARCH;

const handsOn = ({ goals }: Position) =>
  contactsAt(goals.contacts, 'hand').length;

const hasNoHands: Rule = (position) => handsOn(position) === 0;

const isHandsOnly: Rule = (position) =>
  holdsOf(position).every(({ hand }) => hand);

const isHigh = (contact: Contact) =>
  contact.kind === 'strap' ||
  (contact.kind === 'bar' &&
    Math.abs(hoursBetween(12, contact.hour)) <= TOP_BAR_HOURS);

/** She is up at the top bar or a strap, which carries her. */
const isOnTop: Rule = (position) => {
  const holds = holdsOf(position);
  const supports = holds.filter(({ hand }) => !hand);
  if (supports.length > 0) return supports.every(isHigh);
  const feet = contactsAt(position.goals.contacts, 'sole', 'ballOfFoot');
  const isLifted =
    isInverted(position) || hipHeight(position) > position.rig.hoop.position.y;
  return isLifted && [...holds, ...feet].every(isHigh);
};

function placeOf(position: Position): PoseTag {
  const { goals, rig } = position;
  if (contactsAt(goals.contacts, ...LEANING_SITES).length > 0) return 'inside';
  if (isOnTop(position)) return 'on-top';
  if (heldBy('back', ...HIP_PARTS)(position) && !isStanding(position))
    return 'on-bar';
  const waist = rig.body.spine[3].position;
  const isBelowBar = waist.y < rig.hoop.position.y - rig.hoop.radius;
  return isBelowBar && !holdsOf(position).some(isHigh) ? 'under' : 'inside';
}

/** A slip would land on the head or from height, or the neck takes the load. */
const needsSpotter: Rule = (position) => {
  if (heldBy('neck')(position)) return true;
  const place = placeOf(position);
  if (hasNoHands(position)) {
    return place === 'on-top' || headAboveHips(position) < UPRIGHT_HEAD_HEIGHT;
  }
  const isAloft = place === 'on-top' || place === 'inside';
  const reliesOnGrip = isHandsOnly(position) || handsOn(position) === 1;
  return isInverted(position) && (isAloft || reliesOnGrip);
};

/** A move has each of these when any of its positions has. */
const RULES = {
  inverted: isInverted,
  seated: isSeated,
  standing: isStanding,
  split: isSplit,
  backbend: isBackbend,
  'no-hands': hasNoHands,
  knees: heldBy('knee'),
  hips: heldBy(...HIP_PARTS),
  back: heldBy('back', 'pelvis'),
  elbows: heldBy('elbow'),
  shoulders: heldBy('shoulder', 'armpit', 'arm', 'chest', 'neck'),
  feet: heldBy('foot', 'ankle', 'shin'),
  'two-straps': ({ goals }) => goals.apparatus.strapCount === 2,
  spotter: needsSpotter,
} satisfies Partial<Record<PoseTag, Rule>>;
const RULED_TAGS = Object.keys(RULES) as (keyof typeof RULES)[];

/** A move's place is that of its middle position. */
export function tagsOf(kind: string, positions: Position[]): PoseTag[] {
  const tags = new Set<PoseTag>([
    placeOf(positions[Math.floor(positions.length / 2)]),
    ...RULED_TAGS.filter((tag) => positions.some(RULES[tag])),
  ]);
  if (positions.every(isHandsOnly)) tags.add('hands-only');
  // The risk in a move that turns over lies between its key positions.
  const inverts = positions.length > 1 && tags.has('inverted');
  if (kind === 'roll' || inverts) tags.add('spotter');
  return [...tags];
}
