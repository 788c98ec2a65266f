import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../GoneScreen';
import { ImageOff } from '../icons';

export function PoseGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <GoneScreen
      topics={['catalog']}
      icon={ImageOff}
      title={t('pose.unavailable')}
    />
  );
}
