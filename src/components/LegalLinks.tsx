import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLinks } from '@/hooks/useLinks';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** Small print, with the two documents that it refers to. */
export function LegalLinks({ note }: { note: string }): ReactElement {
  const { t } = useTranslation();
  const { openPage } = useLinks();
  return (
    <View>
      <Text variant="small" tone="muted" className="text-center">
        {note}
      </Text>
      <View className="flex-row flex-wrap justify-center gap-x-6">
        <TextButton
          label={t('legal.terms')}
          onPress={() => openPage('terms')}
        />
        <TextButton
          label={t('legal.privacy')}
          onPress={() => openPage('privacy')}
        />
      </View>
    </View>
  );
}
