import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { showFailure, showToast } from '@/session/toast';
import { i18n } from '@/i18n';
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

/** Reports a share or a reply to staff, and blocks its sender. */
export function useReport(
  send: (id: string) => Promise<void>
): (id: string) => void {
  const { refetch } = useAccount();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: send,
    onSuccess() {
      showToast({ kind: 'done', message: i18n.t('shared.reported') });
      refetch('inbox');
      void queries.refetchQueries({ queryKey: ['replies'] });
    },
    onError: showFailure,
  }).mutate;
}
