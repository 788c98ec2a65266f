import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaywall } from '@/navigation/paywall';
import { Button } from '../Button';
import { Crown } from '../icons';
import { Notice } from '../Notice';

export function UpgradeCard({
  tier,
}: {
  tier: 'free' | 'lapsed';
}): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  return (
    <Notice
      icon={Crown}
      title={t(`upgrade.${tier}.title`)}
      body={t(`upgrade.${tier}.body`)}
    >
      <Button label={t(`upgrade.${tier}.action`)} onPress={openPaywall} />
    </Notice>
  );
}
