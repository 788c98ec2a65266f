/** The app's small vocabulary for the solver's many sites. */
import type { Contact } from '../solver/contacts';

const SITES_OF_PART = {
  hand: ['hand'],
  elbow: ['elbowPit'],
  arm: ['upperArm', 'forearm', 'wrist'],
  armpit: ['armpit'],
  shoulder: [
    'shoulder',
    'shoulderTop',
    'shoulderFront',
    'shoulderBack',
    'shoulderBlade',
  ],
  neck: ['nape', 'neckSide', 'head'],
  chest: ['chest', 'upperChest'],
  belly: ['belly'],
  side: ['ribs', 'waist', 'hip'],
  back: ['upperBack', 'midBack', 'lowBack'],
  pelvis: ['sacrum'],
  hips: ['hipCrease'],
  seat: ['seat'],
  thigh: [
    'thigh',
    'thighFront',
    'thighBack',
    'innerThigh',
    'outerThigh',
    'lowerThigh',
  ],
  knee: ['knee', 'kneePit'],
  shin: ['shin', 'calf'],
  ankle: ['ankle', 'ankleFront'],
  foot: ['foot', 'heel', 'instep', 'sole', 'ballOfFoot'],
};

export type Part = keyof typeof SITES_OF_PART;

const PARTS = Object.keys(SITES_OF_PART) as Part[];

/** `left kneePit` is a `kneePit`. */
export const siteOf = ({ siteName }: Pick<Contact, 'siteName'>): string =>
  siteName.replace(/^(left|right) /, '');

export function partOf(contact: Pick<Contact, 'siteName'>): Part {
  const site = siteOf(contact);
  const part = PARTS.find((each) => SITES_OF_PART[each].includes(site));
  if (!part) throw new Error(`"${site}" belongs to no part`);
  return part;
}
