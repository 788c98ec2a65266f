import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useAccount } from '@/context/AccountContext';
import { newFlowItem, useWithRoomForFlow } from '../flows/useFlows';
import { openDraft } from './useFlowDraft';

/** Opens the editor on an id that names no flow. A first pose is in its draft from the start. */
export function useNewFlow(): (firstPoseId?: string) => void {
  const account = useAccount();
  const withRoomForFlow = useWithRoomForFlow();

  return (firstPoseId) =>
    withRoomForFlow(() => {
      const id = randomUUID();
      if (firstPoseId)
        openDraft(account, id).change({ items: [newFlowItem(firstPoseId)] });
      router.push(`/flow/${id}/edit?fresh=true`);
    });
}
