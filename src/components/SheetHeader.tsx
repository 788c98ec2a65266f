import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { X } from './icons';
import { Text } from './Text';
import { TextColumn } from './TextColumn';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** A picture before the title. */
  lead?: ReactNode;
  /** An action beside Close. */
  aside?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  lead,
  aside,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 border-t-2 border-fill bg-ground px-4 pb-3 pt-4">
      {lead}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <TextColumn width={112}>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </TextColumn>
        {aside}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );
}
