import { useEffect, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { editedContent } from '@/rules/flows/drafts';
import type { FlowDraft } from '@/rules/flows/edits';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { Flow, FlowContent } from '@/rules/schemas/flow';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { showFailure } from '@/session/toast';
import type { Account } from '@/sync/account';
import { keepIdentity } from '@/sync/identity';

/** A flow being edited. The stored draft is all of its state, so several screens can have it open. */
export interface OpenDraft {
  flowId: string;
  /** Today's flow with the draft applied. A part keeps its identity until it changes. */
  content: StoreApi<FlowContent>;
  /** Undefined for a flow that is new or deleted. */
  saved: () => Flow | undefined;
  change: (change: Partial<FlowContent>) => void;
  /** False, with a toast, if that would add a step to a full flow. */
  changeSteps: (edit: (items: FlowItem[]) => FlowItem[]) => boolean;
  /** Drops the stored draft. The screen keeps its content as it leaves, and can change no more. */
  end: () => void;
  /** Keeps `content` up to date, until the function that it gives is called. */
  follow: () => () => void;
}

export function useFlowDraft(flowId: string): OpenDraft {
  const account = useAccount();
  const draft = useMemo(() => openDraft(account, flowId), [account, flowId]);
  useEffect(() => draft.follow(), [draft]);
  return draft;
}

export function openDraft(account: Account, flowId: string): OpenDraft {
  const drafts = account.drafts.flows;
  const saved = (): Flow | undefined =>
    account.shown.getState().flows.find(({ id }) => id === flowId);
  const stored = (): FlowDraft | undefined => drafts.state.getState()[flowId];
  const read = (): FlowContent => editedContent(saved(), stored());
  const content = createStore(read);
  let hasEnded = false;

  function update(): void {
    if (!hasEnded)
      content.setState(keepIdentity(content.getState(), read()), true);
  }

  function change(fields: Partial<FlowContent>): void {
    if (!hasEnded) account.actions.flows.changeDraft(flowId, fields);
  }

  return {
    flowId,
    content,
    saved,
    change,
    changeSteps(edit) {
      const before = read().items;
      const items = edit(before);
      // A merge can leave too many, and those must stay free to move and go.
      const fits = items.length <= Math.max(LIMITS.flowItems, before.length);
      if (fits) change({ items });
      else showFailure(new Refusal('too_many_items'));
      return fits;
    },
    end() {
      hasEnded = true;
      drafts.discard(flowId);
    },
    follow() {
      update();
      const stops = [account.shown, drafts.state].map((store) =>
        store.subscribe(update)
      );
      return () => stops.forEach((stop) => stop());
    },
  };
}
