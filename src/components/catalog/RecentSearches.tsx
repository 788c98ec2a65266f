import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRecentSearches } from '@/hooks/catalog/useRecentSearches';
import { History } from '../icons';
import { TextButton } from '../TextButton';
import { SmallChip } from './SmallChip';

export function RecentSearches({
  onChoose,
}: {
  onChoose: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { recent, clear } = useRecentSearches();
  if (recent.length === 0) return null;

  return (
    <View
      role="group"
      aria-label={t('catalog.recent')}
      className="flex-row items-center gap-3"
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2"
      >
        {recent.map((query) => (
          <SmallChip
            key={query}
            icon={History}
            label={query}
            onPress={() => onChoose(query)}
          />
        ))}
      </ScrollView>
      <TextButton
        label={t('common.clear')}
        spokenLabel={t('catalog.clearRecent')}
        onPress={clear}
      />
    </View>
  );
}
