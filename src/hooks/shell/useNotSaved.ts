import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import type { Flow } from '@/rules/schemas/flow';
import type { NotSaved } from '@/sync/outbox';
import { flowAfter } from '@/sync/topics/flows';
import { useWithRoomForFlow } from '../flows/useFlows';
import { whenOnline } from '../useOnline';
import { useTier } from '../useShown';

interface NotSavedActions {
  /** Its flow is deleted, so trying again makes a new one. */
  makesNewFlow: boolean;
  retry: () => void;
  discard: () => void;
}

export function useNotSaved(row: NotSaved): NotSavedActions {
  const { actions, outbox } = useAccount();
  const { whenAllowed } = usePaywall();
  const withRoomForFlow = useWithRoomForFlow();
  // The other refusals of a plan can pass without it, as when a flow is deleted.
  const mayPass = useTier() === 'premium' || row.reason !== 'premium_required';
  const deletedFlow =
    row.reason === 'flow_gone' ? flowAfter(row.edits) : undefined;

  function saveAsNew(flow: Flow): void {
    const id = randomUUID();
    actions.flows.create(id, flow);
    outbox.discard(row);
    router.navigate(`/flow/${id}`);
  }

  return {
    makesNewFlow: deletedFlow !== undefined,
    retry() {
      if (deletedFlow) return withRoomForFlow(() => saveAsNew(deletedFlow));
      whenAllowed(mayPass, { lock: 'progress' }, () =>
        whenOnline(() => outbox.retry(row))
      );
    },
    discard: () => outbox.discard(row),
  };
}
