import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDismissal } from '@/hooks/useDismissal';
import { useLinks } from '@/hooks/useLinks';
import { useUpdate } from '@/hooks/shell/useUpdate';
import { Button } from '../Button';
import { CircleArrowUp } from '../icons';
import { Notice } from '../Notice';

export function UpdateBanner(): ReactNode {
  const { t } = useTranslation();
  const { openLink } = useLinks();
  const update = useUpdate();
  const [dismissed, dismiss] = useDismissal(`update-${update?.latest}`);
  if (!update || dismissed) return null;

  return (
    <Notice
      icon={CircleArrowUp}
      title={t('update.available', { version: update.latest })}
      body={t('update.availableBody')}
      onDismiss={dismiss}
    >
      <Button
        compact
        variant="secondary"
        label={t('update.action')}
        onPress={() => openLink(update.store_url)}
      />
    </Notice>
  );
}
