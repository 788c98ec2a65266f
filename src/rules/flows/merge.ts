import { ITEM_FIELDS, type FlowItem } from '../schemas/flowItem';

type Items = readonly FlowItem[];

/**
 * Names one thing that an edit did to a list: "order", "<item id>.added",
 * "<item id>.removed" or "<item id>.cue". Two edits clash only where they share one.
 */
export type ItemChange = string;

const ORDER: ItemChange = 'order';

export function changesBetween(before: Items, after: Items): ItemChange[] {
  const changes = isReordered(before, after) ? [ORDER] : [];
  const unmatched = byId(before);
  for (const item of after) {
    const old = unmatched.get(item.id);
    unmatched.delete(item.id);
    const parts = old ? changedFields(old, item) : ['added'];
    changes.push(...parts.map((part) => `${item.id}.${part}`));
  }
  for (const id of unmatched.keys()) changes.push(`${id}.removed`);
  return changes;
}

/**
 * Makes the changes that lead from `base` to `edited` in `current`, which others
 * may have changed meanwhile. In a clash the edit wins, unless `isOutdated` says
 * that a later write has settled the matter. A removal always stands.
 */
export function mergeItems(
  base: Items,
  edited: Items,
  current: Items,
  isOutdated: (change: ItemChange) => boolean = () => false
): FlowItem[] {
  const baseItems = byId(base);
  const editedItems = byId(edited);
  const merged = byId(current);

  for (const { id } of base) if (!editedItems.has(id)) merged.delete(id);

  for (const item of edited) {
    const wins = (part: string): boolean => !isOutdated(`${item.id}.${part}`);
    const before = baseItems.get(item.id);
    const today = merged.get(item.id);
    if (!before && !today && wins('added')) merged.set(item.id, item);
    if (before && today) {
      const fields = changedFields(before, item).filter(wins);
      const values = fields.map((field) => [field, item[field]]);
      if (fields.length > 0)
        merged.set(item.id, { ...today, ...Object.fromEntries(values) });
    }
  }

  const remaining = (items: Items): FlowItem[] =>
    items.flatMap(({ id }) => merged.get(id) ?? []);
  return isReordered(base, edited) && !isOutdated(ORDER)
    ? weave(remaining(edited), remaining(current))
    : weave(remaining(current), remaining(edited));
}

/**
 * Gives each item that `saved` lacks a new id. It may be one that the user brought
 * back after another phone removed it, and the server never takes a removed id back.
 */
export function withNewIds(
  items: Items,
  saved: Items,
  newId: () => string
): FlowItem[] {
  const known = byId(saved);
  return items.map((item) =>
    known.has(item.id) ? item : { ...item, id: newId() }
  );
}

interface ListEdit {
  base: Items;
  items: Items;
}

/**
 * Whether `newer`, started from the base of `older`, can stand for both. It must
 * redo all that `older` did, and undo none of it: `older` may have been delivered.
 */
export function rewritesAll(newer: ListEdit, older: ListEdit): boolean {
  if (changesBetween(older.items, newer.base).length > 0) return false;
  const own = changesBetween(newer.base, newer.items);
  const combined = changesBetween(older.base, newer.items);
  return changesBetween(older.base, older.items).every(
    (change) => own.includes(change) && combined.includes(change)
  );
}

/** `leading` in its order. An item that only `other` has goes in front of the one it precedes there. */
function weave(leading: Items, other: Items): FlowItem[] {
  const placed = new Set(leading);
  const inFrontOf = new Map<FlowItem, FlowItem[]>();
  let unplaced: FlowItem[] = [];
  for (const item of other) {
    if (placed.has(item)) {
      inFrontOf.set(item, unplaced);
      unplaced = [];
    } else {
      unplaced.push(item);
    }
  }
  const woven = leading.flatMap((item) => [
    ...(inFrontOf.get(item) ?? []),
    item,
  ]);
  return [...woven, ...unplaced];
}

/** Adding and removing are no reorder: only the items that both lists have count. */
function isReordered(before: Items, after: Items): boolean {
  const idsAlsoIn = (items: Items, other: Map<string, FlowItem>): string =>
    items.flatMap(({ id }) => (other.has(id) ? id : [])).join();
  return idsAlsoIn(before, byId(after)) !== idsAlsoIn(after, byId(before));
}

function changedFields(before: FlowItem, after: FlowItem): typeof ITEM_FIELDS {
  return ITEM_FIELDS.filter((field) => before[field] !== after[field]);
}

export function withoutSteps(items: Items, unwanted: Items): FlowItem[] {
  const ids = byId(unwanted);
  return items.filter(({ id }) => !ids.has(id));
}

export function byId(items: Items): Map<string, FlowItem> {
  return new Map(items.map((item) => [item.id, item]));
}
