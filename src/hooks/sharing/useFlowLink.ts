import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { Flow } from '@/rules/schemas/flow';
import { linkUrl, tokenOfLink, type FlowLink } from '@/rules/schemas/link';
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
  const { api } = account;
  const stored = link_token ? linkUrl(apiUrl, link_token) : null;
  const { data: current = { url: stored } } = useQuery({
    queryKey: ['link', flowId],
    queryFn: () => api.flowLink(flowId),
    enabled: useHasReachedServer(flowId),
    // An answer from an earlier visit may be older than the flow.
    gcTime: 0,
  });

  const { mutate, isPending } = useMutation({
    async mutationFn(to: Position) {
      if (to === 'off')
        return keepLink(account, flowId, api.turnLinkOff(flowId));
      await sendEditsFirst(account, flowId);
      await keepLink(account, flowId, api.turnLinkOn(flowId));
    },
    onError: showFailure,
  });

  return {
    url: current.url,
    change: (to) => whenOnline(() => mutate(to)),
    busy: isPending,
  };
}

/** Waits for a change of the link. The flow takes the answer too, so that an old link is never sent or printed. */
export async function keepLink(
  { queries, keep, refetch }: Account,
  flowId: string,
  request: Promise<FlowLink>
): Promise<void> {
  const queryKey = ['link', flowId];
  try {
    await keep('flows', request, (flows, link) =>
      flows.map((flow) =>
        flow.id === flowId ? { ...flow, link_token: tokenOfLink(link) } : flow
      )
    );
    await queries.cancelQueries({ queryKey });
    queries.setQueryData(queryKey, await request);
  } catch (error) {
    // Premium may have ended, or only the answer may have been lost.
    refetch('me');
    refetch('flows');
    void queries.refetchQueries({ queryKey });
    throw error;
  }
}
