import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { explainFailure } from '@/i18n/explain';
import { canAddFlow, canEditFlow } from '@/rules/plans';
import type { Flow, SharedFlow } from '@/rules/schemas/flow';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import { usePaywall } from '@/navigation/paywall';
import { showToast } from '@/session/toast';
import { useShown } from '../useShown';

export function useFlow(id: string): Flow | undefined {
  return useShown(({ flows }) => flows.find((flow) => flow.id === id));
}

export function useOwnOrSharedFlow(id: string): SharedFlow | undefined {
  const shared = useShown(
    ({ inbox }) => inbox.shares.find(({ flow }) => flow.id === id)?.flow
  );
  return useFlow(id) ?? shared;
}

export function useIsEditable(flowId: string): boolean {
  return useShown(({ me, flows }) =>
    canEditFlow(me.entitlement.tier, flowId, flows)
  );
}

export function useHasDraft(flowId: string): boolean {
  return useStore(useAccount().drafts.flows.state, (all) => flowId in all);
}

/**
 * Runs an action that adds a flow, by way of the Paywall when the plan has no room
 * for it. Until the flows have loaded the room is unknown, and it says so instead.
 */
export function useWithRoomForFlow(): (action: () => void) => void {
  const { whenAllowed } = usePaywall();
  const { shown, loads, refetch } = useAccount();
  return (action) => {
    const { isKnown, error } = loads.getState().flows;
    if (!isKnown) {
      refetch('flows');
      return showToast({
        kind: 'problem',
        message: i18n.t('flows.notLoaded'),
        detail: error ? explainFailure(error) : undefined,
      });
    }
    const { me, flows } = shown.getState();
    whenAllowed(
      canAddFlow(me.entitlement.tier, flows.length),
      { lock: 'flows' },
      action
    );
  };
}

/** Without a pose, it is a text step. */
export function newFlowItem(poseId: string | null): FlowItem {
  return { ...BLANK_ITEM, id: randomUUID(), pose_id: poseId };
}
