/** Tells a contact that holds the body up from one that only touches. */
import { barClearance, skinAround } from './collide';
import type { Contact } from './contacts';
import type { Goals } from './format';
import type { Rig } from './rig';
import { GIVE } from './sites';

const TEST_FALL = 0.03;

/** These have no hook or shelf of bone, so a falling body slides over them. */
const NO_LEDGE = /(ribs|waist|belly|midBack|head)$/;

/** A closed hand or a wrapped strap holds whichever way it is pulled. */
const isFastened = (contact: Contact) =>
  contact.hand !== undefined || (contact.kind === 'strap' && contact.wrapped);

/**
 * How many metres of a short fall this contact alone fails to stop, in `start`
 * or in a rig close to it.
 */
export function freeFallAt(contact: Contact, start: Rig): (rig: Rig) => number {
  if (isFastened(contact) || contact.kind === 'floor') return () => 0;
  const skin = skinAround(contact.site.locate(start.body), start);
  const canCatch =
    contact.kind === 'bar' &&
    skin.length > 0 &&
    !NO_LEDGE.test(contact.siteName);
  if (!canCatch) return () => TEST_FALL;
  return (rig) => {
    const position = rig.hoop.position.clone();
    position.y += TEST_FALL;
    const fallen = { ...rig, hoop: { ...rig.hoop, position } };
    return TEST_FALL + GIVE + barClearance(skin, fallen);
  };
}

/** A beginner is never held by one hand alone. */
export const suitsBeginner = ({ heldBy }: Goals): boolean =>
  heldBy.length > 1 || heldBy.some(({ hand }) => hand === undefined);
