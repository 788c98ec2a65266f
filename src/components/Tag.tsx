import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isGold, type Tone } from '@/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  const tint = isGold(tone) ? 'fill' : tone;
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 rounded-sm border px-1.5 py-0.5 border-${tone} bg-${tint}/10`}
    >
      {icon && <Icon of={icon} tone={tone} size={12} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
