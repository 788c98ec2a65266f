import { ITEM_FIELDS, type FlowItem } from '../schemas/flowItem';
import { byId, withoutSteps } from './merge';

type Items = readonly FlowItem[];

/** The steps of `base` that have been given a cue, or any other value, as they are in `edited`. */
export function stepsWrittenOn(base: Items, edited: Items): FlowItem[] {
  const baseItems = byId(base);
  return edited.filter((item) => {
    const before = baseItems.get(item.id);
    return (
      before &&
      ITEM_FIELDS.some((field) => item[field] && item[field] !== before[field])
    );
  });
}

/** Those of them that a merge drops, because they are not among `remaining`. */
export function lostSteps(
  base: Items,
  edited: Items,
  remaining: Items
): FlowItem[] {
  return withoutSteps(stepsWrittenOn(base, edited), remaining);
}
