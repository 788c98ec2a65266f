import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextScale';
import { firstCharacters } from '@/rules/text';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

interface EmblemProps {
  /** An icon, or a name whose initial is shown. */
  of: Glyph | string;
  tone?: Tone;
}

/** The outlined square that leads a row. Large text takes its room. */
export function Emblem({ of, tone = 'accent' }: EmblemProps): ReactNode {
  if (useHasLargeText()) return null;
  return (
    <View
      aria-hidden
      className={`h-11 w-11 items-center justify-center rounded border border-${tone}`}
    >
      {typeof of === 'string' ? (
        <Text variant="button" tone={tone}>
          {firstCharacters(of, 1).toUpperCase()}
        </Text>
      ) : (
        <Icon of={of} tone={tone} />
      )}
    </View>
  );
}
