import { redraft } from '@/rules/flows/drafts';
import {
  applyDraft,
  changedFlowFields,
  type FlowDraft,
} from '@/rules/flows/edits';
import { byId, withoutSteps } from '@/rules/flows/merge';
import type { Flow, FlowContent } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { ReceivedShare } from '@/rules/schemas/share';
import type { ActionTools } from '../../topic';
import { editOfLostSteps, type FlowEdit } from './edits';
import { findFlow, withMusicKind } from './show';

export interface FlowActions {
  create: (id: string, content: FlowContent) => void;
  /** Sends only what differs from `opened`, so another phone's changes to the rest stay. */
  change: (opened: Flow, content: FlowContent) => void;
  remove: (flowId: string) => void;
  copyShare: (share: ReceivedShare, flowId: string) => void;
  changeDraft: (flowId: string, change: Partial<FlowContent>) => void;
  /** Call as a draft is saved. Words on a step that it or another phone has removed go to Not saved. */
  keepLostSteps: (flowId: string) => void;
}

export function actions({
  add,
  shown,
  clock,
  drafts,
  keepLostWords,
  copyPicture,
}: ActionTools<Flow[], FlowEdit>): FlowActions {
  function savedFlow(flowId: string): Flow | undefined {
    return findFlow(shown(), flowId);
  }

  function draftOf(flowId: string): FlowDraft | undefined {
    return drafts.flows.state.getState()[flowId];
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
    const flow = applyDraft(
      { ...current, updated_at },
      { ...content, changed: fields }
    );
    const base_items = fields.includes('items') ? opened.items : undefined;
    add({ kind: 'changeFlow', flow, fields, base_items });
  }

  /** The user has seen what this phone saves, so a draft that removes those steps need not list it. */
  function showToDraft(flowId: string, items: FlowItem[]): void {
    const draft = draftOf(flowId);
    if (!draft?.base_items) return;
    const seen = byId(withoutSteps(items, draft.items));
    const base_items = draft.base_items.map((old) => seen.get(old.id) ?? old);
    if (seen.size > 0) void drafts.flows.keep(flowId, { ...draft, base_items });
  }

  /** What the draft wrote on steps that its flow has lost. */
  function keepDraftedWords(
    flowId: string,
    stillDrafted: FlowItem[] = []
  ): void {
    const [saved, draft] = [savedFlow(flowId), draftOf(flowId)];
    if (!saved || !draft?.base_items) return;
    const drafted = { ...saved, items: draft.items };
    const remaining = [...saved.items, ...stillDrafted];
    const lost = editOfLostSteps(draft.base_items, drafted, remaining);
    if (lost) keepLostWords(lost);
  }

  /** What another phone has written on steps that the draft removes. */
  function keepUnseenWords(flowId: string): void {
    const [saved, draft] = [savedFlow(flowId), draftOf(flowId)];
    if (!saved || !draft?.base_items) return;
    const lost = editOfLostSteps(draft.base_items, saved, draft.items);
    if (lost) keepLostWords(lost);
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
      showToDraft(opened.id, content.items);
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
      const next = redraft(savedFlow(flowId), draftOf(flowId), change);
      keepDraftedWords(flowId, next?.items);
      if (next) void drafts.flows.keep(flowId, next);
      else drafts.flows.discard(flowId);
    },
    keepLostSteps(flowId) {
      keepDraftedWords(flowId);
      keepUnseenWords(flowId);
    },
  };
}
