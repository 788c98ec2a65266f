import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/navigation/routes';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Text } from './Text';

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The content of a native form sheet. iOS sizes it right only when the scroll view is its root. */
export function Sheet({ title, subtitle, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      className="flex-1 bg-ground"
    >
      <View
        className="gap-4 border-t-2 border-fill p-4 pt-6"
        style={{ marginBottom: bottom }}
      >
        <View className="flex-row gap-3">
          <View className="flex-1 justify-center gap-1">
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton icon={X} label={t('common.close')} onPress={goBack} />
        </View>
        {children}
      </View>
    </ScrollView>
  );
}
