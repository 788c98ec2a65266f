import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  body?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** The icon sits in a small hoop on its strap. */
export function EmptyState({
  icon,
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View className="items-center pb-2">
        <View className="h-8 w-0.5 bg-line" />
        <View className="h-20 w-20 items-center justify-center rounded-[40px] border-[3px] border-fill bg-panel">
          <Icon of={icon} tone="accent" size={28} />
        </View>
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      {body !== undefined && (
        <Text tone="muted" className="max-w-xs text-center">
          {body}
        </Text>
      )}
      <View className="w-full max-w-xs gap-2 pt-3">{children}</View>
    </View>
  );
}
