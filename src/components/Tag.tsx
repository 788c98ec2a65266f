import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone: Tone;
  icon?: Glyph;
}

export function Tag({ label, tone, icon }: TagProps): ReactElement {
  return (
    <View
      className={`max-w-full shrink flex-row items-center gap-1 rounded-sm border px-1.5 py-0.5 border-${tone} bg-${tone}/10`}
    >
      {icon && <Icon of={icon} tone={tone} size={12} />}
      <Text variant="tag" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
