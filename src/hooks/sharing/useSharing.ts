import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { showFailure, showToast } from '@/session/toast';
import { readAddresses } from '@/rules/sharing/addresses';
import { NoAnswer, Refusal } from '@/rules/refusals';
import type { FlowShares } from '@/rules/schemas/share';
import { i18n } from '@/i18n';
import { isSent } from '@/sync/outbox';
import { useOutbox } from '../shell/useOutbox';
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
  /** The flow has edits that cannot reach the server, so recipients would get an old version. */
  isBehind: boolean;
  revoke: (shareId: string) => void;
}

export function useSharing(flowId: string): Sharing {
  const account = useAccount();
  const { api } = account;
  const queries = useQueryClient();
  const queryKey = ['shares', flowId];
  const isSynced = useOutbox((outbox) => isSent(outbox, flowId));
  const isStalled = useOutbox(({ stalled }) => stalled.length > 0);
  const current = useQuery({
    queryKey,
    queryFn: () => api.flowShares(flowId),
    // Until then the server may not know the flow, and would call it deleted.
    enabled: isSynced,
  });

  function refetch(): void {
    void queries.refetchQueries({ queryKey });
    account.refetch('flows');
  }

  const sharing = useMutation({
    async mutationFn(text: string) {
      // Recipients must get the flow and the sender's name as they are now.
      await account.send();
      if (!isSent(account.outbox.state.getState(), flowId))
        throw new NoAnswer('The flow has unsent edits');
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
    onError: () =>
      showToast({ kind: 'problem', message: i18n.t('share.notSynced') }),
    onSettled: refetch,
  });

  function shareWith(address: string): Promise<ShareResult> {
    return api
      .post(`/flows/${flowId}/shares`, { recipient_email: address })
      .then(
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
    isBehind: !isSynced && isStalled,
    revoke: (shareId) => whenOnline(() => revoking.mutate(shareId)),
  };
}
