import { randomUUID } from 'expo-crypto';
import { useAccount } from '@/context/AccountContext';
import { canAddFlow, canEditFlow } from '@/rules/plans';
import type { Flow } from '@/rules/schemas/flow';
import { BLANK_ITEM, type FlowItem } from '@/rules/schemas/flowItem';
import { usePaywall } from '@/navigation/paywall';
import { useShown } from '../useShown';

export function useFlow(id: string): Flow | undefined {
  return useShown(({ flows }) => flows.find((flow) => flow.id === id));
}

export function useIsEditable(flowId: string): boolean {
  return useShown(({ me, flows }) =>
    canEditFlow(me.entitlement.tier, flowId, flows)
  );
}

/** Runs an action that adds a flow, by way of the Paywall when the plan has no room for it. */
export function useWithRoomForFlow(): (action: () => void) => void {
  const { whenAllowed } = usePaywall();
  const { shown } = useAccount();
  return (action) => {
    const { me, flows } = shown.getState();
    whenAllowed(
      canAddFlow(me.entitlement.tier, flows.length),
      { lock: 'flows' },
      action
    );
  };
}

export function newFlowItem(poseId: string): FlowItem {
  return { ...BLANK_ITEM, id: randomUUID(), pose_id: poseId };
}
