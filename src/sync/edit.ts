import type { FlowDraft, FlowField } from '@/rules/flows/edits';
import type { ProfileChange } from '@/rules/schemas/account';
import type { Flow } from '@/rules/schemas/flow';
import type { ProgressChange } from '@/rules/schemas/progress';

/**
 * One thing the user did that the server has yet to hear. Edits are stored, so
 * a change to these shapes needs a new storage format.
 *
 * A flow edit carries the whole flow as it was saved: if it is refused, that is
 * the draft, even when the flow has since been deleted on another phone.
 */
export type Edit =
  | { kind: 'progress'; change: ProgressChange }
  | { kind: 'profile'; change: ProfileChange }
  | { kind: 'createFlow'; flow: Flow }
  | { kind: 'changeFlow'; flow: Flow; fields: FlowField[] }
  | { kind: 'deleteFlow'; flowId: string }
  | { kind: 'copyShare'; shareId: string; flow: Flow }
  | { kind: 'seeShares'; shareIds: string[] }
  | { kind: 'leaveShare'; shareId: string }
  | { kind: 'receipt'; receipt: string };

/** Whether `newer` rewrites all that `older` does, as each autosave of a note does. */
export function supersedes(newer: Edit, older: Edit): boolean {
  if (newer.kind === 'progress' && older.kind === 'progress') {
    return (
      newer.change.pose_id === older.change.pose_id &&
      hasFieldsOf(newer.change, older.change)
    );
  }
  if (newer.kind === 'profile' && older.kind === 'profile') {
    return hasFieldsOf(newer.change, older.change);
  }
  if (newer.kind === 'changeFlow' && older.kind === 'changeFlow') {
    return (
      newer.flow.id === older.flow.id &&
      older.fields.every((field) => newer.fields.includes(field))
    );
  }
  if (newer.kind === 'receipt' && older.kind === 'receipt') {
    return newer.receipt === older.receipt;
  }
  return false;
}

/** All that the edits do to one flow, as a draft. None if they go on to delete it. */
export function draftOf(edits: Edit[], flowId: string): FlowDraft | undefined {
  let draft: FlowDraft | undefined;
  for (const edit of edits) {
    if (edit.kind === 'deleteFlow' && edit.flowId === flowId) return undefined;
    if (!('flow' in edit) || edit.flow.id !== flowId) continue;
    const fields = edit.kind === 'changeFlow' ? edit.fields : [];
    draft = { ...edit.flow, changed: [...(draft?.changed ?? []), ...fields] };
  }
  return draft;
}

function hasFieldsOf(newer: object, older: object): boolean {
  return Object.keys(older).every((field) => field in newer);
}
