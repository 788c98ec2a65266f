import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import type { Tone } from '@/theme';
import type { Glyph } from './icons';

interface IconProps {
  of: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

/** Always decoration: the control or the text beside it carries the name. */
export function Icon({
  of: Shape,
  tone = 'ink',
  size = 20,
  filled,
}: IconProps): ReactElement {
  const color = usePalette()[tone];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
