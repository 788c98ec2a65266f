import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissal } from '@/hooks/useDismissal';
import { usePushSetting } from '@/hooks/sharing/usePushSetting';
import { Button } from '../Button';
import { BellRing } from '../icons';
import { Notice } from '../Notice';

/** The system lets us ask only once or twice, so we ask only after a tap here. */
export function PushPrompt(): ReactNode {
  const { t } = useTranslation();
  const { permission, turn } = usePushSetting();
  const [dismissed, dismiss] = useDismissal('push-prompt');
  if (dismissed || permission !== 'askable') return null;

  return (
    <Notice
      icon={BellRing}
      title={t('inbox.promptTitle')}
      body={t('inbox.promptBody')}
      onDismiss={dismiss}
    >
      <Button
        compact
        variant="secondary"
        label={t('inbox.promptAction')}
        onPress={() => turn(true)}
      />
    </Notice>
  );
}
