import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRecipients } from '@/hooks/sharing/useRecipients';
import { useShareForm } from '@/hooks/sharing/useShareForm';
import { whenOnline } from '@/hooks/useOnline';
import { useTier } from '@/hooks/useShown';
import { explainField } from '@/i18n/explain';
import { usePaywall } from '@/navigation/paywall';
import { LIMITS } from '@/rules/limits';
import { canShare } from '@/rules/plans';
import type { Flow } from '@/rules/schemas/flow';
import { shareMessageSchema } from '@/rules/schemas/share';
import { finishTyping } from '@/rules/sharing/chips';
import { whyNotSendable } from '@/rules/sharing/shareForm';
import { showToast } from '@/session/toast';
import { Button } from '../Button';
import { GROWING_FIELD } from '../editor/growingField';
import { Field } from '../Field';
import { Lock, Send } from '../icons';
import { Notice } from '../Notice';
import { Addressees } from './Addressees';
import { Recipients } from './Recipients';
import { ShareTab } from './ShareTab';
import { useWithName } from './useWithName';

export function PeopleTab({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const { withName, nameDialog } = useWithName();
  const sharedWith = useRecipients(flow);
  const { shares = [], revoked = [] } = sharedWith.current.data ?? {};
  const { recipients, leftOut, send, busy, ...draft } = useShareForm(
    flow.id,
    revoked
  );
  const allowed = canShare(useTier());
  const [tried, setTried] = useState(false);

  const count = recipients.length;
  const problem = whyNotSendable(recipients, shares);
  const messageError = explainField(
    shareMessageSchema.safeParse(draft.form.message).error?.issues[0]
  );

  function submit(): void {
    draft.change(finishTyping);
    setTried(problem !== undefined);
    const reason = problem ? t(`refusals.${problem}`) : messageError;
    // Under many chips, the field's own error is out of view.
    if (reason && count > 0) showToast({ kind: 'problem', message: reason });
    if (reason) return;
    Keyboard.dismiss();
    whenOnline(() => withName(send));
  }

  // A lapsed member can still revoke.
  if (!allowed)
    return (
      <ShareTab
        flowId={flow.id}
        action={
          <Button
            icon={Lock}
            label={t('upgrade.lapsed.action')}
            onPress={() => openPaywall({ lock: 'sharing' })}
          />
        }
      >
        <Notice
          icon={Lock}
          title={t('upgrade.lapsed.title')}
          body={t('share.paused')}
        />
        <Recipients flow={flow} {...sharedWith} />
      </ShareTab>
    );

  return (
    <ShareTab
      flowId={flow.id}
      action={
        <Button
          icon={Send}
          label={
            count === 0
              ? t('share.action')
              : t(busy ? 'share.sending' : 'share.sendTo', { count })
          }
          busy={busy}
          onPress={submit}
        />
      }
    >
      <Addressees
        draft={draft}
        leftOut={leftOut}
        error={tried || count > 0 ? problem : undefined}
      />
      <Field
        {...GROWING_FIELD}
        labelHidden
        label={t('share.message')}
        placeholder={t('share.message')}
        value={draft.form.message}
        readOnly={busy}
        onChangeText={(text) => draft.change(() => ({ message: text }))}
        limit={LIMITS.shareMessage}
        error={messageError}
      />
      <Recipients flow={flow} {...sharedWith} />
      {nameDialog}
    </ShareTab>
  );
}
