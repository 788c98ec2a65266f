import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Lock } from './icons';
import { Tag } from './Tag';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Marks what is inside as needing Premium. */
  locked?: boolean;
  children?: ReactNode;
}

export function Section({
  title,
  locked,
  children,
}: SectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="label" tone="muted" className="shrink">
          {title}
        </Text>
        {locked && (
          <Tag label={t('paywall.premium')} tone="accent" icon={Lock} />
        )}
      </View>
      {children}
    </View>
  );
}
