import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import type { Flow } from '@/rules/schemas/flow';
import { linkUrl, type FlowLink } from '@/rules/schemas/link';
import { showToast } from '@/session/toast';
import { useIsSent } from '../shell/useOutbox';
import { whenOnline } from '../useOnline';
import { explainNotShared, sendEditsFirst } from './sendEditsFirst';

interface LinkChange {
  to: 'on' | 'off' | 'renew';
  /** Runs once it has changed, also if the sheet was closed meanwhile. */
  next?: () => void;
}

export interface LinkControls {
  /** Null while it is off. Until the server answers, it is the one that came with the flow. */
  url: string | null;
  change: (to: LinkChange['to'], next?: () => void) => void;
  busy: boolean;
}

export function useFlowLink({ id: flowId, link_token }: Flow): LinkControls {
  const { apiUrl } = useServices();
  const account = useAccount();
  const { api } = account;
  const queries = useQueryClient();
  const queryKey = ['link', flowId];
  const stored = link_token ? linkUrl(apiUrl, link_token) : null;
  const { data: current = { url: stored } } = useQuery({
    queryKey,
    queryFn: () => api.flowLink(flowId),
    enabled: useIsSent(flowId),
    // An answer from an earlier visit may be older than the flow.
    gcTime: 0,
  });

  const { mutate, isPending } = useMutation({
    async mutationFn({ to }: LinkChange): Promise<FlowLink> {
      if (to !== 'on') await api.turnLinkOff(flowId);
      if (to === 'off') return { url: null };
      await sendEditsFirst(account, flowId);
      return api.turnLinkOn(flowId);
    },
    async onSuccess(link, { to, next }) {
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, link);
      if (to === 'renew')
        showToast({ kind: 'done', message: i18n.t('link.renewed') });
      next?.();
    },
    onError: (error) =>
      showToast({ kind: 'problem', message: explainNotShared(error) }),
    onSettled(_, error) {
      // Premium may have ended since the phone last asked.
      if (error) account.refetch('me');
      void queries.refetchQueries({ queryKey });
      account.refetch('flows');
    },
  });

  return {
    url: current.url,
    change: (to, next) => whenOnline(() => mutate({ to, next })),
    busy: isPending,
  };
}
