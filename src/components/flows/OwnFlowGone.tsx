import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GoneScreen } from '../GoneScreen';
import { ListOrdered } from '../icons';

export function OwnFlowGone(): ReactElement {
  const { t } = useTranslation();
  return (
    <GoneScreen
      topics={['flows']}
      icon={ListOrdered}
      title={t('flows.gone')}
      body={t('flows.goneBody')}
    />
  );
}
