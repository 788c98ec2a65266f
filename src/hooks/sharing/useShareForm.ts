import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { Refusal } from '@/rules/refusals';
import type { Verdict } from '@/rules/schemas/share';
import { finishTyping } from '@/rules/sharing/chips';
import {
  afterSharing,
  audienceOf,
  BLANK_SHARE,
  whyNotSendable,
  type Audience,
  type ShareForm,
} from '@/rules/sharing/shareForm';
import { showFailureUnder, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';
import { useProfile, useShown } from '../useShown';
import { sendEditsFirst } from './sendEditsFirst';
import { useFormDraft, type FormDraft } from './useFormDraft';

interface Sharing extends FormDraft<ShareForm>, Audience {
  /** Goes on when the sheet is closed, and ends in one toast. */
  send: () => void;
  busy: boolean;
}

interface Outcome extends Audience {
  verdicts: Verdict[];
  someHadIt: boolean;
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
    mutationFn: (form: ShareForm) => share(account, flowId, form),
    onSuccess(outcome) {
      const { recipients, verdicts } = outcome;
      if (recipients.length > 0)
        draft.change((form) => afterSharing(form, recipients, verdicts));
      showSummary(outcome, draft.read().chips.length);
    },
    onError: (error) => showFailureUnder(i18n.t('share.unfinished'), error),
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

/** Asks who is meant first, since another phone may have changed a class or revoked someone. */
async function share(
  account: Account,
  flowId: string,
  form: ShareForm
): Promise<Outcome> {
  const { api, shown, refresh } = account;
  const countClasses = (): number =>
    shown.getState().classes.filter(({ id }) => form.classIds.includes(id))
      .length;
  const chosen = countClasses();
  await sendEditsFirst(account, flowId);
  const [{ shares, revoked }] = await Promise.all([
    api.flowShares(flowId),
    refresh(chosen > 0 ? ['classes'] : []),
  ]);
  if (countClasses() < chosen) throw new Refusal('class_gone');

  const { me, classes } = shown.getState();
  const audience = audienceOf(form, { ...me.profile, classes }, revoked);
  const { recipients } = audience;
  if (whyNotSendable(recipients, shares) === 'too_many_recipients')
    throw new Refusal('too_many_recipients');

  const message = form.message.trim() || undefined;
  const { verdicts } = await api.shareFlow(flowId, recipients, message);
  const someHadIt = shares.some(({ recipient_email }) =>
    recipients.includes(recipient_email)
  );
  return { ...audience, verdicts, someHadIt };
}

function showSummary(
  { verdicts, leftOut, someHadIt }: Outcome,
  kept: number
): void {
  const { t } = i18n;
  const shared = verdicts.filter((verdict) => 'share' in verdict).length;
  const isDone = kept === 0 && shared > 0;
  const remarks = [
    kept > 0 && t('share.restKept'),
    isDone && someHadIt && t('share.hadIt'),
    leftOut.length > 0 &&
      t('classes.leftOut', { addresses: leftOut.join(', ') }),
  ];
  showToast({
    kind: isDone ? 'done' : 'problem',
    message:
      kept > 0
        ? t('share.recipients', { used: shared, limit: shared + kept })
        : t('share.sent', { count: shared }),
    detail: remarks.filter(Boolean).join(' ') || undefined,
  });
}
