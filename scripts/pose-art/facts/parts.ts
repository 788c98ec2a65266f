/** The app's small vocabulary for the solver's many sites. */
import {
  CONTACT_PARTS,
  type ContactPart,
} from '../../../src/rules/schemas/pose';
import type { Contact } from '../solver/contacts';

const SITES_OF_PART: Record<ContactPart, string[]> = {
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

/** `left kneePit` is a `kneePit`. */
export const siteOf = ({ siteName }: Pick<Contact, 'siteName'>): string =>
  siteName.replace(/^(left|right) /, '');

export function partOf(contact: Pick<Contact, 'siteName'>): ContactPart {
  const site = siteOf(contact);
  const part = CONTACT_PARTS.find((each) => SITES_OF_PART[each].includes(site));
  if (!part) throw new Error(`"${site}" belongs to no part`);
  return part;
}
