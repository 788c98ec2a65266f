import { applyDraft } from '@/rules/flows/edits';
import { lostSteps } from '@/rules/flows/lostSteps';
import { withoutSteps } from '@/rules/flows/merge';
import { parseMusicLink } from '@/rules/music';
import type { Flow } from '@/rules/schemas/flow';
import { laterStamp, without, withRow } from '../../rows';
import type { Edit } from '../../topic';
import { makesFlow, type ChangeEdit, type FlowEdit } from './edits';

export function findFlow(rows: Flow[], flowId: string): Flow | undefined {
  return rows.find(({ id }) => id === flowId);
}

export function withEdit(rows: Flow[], edit: FlowEdit): Flow[] {
  if (edit.kind === 'deleteFlow') return without(rows, edit.flowId);
  const flow = findFlow(rows, edit.flow.id);
  // The server has a new flow already when only its reply was lost.
  if (edit.kind !== 'changeFlow') return flow ? rows : withRow(rows, edit.flow);
  return flow ? withRow(rows, withChange(flow, edit)) : rows;
}

function withChange(flow: Flow, edit: ChangeEdit): Flow {
  const { fields: changed, base_items } = edit;
  const edited = applyDraft(flow, { ...edit.flow, changed, base_items });
  const updated_at = laterStamp(flow.updated_at, edit.flow.updated_at);
  return withMusicKind({ ...edited, updated_at });
}

/**
 * One flow with all of these edits, on top of `saved` if there is one. An edit
 * that was made after a refusal does not carry the refused one.
 */
export function flowAfter(edits: Edit[], saved?: Flow): Flow | undefined {
  const own = edits.filter(carriesFlow);
  const last = own.at(-1);
  const changes = own.filter((edit) => edit.kind === 'changeFlow');
  return last && changes.reduce(withLostStepsBack, saved ?? last.flow);
}

/** Keeps each step that one side wrote on and the other removed, by leaving it out of the starting list. */
function withLostStepsBack(flow: Flow, edit: ChangeEdit): Flow {
  const base = edit.base_items;
  const base_items =
    base &&
    withoutSteps(base, [
      ...lostSteps(base, edit.flow.items, flow.items),
      ...lostSteps(base, flow.items, edit.flow.items),
    ]);
  return withChange(flow, { ...edit, base_items });
}

function carriesFlow(edit: Edit): edit is Extract<FlowEdit, { flow: Flow }> {
  return makesFlow(edit) || edit.kind === 'changeFlow';
}

export function withMusicKind(flow: Omit<Flow, 'music_kind'>): Flow {
  const music_kind = parseMusicLink(flow.music_url ?? '')?.kind ?? null;
  return { ...flow, music_kind };
}
