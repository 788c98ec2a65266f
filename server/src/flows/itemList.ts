import {
  changesBetween,
  mergeItems,
  withoutSteps,
  type ItemChange,
} from '@/rules/flows/merge';
import {
  BLANK_ITEM,
  type FlowItem,
  type SentItem,
} from '@/rules/schemas/flowItem';

/** For each flow. That is its longest list, replaced five times over. */
export const REMOVALS_REMEMBERED = 1000;

/** A flow's items, and what is needed to judge an edit that arrives late. */
export interface ItemList {
  items: FlowItem[];
  item_stamps: Record<ItemChange, string>;
  /** The latest last. */
  removed_item_ids: string[];
}

interface ItemsEdit {
  base: FlowItem[];
  edited: FlowItem[];
  stamp: string;
}

/** A field that an item leaves out is as in `known`, or else empty. */
export function wholeItems(
  sent: SentItem[],
  known: FlowItem[] = []
): FlowItem[] {
  const byId = new Map(known.map((item) => [item.id, item]));
  return sent.map((item) => ({ ...BLANK_ITEM, ...byId.get(item.id), ...item }));
}

/** In a clash the later stamp wins. A removed item stays removed, whatever the stamps. */
export function mergeInto(
  list: ItemList,
  { base, edited, stamp }: ItemsEdit
): FlowItem[] {
  const comebacks = new Set(list.removed_item_ids.map((id) => `${id}.added`));
  const isOutdated = (change: ItemChange): boolean =>
    comebacks.has(change) || wasWrittenAfter(list, change, stamp);
  return mergeItems(base, edited, list.items, isOutdated);
}

/** The list after an edit that led to `items`. */
export function recordEdit(
  list: ItemList,
  { base, edited, stamp }: ItemsEdit,
  items: FlowItem[]
): ItemList {
  const stamps = { ...list.item_stamps };
  for (const change of changesBetween(base, edited))
    if (!wasWrittenAfter(list, change, stamp)) stamps[change] = stamp;

  const gone = idsMissingFrom(items, [...base, ...edited]);
  const removed = idsMissingFrom(edited, base);
  return {
    items,
    item_stamps: withoutStampsOf(gone, stamps),
    removed_item_ids: [
      ...list.removed_item_ids.filter((id) => !removed.has(id)),
      ...removed,
    ].slice(-REMOVALS_REMEMBERED),
  };
}

function wasWrittenAfter(
  { item_stamps }: ItemList,
  change: ItemChange,
  stamp: string
): boolean {
  return (item_stamps[change] ?? '') > stamp;
}

function idsMissingFrom(list: FlowItem[], items: FlowItem[]): Set<string> {
  return new Set(withoutSteps(items, list).map(({ id }) => id));
}

function withoutStampsOf(
  itemIds: Set<string>,
  stamps: ItemList['item_stamps']
): ItemList['item_stamps'] {
  const kept = Object.entries(stamps).filter(([change]) => {
    const [itemId = ''] = change.split('.');
    return !itemIds.has(itemId);
  });
  return Object.fromEntries(kept);
}
