import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { finishTyping } from '@/rules/sharing/chips';
import {
  afterSharing,
  BLANK_SHARE,
  recipientsOf,
  type ShareForm,
} from '@/rules/sharing/shareForm';
import { showToast } from '@/session/toast';
import { useShown } from '../useShown';
import { explainNotShared, sendEditsFirst } from './sendEditsFirst';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface Sharing extends FormDraft<ShareForm> {
  /** Everyone whom sending would go to. */
  recipients: string[];
  /** Goes on when the sheet is closed, and ends in one toast. */
  send: () => void;
  busy: boolean;
}

export function useShareForm(flowId: string): Sharing {
  const account = useAccount();
  const queries = useQueryClient();
  const draft = useFormDraft(`share-${flowId}`, BLANK_SHARE);
  const recipients = recipientsOf(
    draft.form,
    useShown(({ classes }) => classes)
  );
  const mutationKey = ['share', flowId];

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn({
      emails,
      message,
    }: {
      emails: string[];
      message: string;
    }) {
      await sendEditsFirst(account, flowId);
      return account.api.shareFlow(flowId, emails, message.trim() || undefined);
    },
    onSuccess({ verdicts }, { emails }) {
      draft.change((form) => afterSharing(form, emails, verdicts));
      const shared = verdicts.filter((verdict) => 'share' in verdict).length;
      showSummary(shared, draft.read().chips.length);
    },
    onError: (error) =>
      showToast({
        kind: 'problem',
        message: i18n.t('share.unfinished'),
        detail: explainNotShared(error),
      }),
    onSettled() {
      void queries.refetchQueries({ queryKey: ['shares', flowId] });
      account.refetch('flows');
    },
  });

  return {
    ...draft,
    recipients,
    busy: useIsMutating({ mutationKey }) > 0,
    send() {
      draft.change(finishTyping);
      mutate({ emails: recipients, message: draft.form.message });
    },
  };
}

function showSummary(shared: number, left: number): void {
  const { t } = i18n;
  if (left === 0)
    return showToast({
      kind: 'done',
      message: t('share.sent', { count: shared }),
    });
  showToast({
    kind: 'problem',
    message: t('share.recipients', { used: shared, limit: shared + left }),
    detail: t('share.restKept'),
  });
}
