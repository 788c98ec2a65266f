import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { showFailure } from '@/session/toast';
import { readAddresses } from '@/rules/sharing/addresses';
import { Refusal } from '@/rules/refusals';
import type { FlowShares } from '@/rules/schemas/share';
import { whenOnline } from '../useOnline';

/** What became of one address of a pasted list. */
export interface ShareResult {
  address: string;
  /** Absent when the flow is now shared with it. */
  failure?: unknown;
}

export interface Sharing {
  current: UseQueryResult<FlowShares>;
  share: (text: string, onDone: (results: ShareResult[]) => void) => void;
  busy: boolean;
  revoke: (shareId: string) => void;
}

export function useSharing(flowId: string): Sharing {
  const { api, cache, queue } = useAccount();
  const queries = useQueryClient();
  const queryKey = ['shares', flowId];
  const current = useQuery({
    queryKey,
    // The flow itself may still be in the queue.
    queryFn: () => queue.flush().then(() => api.flowShares(flowId)),
  });

  function refetch(): void {
    void queries.refetchQueries({ queryKey });
    cache.refetch('flows');
  }

  const sharing = useMutation({
    async mutationFn(text: string) {
      // Recipients must get the flow and the sender's name as they are now.
      await queue.flush();
      const results: ShareResult[] = [];
      for (const { text: typed, email } of readAddresses(text)) {
        // Once the connection has failed, the rest would each wait for a timeout.
        const outage = results.find(
          ({ failure }) => failure && !(failure instanceof Refusal)
        );
        if (!email)
          results.push({
            address: typed,
            failure: new Refusal('invalid_email'),
          });
        else if (outage) results.push({ ...outage, address: email });
        else results.push(await shareWith(email));
      }
      return results;
    },
    onSettled: refetch,
  });

  function shareWith(address: string): Promise<ShareResult> {
    return api.shareFlow(flowId, address).then(
      () => ({ address }),
      (failure: unknown) => ({ address, failure })
    );
  }

  const revoking = useMutation({
    mutationFn: api.endShare,
    onMutate(shareId) {
      const before = current.data;
      queries.setQueryData(
        queryKey,
        before && {
          ...before,
          shares: before.shares.filter(({ id }) => id !== shareId),
        }
      );
      return before;
    },
    onError(error, _shareId, before) {
      queries.setQueryData(queryKey, before);
      showFailure(error);
    },
    onSettled: refetch,
  });

  return {
    current,
    share: (text, onSuccess) =>
      whenOnline(() => sharing.mutate(text, { onSuccess })),
    busy: sharing.isPending,
    revoke: (shareId) => whenOnline(() => revoking.mutate(shareId)),
  };
}
