import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from './Card';
import { Emblem } from './Emblem';
import { IconButton } from './IconButton';
import { X, type Glyph } from './icons';
import { Text } from './Text';

interface NoticeProps {
  icon: Glyph;
  title: string;
  body: string;
  onDismiss?: () => void;
  /** Its buttons. */
  children?: ReactNode;
}

/** A card that tells the user something, and may offer a way on. */
export function Notice({
  icon,
  title,
  body,
  onDismiss,
  children,
}: NoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row gap-3">
        <Emblem of={icon} />
        <View className="flex-1 justify-center">
          <Text variant="strong" className={onDismiss && 'pr-8'}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {body}
          </Text>
        </View>
      </View>
      {children}
      {onDismiss && (
        <View className="absolute right-0 top-0">
          <IconButton
            bare
            icon={X}
            label={t('common.dismiss', { title })}
            onPress={onDismiss}
          />
        </View>
      )}
    </Card>
  );
}
