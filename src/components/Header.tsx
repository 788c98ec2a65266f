import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCramped } from '@/hooks/useTextScale';
import { goBack } from '@/navigation/routes';
import { IconButton } from './IconButton';
import { ChevronLeft, X } from './icons';
import { Text } from './Text';
import { TextColumn } from './TextColumn';

/** A longer title, such as a greeting with a full name, takes the smaller size. */
const LONG_TITLE = { usual: 22, cramped: 16 };

interface HeaderProps {
  title?: string;
  /** A screen that rose from the bottom closes; others go back. */
  exit?: 'back' | 'close';
  /** Actions, at the far end. */
  children?: ReactNode;
}

export function Header({
  title,
  exit = 'back',
  children,
}: HeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3 px-4 py-3">
      <IconButton
        icon={exit === 'back' ? ChevronLeft : X}
        label={t(`common.${exit}`)}
        onPress={goBack}
      />
      {title !== undefined && (
        <TextColumn width={80}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </TextColumn>
      )}
      <View className="flex-row gap-2">{children}</View>
    </View>
  );
}

export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const longTitle = LONG_TITLE[useIsCramped() ? 'cramped' : 'usual'];
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 px-4 pb-2 pt-3">
      <Text
        role="heading"
        variant={title.length > longTitle ? 'heading' : 'title'}
        numberOfLines={2}
        className="shrink"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
