import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { Icon } from '../Icon';
import { Plus } from '../icons';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

interface RecentAddressesProps {
  addresses: string[];
  onAdd: (addresses: string[]) => void;
}

/** A coach shares with the same class each week, so all of it is one tap. */
export function RecentAddresses({
  addresses,
  onAdd,
}: RecentAddressesProps): ReactNode {
  const { t } = useTranslation();
  if (addresses.length === 0) return null;

  return (
    <View>
      <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" tone="muted">
          {t('share.recent')}
        </Text>
        {addresses.length > 1 && (
          <TextButton
            label={t('share.addAll')}
            onPress={() => onAdd(addresses)}
          />
        )}
      </View>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {addresses.map((address) => (
          <Pressable
            key={address}
            role="button"
            aria-label={t('share.addRecent', { address })}
            onPress={() => onAdd([address])}
            className="min-h-11 flex-row items-center gap-1.5 rounded border-2 border-line px-3 active:opacity-60"
          >
            <Icon of={Plus} tone="muted" size={14} />
            <Text variant="small" tone="muted">
              {address}
            </Text>
          </Pressable>
        ))}
      </ScrollView>
    </View>
  );
}
