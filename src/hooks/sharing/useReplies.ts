import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { useAccount } from '@/context/AccountContext';
import type { Flow } from '@/rules/schemas/flow';
import type { Reply } from '@/rules/schemas/reply';
import { useShown } from '../useShown';

/** The replies to one's own flow, newest first. The inbox has the latest, offline too, and the server all. */
export function useReplies({ id, share_count }: Flow): Reply[] {
  const { api } = useAccount();
  const latest = useShown(
    useShallow(({ inbox }) =>
      inbox.replies.filter(({ flow_id }) => flow_id === id)
    )
  );
  const { data: all = [] } = useQuery({
    queryKey: ['replies', id, share_count, latest.map((reply) => reply.id)],
    queryFn: async () => (await api.flowReplies(id)).replies,
    enabled: share_count > 0,
    gcTime: 0,
  });
  const known = new Set(latest.map((reply) => reply.id));
  return [...latest, ...all.filter((reply) => !known.has(reply.id))];
}
