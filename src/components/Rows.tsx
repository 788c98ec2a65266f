import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { ChevronRight, type Glyph } from './icons';
import { Text } from './Text';

/** A card of rows with a line between each two. */
export function Rows({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card className="px-3">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-line" />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** The current setting. */
  value?: string;
  /** A line under the label. */
  detail?: string;
  tone?: Tone;
  /** Hints at where the row leads. Null for a row that acts in place. */
  hint?: Glyph | null;
}

export function Row({
  icon,
  label,
  onPress,
  value,
  detail,
  tone,
  hint = ChevronRight,
}: RowProps): ReactElement {
  const press = useOneTap(onPress);
  return (
    <Pressable
      role="button"
      accessibilityHint={detail}
      onPress={press}
      className="min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon of={icon} tone={tone} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text tone={tone} className="shrink">
          {label}
        </Text>
        {value !== undefined && <Text tone="muted">{value}</Text>}
        {detail !== undefined && (
          <Text variant="small" tone="muted" aria-hidden className="w-full">
            {detail}
          </Text>
        )}
      </View>
      {hint && <Icon of={hint} tone="muted" size={18} />}
    </Pressable>
  );
}
