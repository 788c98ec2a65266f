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
  audienceOf,
  BLANK_SHARE,
  type Audience,
  type ShareForm,
} from '@/rules/sharing/shareForm';
import { showToast } from '@/session/toast';
import { useProfile, useShown } from '../useShown';
import { explainNotShared, sendEditsFirst } from './sendEditsFirst';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface Sharing extends FormDraft<ShareForm>, Audience {
  /** Goes on when the sheet is closed, and ends in one toast. */
  send: () => void;
  busy: boolean;
}

export function useShareForm(
  flowId: string,
  revoked: readonly string[]
): Sharing {
  const account = useAccount();
  const queries = useQueryClient();
  const draft = useFormDraft(`share-${flowId}`, BLANK_SHARE);
  const sender = {
    email: useProfile().email,
    classes: useShown(({ classes }) => classes),
  };
  const mutationKey = ['share', flowId];

  const { mutate } = useMutation({
    mutationKey,
    async mutationFn(form: ShareForm) {
      await sendEditsFirst(account, flowId);
      // The sheet's list may not have loaded, or may lack another phone's revoke.
      const latest = await account.api.flowShares(flowId);
      const emails = audienceOf(form, sender, latest.revoked).recipients;
      const message = form.message.trim() || undefined;
      const { verdicts } = await account.api.shareFlow(flowId, emails, message);
      const someHadIt = latest.shares.some((share) =>
        emails.includes(share.recipient_email)
      );
      return { emails, verdicts, someHadIt };
    },
    onSuccess({ emails, verdicts, someHadIt }) {
      draft.change((form) => afterSharing(form, emails, verdicts));
      const shared = verdicts.filter((verdict) => 'share' in verdict).length;
      showSummary(shared, draft.read().chips.length, someHadIt);
    },
    onError: (error) =>
      showToast({
        kind: 'problem',
        message: i18n.t('share.unfinished'),
        detail: explainNotShared(error),
      }),
    onSettled(_, error) {
      // Premium may have ended since the phone last asked.
      if (error) account.refetch('me');
      void queries.refetchQueries({ queryKey: ['shares', flowId] });
      account.refetch('flows');
    },
  });

  return {
    ...draft,
    ...audienceOf(draft.form, sender, revoked),
    busy: useIsMutating({ mutationKey }) > 0,
    send() {
      draft.change(finishTyping);
      mutate(draft.read());
    },
  };
}

function showSummary(shared: number, left: number, someHadIt: boolean): void {
  const { t } = i18n;
  if (left === 0)
    return showToast({
      kind: 'done',
      message: t('share.sent', { count: shared }),
      detail: someHadIt ? t('share.hadIt') : undefined,
    });
  showToast({
    kind: 'problem',
    message: t('share.recipients', { used: shared, limit: shared + left }),
    detail: t('share.restKept'),
  });
}
