import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PoseBrowser } from '@/components/catalog/PoseBrowser';
import { TabHeader } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { useOpenPose } from '@/hooks/poses/usePoses';

/** It stays mounted under a pose, which keeps the query and the scroll position. */
export default function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const openPose = useOpenPose();
  return (
    <Screen placement="tab">
      <PoseBrowser
        header={(count) => (
          <TabHeader title={t('tabs.catalog')}>{count}</TabHeader>
        )}
        onPress={openPose}
      />
    </Screen>
  );
}
