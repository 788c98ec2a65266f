/** The tags that the Catalog filters by, read off solved bodies. */
import { barAt, hoursBetween } from '../figure/hoop';
import { axisOf, DEG, LIMB, SIDES, TRUNK } from '../figure/skeleton';
import { isOnApparatus, type Contact } from '../solver/contacts';
import type { Goals } from '../solver/format';
import type { Rig } from '../solver/rig';
import { partOf, siteOf, type Part } from './parts';

/** A pose, or one key position of a move. */
export interface Position {
  goals: Goals;
  rig: Rig;
}
type Rule = (position: Position) => boolean;

/** In metres. */
const HEAD_BELOW_HIPS = 0.2;
const SEATED_HEAD_HEIGHT = 0.4;
const STANDING_HIP_HEIGHT = 0.55;
const SPLIT_ANGLE = 135 * DEG;
const STRAIGHT_KNEE = 20 * DEG;
const BACKBEND_ARCH = 50 * DEG;
/** The top bar runs from 10 to 2. */
const TOP_BAR_HOURS = 2;

const HIP_PARTS: Part[] = ['seat', 'pelvis', 'hips', 'side', 'thigh'];
/** With one of these on the bar, she leans on the side of the ring. */
const LEANING_SITES = [
  'shoulderBlade',
  'shoulderBack',
  'shoulderFront',
  'upperBack',
  'armpit',
  'neckSide',
];

const holdsOf = ({ goals }: Position) => goals.heldBy.filter(isOnApparatus);

const heldBy =
  (...parts: Part[]): Rule =>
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

const isBackbend: Rule = ({ rig: { values } }) =>
  values[TRUNK.lowArch] + values[TRUNK.highArch] > BACKBEND_ARCH;

const hasNoHands: Rule = ({ goals }) =>
  contactsAt(goals.contacts, 'hand').length === 0;

const isHigh = (contact: Contact) =>
  contact.kind === 'strap' ||
  (contact.kind === 'bar' &&
    Math.abs(hoursBetween(12, contact.hour)) <= TOP_BAR_HOURS);

/** What carries her is the top bar or a strap, and no foot is in the ring. */
const isOnTop: Rule = (position) => {
  const holds = holdsOf(position);
  const supports = holds.filter(({ hand }) => !hand);
  if (supports.length > 0) return supports.every(isHigh);
  const feet = contactsAt(position.goals.contacts, 'sole', 'ballOfFoot');
  return holds.length > 0 && [...holds, ...feet].every(isHigh);
};

function placeOf(position: Position): string {
  const { goals, rig } = position;
  if (isOnTop(position)) return 'on-top';
  if (contactsAt(goals.contacts, ...LEANING_SITES).length > 0) return 'inside';
  if (heldBy('back', ...HIP_PARTS)(position) && !isStanding(position))
    return 'on-bar';
  const isBelowBar = rig.body.spine[3].position.y < barAt(rig.hoop, 6).y;
  return isBelowBar && !goals.contacts.some(isHigh) ? 'under' : 'inside';
}

/** A slip would land on the head or from height, or the neck takes the load. */
const needsSpotter: Rule = (position) =>
  heldBy('neck')(position) ||
  (hasNoHands(position) &&
    (headAboveHips(position) < SEATED_HEAD_HEIGHT ||
      placeOf(position) === 'on-top'));

/** A move has each of these when any of its positions has. */
const RULES: Record<string, Rule> = {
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
};

/** A move's place is that of its middle position. */
export function tagsOf(positions: Position[]): string[] {
  const place = placeOf(positions[Math.floor(positions.length / 2)]);
  const tags = Object.keys(RULES).filter((tag) => positions.some(RULES[tag]));
  const isHandsOnly = positions.flatMap(holdsOf).every(({ hand }) => hand);
  return [place, ...tags, ...(isHandsOnly ? ['hands-only'] : [])];
}
