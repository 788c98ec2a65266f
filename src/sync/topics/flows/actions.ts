import { redraft } from '@/rules/flows/drafts';
import { changedFlowFields, pickFlowFields } from '@/rules/flows/edits';
import type { Flow, FlowContent } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { ReceivedShare } from '@/rules/schemas/share';
import type { ActionTools } from '../../topic';
import { editOfLostSteps, type FlowEdit } from './edits';
import { withMusicKind } from './show';

export interface FlowActions {
  create: (id: string, content: FlowContent) => void;
  /** Sends only what differs from `opened`, so another phone's changes to the rest stay. */
  change: (opened: Flow, content: FlowContent) => void;
  remove: (flowId: string) => void;
  copyShare: (share: ReceivedShare, flowId: string) => void;
  changeDraft: (flowId: string, change: Partial<FlowContent>) => void;
  /** Call as a draft is saved. What it wrote on steps that its flow has lost goes to Not saved. */
  keepLostSteps: (flowId: string) => void;
}

export function actions({
  add,
  shown,
  clock,
  drafts,
  keepUnsaved,
  copyPicture,
}: ActionTools<Flow[], FlowEdit>): FlowActions {
  function savedFlow(flowId: string): Flow | undefined {
    return shown().find(({ id }) => id === flowId);
  }

  function newFlow(id: string, content: FlowContent): Flow {
    const now = clock.stampAfter(undefined);
    const times = { created_at: now, updated_at: now };
    const unshared = { share_count: 0, link_token: null };
    return withMusicKind({ ...content, ...times, ...unshared, id });
  }

  function addChange(opened: Flow, content: FlowContent): void {
    const fields = changedFlowFields(opened, content);
    if (fields.length === 0) return;
    const current = savedFlow(opened.id) ?? opened;
    const updated_at = clock.stampAfter(current.updated_at);
    const flow = { ...current, ...pickFlowFields(content, fields), updated_at };
    const base_items = fields.includes('items') ? opened.items : undefined;
    add({ kind: 'changeFlow', flow, fields, base_items });
  }

  function keepLostSteps(flowId: string, stillDrafted: FlowItem[] = []): void {
    const saved = savedFlow(flowId);
    const draft = drafts.flows.state.getState()[flowId];
    if (!saved || !draft?.base_items) return;
    const lost = editOfLostSteps(
      draft.base_items,
      { ...saved, items: draft.items },
      [...saved.items, ...stillDrafted]
    );
    if (lost) keepUnsaved(lost, 'step_gone');
  }

  // The cover is an edit of its own, so that a slow or refused photo costs nothing else.
  return {
    create(id, { cover_key, ...content }) {
      const flow = newFlow(id, { ...content, cover_key: null });
      add({ kind: 'createFlow', flow });
      addChange(flow, { ...flow, cover_key });
    },
    change(opened, { cover_key, ...content }) {
      addChange(opened, { ...opened, ...content });
      addChange(opened, { ...opened, cover_key });
    },
    remove(flowId) {
      drafts.flows.discard(flowId);
      add({ kind: 'deleteFlow', flowId });
    },
    copyShare: ({ id, flow, copy_proof }, flowId) =>
      add({
        kind: 'copyShare',
        shareId: id,
        flow: newFlow(flowId, flow),
        copy_proof,
        spareCover: flow.cover_key ? copyPicture(flow.cover_key) : undefined,
      }),
    changeDraft(flowId, change) {
      const draft = drafts.flows.state.getState()[flowId];
      const next = redraft(savedFlow(flowId), draft, change);
      keepLostSteps(flowId, next?.items);
      if (next) void drafts.flows.keep(flowId, next);
      else drafts.flows.discard(flowId);
    },
    keepLostSteps,
  };
}
