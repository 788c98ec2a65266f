import { LIMITS } from '../limits';
import { ITEM_FIELDS, type FlowItem } from '../schemas/flowItem';

type Items = readonly FlowItem[];

const HOLD_NOTCH = 5;

/** Where a step is. For one that is not in the list, that is the end. */
export function placeOf(items: Items, itemId: string | undefined): number {
  const place = items.findIndex(({ id }) => id === itemId);
  return place === -1 ? items.length : place;
}

export function changeStep(
  items: Items,
  itemId: string,
  change: Partial<FlowItem>
): FlowItem[] {
  return items.map((item) =>
    item.id === itemId ? { ...item, ...change } : item
  );
}

export function removeStep(items: Items, itemId: string): FlowItem[] {
  return items.filter(({ id }) => id !== itemId);
}

/** Follows a step with its mirror image. One with no side becomes left, then right. */
export function repeatOnOtherSide(
  items: Items,
  itemId: string,
  newId: string
): FlowItem[] {
  return items.flatMap((item): FlowItem[] => {
    if (item.id !== itemId) return [item];
    const side = item.side ?? 'left';
    return [
      { ...item, side },
      { ...item, id: newId, side: side === 'left' ? 'right' : 'left' },
    ];
  });
}

/** A text step that was added and then left as it came. */
export function isBlankStep(item: FlowItem): boolean {
  return ITEM_FIELDS.every((field) => {
    const value = item[field];
    return !(typeof value === 'string' ? value.trim() : value);
  });
}

/** The next multiple of five seconds, up or down. Below the first there is no hold. */
export function nudgeHold(seconds: number | null, by: 1 | -1): number | null {
  const round = by === 1 ? Math.floor : Math.ceil;
  const next = (round((seconds ?? 0) / HOLD_NOTCH) + by) * HOLD_NOTCH;
  return next > 0 ? Math.min(next, LIMITS.holdSeconds) : null;
}
