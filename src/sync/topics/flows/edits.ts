import * as z from 'zod';
import { flowFieldSchema } from '@/rules/flows/edits';
import { lostSteps } from '@/rules/flows/lostSteps';
import { rewritesAll } from '@/rules/flows/merge';
import { flowSchema, type Flow } from '@/rules/schemas/flow';
import { flowItemSchema, type FlowItem } from '@/rules/schemas/flowItem';
import { isUnsentPhoto } from '@/rules/unsentPhotos';
import { format } from '@/storage/format';
import { FLOW_EDIT_UPGRADES } from '../../flowUpgrades';
import type { Edit } from '../../topic';

// Each edit carries the whole flow, so that a refused one can still become a new flow.
const createEdit = z.object({
  kind: z.literal('createFlow'),
  flow: flowSchema,
});
const copyEdit = z.object({
  kind: z.literal('copyShare'),
  shareId: z.string(),
  flow: flowSchema,
  copy_proof: z.string().optional(),
  /** The cover as an unsent photo, in case the server no longer has it. */
  spareCover: z.string().optional(),
});
const changeEdit = z.object({
  kind: z.literal('changeFlow'),
  flow: flowSchema,
  fields: z.array(flowFieldSchema),
  /** The list that the edit started from. Without it, the last write wins. */
  base_items: z.array(flowItemSchema).optional(),
});
const deleteEdit = z.object({
  kind: z.literal('deleteFlow'),
  flowId: z.string(),
});

export type ChangeEdit = z.output<typeof changeEdit>;
export type CopyEdit = z.output<typeof copyEdit>;
export type FlowEdit =
  ChangeEdit | CopyEdit | z.output<typeof createEdit | typeof deleteEdit>;

export const FLOW_EDIT_FORMATS = {
  createFlow: format(createEdit, FLOW_EDIT_UPGRADES),
  copyShare: format(copyEdit, FLOW_EDIT_UPGRADES),
  changeFlow: format(changeEdit, FLOW_EDIT_UPGRADES),
  deleteFlow: format(deleteEdit),
};

/** What `flow` wrote on the steps of `base` that are not among `remaining`, as an edit of its own. */
export function editOfLostSteps(
  base: FlowItem[],
  flow: Flow,
  remaining: FlowItem[]
): ChangeEdit | undefined {
  const lost = lostSteps(base, flow.items, remaining);
  if (lost.length === 0) return undefined;
  const base_items = flow.items.flatMap((item) =>
    lost.includes(item) ? base.filter(({ id }) => id === item.id) : item
  );
  return { kind: 'changeFlow', flow, fields: ['items'], base_items };
}

export function supersede(
  newer: FlowEdit,
  older: FlowEdit
): FlowEdit | undefined {
  if (older.kind !== 'changeFlow' || older.flow.id !== flowIdOf(newer))
    return undefined;
  if (newer.kind === 'deleteFlow') return newer;
  if (newer.kind !== 'changeFlow') return undefined;
  if (!older.fields.every((field) => newer.fields.includes(field)))
    return undefined;
  if (!changesItems(older)) return newer;

  const rewritten =
    older.base_items &&
    newer.base_items &&
    rewritesAll(
      { base: newer.base_items, items: newer.flow.items },
      { base: older.base_items, items: older.flow.items }
    );
  return rewritten ? { ...newer, base_items: older.base_items } : undefined;
}

export function buildsOn(later: FlowEdit, earlier: FlowEdit): boolean {
  if (later.kind !== 'changeFlow' || later.flow.id !== flowIdOf(earlier))
    return false;
  return (
    earlier.kind !== 'changeFlow' ||
    (changesItems(earlier) && changesItems(later))
  );
}

export function makesFlow({ kind }: Edit): boolean {
  return kind === 'createFlow' || kind === 'copyShare';
}

export function flowIdOf(edit: FlowEdit): string {
  return edit.kind === 'deleteFlow' ? edit.flowId : edit.flow.id;
}

function changesItems({ fields }: ChangeEdit): boolean {
  return fields.includes('items');
}

export function unsentCoverOf(edit: FlowEdit): string | undefined {
  const setsCover =
    edit.kind === 'changeFlow' && edit.fields.includes('cover_key');
  const key = setsCover ? edit.flow.cover_key : null;
  return key && isUnsentPhoto(key) ? key : undefined;
}
