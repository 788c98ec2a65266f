import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { showFailure } from '@/session/toast';
import type { Block } from '@/rules/schemas/share';
import { without } from '@/sync/rows';
import { whenOnline } from '../useOnline';
import { useUnderWay } from '../useUnderWay';

const queryKey = ['blocks'];

export function useBlocks(): {
  blocks: UseQueryResult<Block[]>;
  unblock: (id: string) => void;
  /** These stay listed until the server has ended them. */
  ending: string[];
} {
  const { api } = useAccount();
  const queries = useQueryClient();
  const blocks = useQuery({
    queryKey,
    queryFn: async () => (await api.blocks()).blocks,
  });

  const unblocking = useMutation({
    mutationKey: queryKey,
    mutationFn: api.unblock,
    onSuccess: (_, id) =>
      queries.setQueryData<Block[]>(queryKey, (list = []) => without(list, id)),
    onError: showFailure,
  });

  return {
    blocks,
    unblock: (id) => whenOnline(() => unblocking.mutate(id)),
    ending: useUnderWay<string>(queryKey),
  };
}
