import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { Flow } from '@/rules/schemas/flow';
import { linkUrl, type FlowLink } from '@/rules/schemas/link';
import { showFailure } from '@/session/toast';
import type { Account } from '@/sync/account';
import { useHasReachedServer } from '../shell/useOutbox';
import { whenOnline } from '../useOnline';
import { sendEditsFirst } from './sendEditsFirst';

type Position = 'on' | 'off';

interface LinkControls {
  /** Null while it is off. Until the server answers, it is the one that came with the flow. */
  url: string | null;
  change: (to: Position) => void;
  busy: boolean;
}

export function useFlowLink({ id: flowId, link_token }: Flow): LinkControls {
  const { apiUrl } = useServices();
  const account = useAccount();
  const stored = link_token ? linkUrl(apiUrl, link_token) : null;
  const { data: current = { url: stored } } = useQuery({
    queryKey: ['link', flowId],
    queryFn: () => account.api.flowLink(flowId),
    enabled: useHasReachedServer(flowId),
    // An answer from an earlier visit may be older than the flow.
    gcTime: 0,
  });

  const { mutate, isPending } = useMutation({
    async mutationFn(to: Position) {
      if (to === 'on') await sendEditsFirst(account, flowId);
      await turnLink(account, flowId, to);
    },
    onError: showFailure,
  });

  return {
    url: current.url,
    change: (to) => whenOnline(() => mutate(to)),
    busy: isPending,
  };
}

export async function turnLink(
  { api, queries, refetch }: Account,
  flowId: string,
  to: Position
): Promise<void> {
  const queryKey = ['link', flowId];
  try {
    let link: FlowLink = { url: null };
    if (to === 'on') link = await api.turnLinkOn(flowId);
    else await api.turnLinkOff(flowId);
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, link);
  } catch (error) {
    // Premium may have ended since the phone last asked.
    refetch('me');
    throw error;
  } finally {
    void queries.refetchQueries({ queryKey });
    refetch('flows');
  }
}
