import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { showFailure, showToast } from '@/session/toast';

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
