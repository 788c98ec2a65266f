import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  PoseBrowser,
  type PoseBrowserHandle,
} from '@/components/catalog/PoseBrowser';
import { LogButton } from '@/components/log/LogButton';
import { Screen } from '@/components/Screen';
import { useOpenPose } from '@/hooks/poses/usePoses';

/** It stays mounted under a pose, which keeps the query and the scroll position. */
export default function CatalogScreen(): ReactElement {
  const { t } = useTranslation();
  const openPose = useOpenPose();
  const { showAll } = useLocalSearchParams<{ showAll?: string }>();
  const browser = useRef<PoseBrowserHandle>(null);

  useEffect(() => {
    if (showAll) browser.current?.showAll();
  }, [showAll]);

  return (
    <Screen placement="tab">
      {/* Only screen readers get a title: the poses need its room. */}
      <View
        accessible
        role="heading"
        aria-label={t('tabs.catalog')}
        className="h-3"
      />
      <PoseBrowser
        ref={browser}
        onPress={openPose}
        noMatchAction={(words) => (
          <LogButton
            label={t('log.logWords', { words })}
            subjects={[{ label: words }]}
          />
        )}
      />
    </Screen>
  );
}
