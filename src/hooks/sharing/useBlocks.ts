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

const queryKey = ['blocks'];

export function useBlocks(): {
  blocks: UseQueryResult<Block[]>;
  unblock: (id: string) => void;
} {
  const { api } = useAccount();
  const queries = useQueryClient();
  const blocks = useQuery({
    queryKey,
    queryFn: async () => (await api.blocks()).blocks,
  });

  const unblocking = useMutation({
    mutationFn: api.unblock,
    onMutate(id) {
      queries.setQueryData(queryKey, without(blocks.data ?? [], id));
      return blocks.data;
    },
    onError(error, _id, before) {
      queries.setQueryData(queryKey, before);
      showFailure(error);
    },
  });

  return { blocks, unblock: (id) => whenOnline(() => unblocking.mutate(id)) };
}
