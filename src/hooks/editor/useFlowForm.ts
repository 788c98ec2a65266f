import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type * as z from 'zod';
import { useAccount } from '@/context/AccountContext';
import {
  applyDraft,
  BLANK_FLOW,
  changedFlowFields,
  draftOf,
} from '@/rules/flows/edits';
import { checkedContentSchema, type FlowContent } from '@/rules/schemas/flow';
import { goBack } from '@/navigation/routes';
import { usePaywall } from '@/navigation/paywall';
import {
  newFlowItem,
  useFlow,
  useIsEditable,
  useWithRoomForFlow,
} from '../flows/useFlows';

export type FlowForm = UseFormReturn<FlowContent>;

// The schema also takes items with no cue at all, which the form never holds.
const resolver = zodResolver(
  checkedContentSchema as z.ZodType<FlowContent, FlowContent>
);

interface FlowEditing {
  form: FlowForm;
  isNew: boolean;
  resumesDraft: boolean;
  hasUnsavedChanges: boolean;
  /** Stores the draft now, before the system gets a chance to kill the app. */
  keepDraft: () => Promise<void>;
  save: (content: FlowContent) => void;
  discard: () => void;
}

/** The editor's form. Each change is kept as a draft on disk until it is saved or discarded. */
export function useFlowForm(
  id: string,
  firstPoseId: string | undefined
): FlowEditing {
  const { whenAllowed } = usePaywall();
  const { actions, drafts } = useAccount();
  const flowDrafts = drafts.flows;
  const flow = useFlow(id);
  const editable = useIsEditable(id);
  const withRoomForFlow = useWithRoomForFlow();

  // Fixed at opening, so that a sync never changes the form.
  const [opened] = useState(flow);
  const [draft] = useState(() => flowDrafts.state.getState()[id]);
  const saved = opened ?? BLANK_FLOW;
  const [start] = useState(() => {
    if (draft) return opened ? applyDraft(opened, draft) : draft;
    return (
      opened ?? {
        ...BLANK_FLOW,
        items: firstPoseId ? [newFlowItem(firstPoseId)] : [],
      }
    );
  });
  const form = useForm<FlowContent>({
    resolver,
    defaultValues: start,
    mode: 'onTouched',
  });
  const [differs, setDiffers] = useState(
    changedFlowFields(saved, start).length > 0
  );
  const [exit, setExit] = useState<{ leave: () => void }>();
  // Validation takes a moment, so a second Save can come before `exit` has rendered.
  const finished = useRef(false);

  useEffect(() => {
    if (exit) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        const changed = changedFlowFields(saved, values);
        setDiffers(changed.length > 0);
        if (changed.length > 0)
          void flowDrafts.keep(id, draftOf(saved, values));
        else flowDrafts.discard(id);
      },
    });
  }, [form, saved, flowDrafts, id, exit]);

  // An untouched form leaves no draft, even if the photo picker made it store one.
  useEffect(
    () => () => {
      if (changedFlowFields(saved, form.getValues()).length === 0)
        flowDrafts.discard(id);
    },
    [form, saved, flowDrafts, id]
  );

  // After the render that lifts the guard against leaving.
  useEffect(() => exit?.leave(), [exit]);

  function finish(leave: () => void): void {
    finished.current = true;
    flowDrafts.discard(id);
    setExit({ leave });
  }

  function save(content: FlowContent): void {
    if (finished.current) return;
    if (flow) {
      whenAllowed(editable, { lock: 'editing' }, () => {
        actions.flows.change(opened ?? flow, content);
        finish(() => router.dismissTo(`/flow/${id}`));
      });
      return;
    }
    withRoomForFlow(() => {
      // Never `id` itself: it may be a deleted flow's, and that stays deleted.
      const newId = randomUUID();
      actions.flows.create(newId, content);
      finish(() => router.replace(`/flow/${newId}`));
    });
  }

  return {
    form,
    isNew: !opened,
    resumesDraft: draft !== undefined,
    hasUnsavedChanges: differs && !exit,
    keepDraft() {
      const values = form.getValues();
      return flowDrafts.keep(id, draftOf(saved, values));
    },
    save,
    discard: () => finish(goBack),
  };
}
