import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import type { Flow } from '@/rules/schemas/flow';
import type { FlowShares } from '@/rules/schemas/share';
import { showFailure, showToast } from '@/session/toast';
import { without } from '@/sync/rows';
import { useHasReachedServer } from '../shell/useOutbox';
import { useUnderWay } from '../useUnderWay';
import { keepLink } from './useFlowLink';

/** Joining by the link sends the owner nothing, so an open list looks for newcomers. */
const NEWCOMERS_MS = 5000;

interface Revocation {
  shareId: string;
  renewsLink: boolean;
}

export interface FlowRecipients {
  current: UseQueryResult<FlowShares>;
  revoke: (revocation: Revocation) => void;
  /** These stay listed until the server has ended them. */
  ending: Revocation[];
}

export function useRecipients({
  id: flowId,
  link_token,
}: Flow): FlowRecipients {
  const account = useAccount();
  const { api, queries, refetch } = account;
  const queryKey = ['shares', flowId];
  const current = useQuery({
    queryKey,
    queryFn: () => api.flowShares(flowId),
    enabled: useHasReachedServer(flowId),
    refetchInterval: link_token ? NEWCOMERS_MS : false,
  });

  const { mutate: revoke } = useMutation({
    mutationKey: queryKey,
    async mutationFn({ shareId, renewsLink }: Revocation) {
      if (!renewsLink) return api.endShare(shareId);
      await keepLink(account, flowId, api.turnLinkOn(flowId, shareId));
      showToast({ kind: 'done', message: i18n.t('link.renewed') });
    },
    onSuccess: (_, { shareId }) =>
      queries.setQueryData<FlowShares>(
        queryKey,
        (list) => list && { ...list, shares: without(list.shares, shareId) }
      ),
    onError: showFailure,
    onSettled() {
      void queries.refetchQueries({ queryKey });
      refetch('flows');
    },
  });

  return { current, revoke, ending: useUnderWay<Revocation>(queryKey) };
}
