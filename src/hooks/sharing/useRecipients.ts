import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import type { Flow } from '@/rules/schemas/flow';
import type { FlowShares } from '@/rules/schemas/share';
import { showFailure, showFailureUnder, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';
import { without } from '@/sync/rows';
import { useHasReachedServer } from '../shell/useOutbox';
import { turnLink } from './useFlowLink';

/** Joining by the link sends the owner nothing, so an open list looks for newcomers. */
const NEWCOMERS_MS = 5000;

interface Revocation {
  shareId: string;
  renewsLink: boolean;
}

export interface FlowRecipients {
  current: UseQueryResult<FlowShares>;
  revoke: (revocation: Revocation) => void;
}

export function useRecipients({
  id: flowId,
  link_token,
}: Flow): FlowRecipients {
  const account = useAccount();
  const { api, refetch } = account;
  const queries = useQueryClient();
  const queryKey = ['shares', flowId];
  const current = useQuery({
    queryKey,
    queryFn: () => api.flowShares(flowId),
    enabled: useHasReachedServer(flowId),
    refetchInterval: link_token ? NEWCOMERS_MS : false,
  });

  const revoking = useMutation({
    // The old link ends first, so that until it has, the row is there to try again from.
    async mutationFn({ shareId, renewsLink }: Revocation) {
      if (renewsLink) await turnLink(account, flowId, 'off');
      await api.endShare(shareId);
      if (renewsLink) await makeNewLink(account, flowId);
    },
    onMutate({ shareId }) {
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

/** Only this part needs Premium, and its failure leaves the share revoked. */
async function makeNewLink(account: Account, flowId: string): Promise<void> {
  try {
    await turnLink(account, flowId, 'on');
    showToast({ kind: 'done', message: i18n.t('link.renewed') });
  } catch (error) {
    showFailureUnder(i18n.t('link.notRenewed'), error);
  }
}
