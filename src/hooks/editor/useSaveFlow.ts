import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useAccount } from '@/context/AccountContext';
import { usePaywall, type Locked } from '@/navigation/paywall';
import { checkEdit, type Problem } from '@/rules/flows/drafts';
import { withNewIds } from '@/rules/flows/merge';
import {
  addedPoseIds,
  canAddFlow,
  canEditFlow,
  canUsePose,
} from '@/rules/plans';
import type { Flow, FlowContent } from '@/rules/schemas/flow';
import type { AccountData } from '@/sync/topics';
import type { OpenDraft } from './useFlowDraft';

/** Saves the draft and shows the flow. Whatever stops that leaves the draft as it is. */
export function useSaveFlow(
  draft: OpenDraft,
  onProblem: (problem: Problem) => void
): () => void {
  const { actions, shown } = useAccount();
  const { openPaywall } = usePaywall();

  return function save(): void {
    const saved = draft.saved();
    const checked = checkEdit(saved, draft.content.getState());
    if ('problem' in checked) return onProblem(checked.problem);
    const locked = lockOn(checked.content, saved, shown.getState());
    if (locked) return openPaywall(locked, save);

    if (saved) {
      const items = withNewIds(checked.content.items, saved.items, randomUUID);
      actions.flows.keepLostSteps(saved.id);
      actions.flows.change(saved, { ...checked.content, items });
      router.dismissTo(`/flow/${saved.id}`);
    } else {
      // Never the draft's own id: it may be a deleted flow's, and that stays deleted.
      const id = randomUUID();
      actions.flows.create(id, checked.content);
      router.replace(`/flow/${id}`);
    }
    draft.end();
  };
}

/** Why the plan will not save this. It may have ended since the draft was written. */
function lockOn(
  content: FlowContent,
  saved: Flow | undefined,
  { me, flows, catalog }: AccountData
): Locked | undefined {
  const { tier } = me.entitlement;
  if (!saved && !canAddFlow(tier, flows.length)) return { lock: 'flows' };
  if (saved && !canEditFlow(tier, saved.id, flows)) return { lock: 'editing' };

  const lockedPose = addedPoseIds(poseIdsOf(saved), poseIdsOf(content))
    .map((id) => catalog.poses[id])
    .find((pose) => pose && !canUsePose(tier, pose.difficulty));
  return lockedPose && { pose: lockedPose.id };
}

function poseIdsOf(flow: FlowContent | undefined): string[] {
  return flow?.items.flatMap(({ pose_id }) => pose_id ?? []) ?? [];
}
