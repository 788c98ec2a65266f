import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import type { Flow } from '@/rules/schemas/flow';
import type { FlowShares } from '@/rules/schemas/share';
import { showFailure } from '@/session/toast';
import { without } from '@/sync/rows';
import { useIsSent } from '../shell/useOutbox';

/** Joining by the link sends the owner nothing, so an open list looks for newcomers. */
const NEWCOMERS_MS = 5000;

export interface FlowRecipients {
  current: UseQueryResult<FlowShares>;
  revoke: (shareId: string) => void;
}

export function useRecipients({
  id: flowId,
  link_token,
}: Flow): FlowRecipients {
  const { api, refetch } = useAccount();
  const queries = useQueryClient();
  const queryKey = ['shares', flowId];
  const current = useQuery({
    queryKey,
    queryFn: () => api.flowShares(flowId),
    // Until then the server may not know the flow, and would call it deleted.
    enabled: useIsSent(flowId),
    refetchInterval: link_token ? NEWCOMERS_MS : false,
  });

  const revoking = useMutation({
    mutationFn: api.endShare,
    onMutate(shareId) {
      const before = current.data;
      queries.setQueryData(
        queryKey,
        before && { ...before, shares: without(before.shares, shareId) }
      );
      return before;
    },
    onError(error, _, before) {
      queries.setQueryData(queryKey, before);
      showFailure(error);
    },
    onSettled() {
      void queries.refetchQueries({ queryKey });
      refetch('flows');
    },
  });

  return {
    current,
    revoke: revoking.mutate,
  };
}
