import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import type { FlowLink } from '@/rules/schemas/link';
import { showToast } from '@/session/toast';
import { isSent } from '@/sync/outbox';
import { useOutbox } from '../shell/useOutbox';
import { whenOnline } from '../useOnline';
import { explainNotShared, sendEditsFirst } from './sendEditsFirst';

type LinkChange = 'on' | 'off' | 'renew';

interface LinkControls {
  query: UseQueryResult<FlowLink>;
  /** Null while it is off. Undefined until that is known, and while it would show an old version. */
  url: string | null | undefined;
  change: (to: LinkChange) => void;
  busy: boolean;
}

export function useFlowLink(flowId: string): LinkControls {
  const account = useAccount();
  const { api } = account;
  const queries = useQueryClient();
  const queryKey = ['link', flowId];
  const isSynced = useOutbox((outbox) => isSent(outbox, flowId));
  const query = useQuery({
    queryKey,
    queryFn: () => api.flowLink(flowId),
    enabled: isSynced,
  });

  const { mutate, isPending } = useMutation({
    async mutationFn(to: LinkChange): Promise<FlowLink> {
      if (to !== 'on') await api.turnLinkOff(flowId);
      if (to === 'off') return { url: null };
      await sendEditsFirst(account, flowId);
      return api.turnLinkOn(flowId);
    },
    onSuccess(link, to) {
      queries.setQueryData(queryKey, link);
      if (to === 'renew')
        showToast({ kind: 'done', message: i18n.t('link.renewed') });
    },
    onError: (error) =>
      showToast({ kind: 'problem', message: explainNotShared(error) }),
    onSettled() {
      void queries.refetchQueries({ queryKey });
      account.refetch('flows');
    },
  });

  return {
    query,
    url: isSynced ? query.data?.url : undefined,
    change: (to) => whenOnline(() => mutate(to)),
    busy: isPending,
  };
}
