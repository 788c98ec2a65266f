import { pickFlowFields } from '@/rules/flows/edits';
import type { Progress, ProgressChange } from '@/rules/schemas/progress';
import { withFlow, without, withSeen, type AccountData } from './accountData';
import type { Edit } from './edit';

/** What the user sees while the edits wait. Applying one twice changes nothing more. */
export function applyEdits(data: AccountData, edits: Edit[]): AccountData {
  // One copy serves all progress edits: hundreds may wait, and each tap replays them.
  const progress = { ...data.progress };
  let shown = { ...data, progress };
  for (const edit of edits) {
    if (edit.kind === 'progress') {
      const { pose_id } = edit.change;
      progress[pose_id] = changedProgress(progress[pose_id], edit.change);
    } else {
      shown = applyEdit(shown, edit);
    }
  }
  return shown;
}

function applyEdit(
  data: AccountData,
  edit: Exclude<Edit, { kind: 'progress' }>
): AccountData {
  switch (edit.kind) {
    case 'profile': {
      const profile = { ...data.me.profile, ...edit.change };
      return { ...data, me: { ...data.me, profile } };
    }
    case 'createFlow':
    case 'copyShare': {
      // The server already has it when only its reply was lost.
      if (data.flows.some(({ id }) => id === edit.flow.id)) return data;
      return { ...data, flows: withFlow(data.flows, edit.flow) };
    }
    case 'changeFlow': {
      const flow = data.flows.find(({ id }) => id === edit.flow.id);
      if (!flow) return data;
      const { music_kind } = edit.fields.includes('music_url')
        ? edit.flow
        : flow;
      const changed = {
        ...flow,
        ...pickFlowFields(edit.flow, edit.fields),
        music_kind,
        updated_at: later(flow.updated_at, edit.flow.updated_at),
      };
      return { ...data, flows: withFlow(data.flows, changed) };
    }
    case 'deleteFlow':
      return { ...data, flows: without(data.flows, edit.flowId) };
    case 'seeShares':
      return { ...data, inbox: withSeen(data.inbox, edit.shareIds) };
    case 'leaveShare':
      return { ...data, inbox: without(data.inbox, edit.shareId) };
    case 'receipt':
      // Premium starts when the server says so, never on the phone's word.
      return data;
  }
}

function changedProgress(
  row: Progress | undefined,
  change: ProgressChange
): Progress {
  const before = row ?? {
    status: null,
    is_favorite: false,
    note: '',
    status_changed_at: null,
    updated_at: '',
  };
  const statusMoves =
    change.status !== undefined && change.status !== before.status;
  return {
    ...before,
    ...change,
    status_changed_at: statusMoves
      ? change.updated_at
      : before.status_changed_at,
    updated_at: later(before.updated_at, change.updated_at),
  };
}

/** Stamps are UTC with milliseconds, so they sort as text. */
function later(a: string, b: string): string {
  return a > b ? a : b;
}
