import { useCallback, useState } from 'react';
import { useStore } from 'zustand';
import { usePaywall } from '@/navigation/paywall';
import { goBack } from '@/navigation/routes';
import { changeStep, placeOf, removeStep } from '@/rules/flows/steps';
import { canUsePose } from '@/rules/plans';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { Pose } from '@/rules/schemas/pose';
import { newFlowItem } from '../flows/useFlows';
import { useTier } from '../useShown';
import type { OpenDraft } from './useFlowDraft';

/** The id of the step that picks go in front of, or that one pick replaces. With neither, they go last. */
export type PickTarget = { before?: string; replace?: string };

interface PosePicker {
  /** The steps added since the picker opened, in order. */
  picks: FlowItem[];
  /** The pose that the next pick will follow. */
  previousPoseId: string | null | undefined;
  /** Keeps its identity, so that untouched cards do not re-render. */
  pick: (pose: Pose) => void;
  addTextStep: (label: string) => void;
  unpick: (itemId: string) => void;
}

/** Each pick goes straight into the draft, so no way of leaving the picker loses one. */
export function usePosePicker(
  { content, changeSteps }: OpenDraft,
  { before, replace }: PickTarget,
  onAdded: () => void
): PosePicker {
  const { whenAllowed } = usePaywall();
  const tier = useTier();
  const items = useStore(content, (flow) => flow.items);
  const [pickedIds, setPickedIds] = useState<string[]>([]);

  const add = useCallback(
    (item: FlowItem) => {
      if (!changeSteps((all) => all.toSpliced(placeOf(all, before), 0, item)))
        return;
      setPickedIds((ids) => [...ids, item.id]);
      onAdded();
    },
    [changeSteps, before, onAdded]
  );

  const pick = useCallback(
    ({ id, difficulty }: Pose) =>
      whenAllowed(canUsePose(tier, difficulty), { pose: id }, () => {
        if (!replace) return add(newFlowItem(id));
        changeSteps((all) =>
          changeStep(all, replace, { pose_id: id, label: null })
        );
        goBack();
      }),
    [whenAllowed, tier, replace, add, changeSteps]
  );

  return {
    pick,
    picks: items.filter(({ id }) => pickedIds.includes(id)),
    previousPoseId: items
      .slice(0, placeOf(items, replace ?? before))
      .findLast(({ pose_id }) => pose_id)?.pose_id,
    addTextStep: (label) => add({ ...newFlowItem(null), label }),
    unpick: (itemId) => changeSteps((all) => removeStep(all, itemId)),
  };
}
