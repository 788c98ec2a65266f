import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { useTextScale } from '@/hooks/useTextScale';
import type { Tone } from '@/theme';
import type { Glyph } from './icons';

/** Small icons grow with the text, up to what a button's frame holds. */
const MOST_SCALE = 1.5;
const LARGEST_GROWN = 28;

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
  const grown = size * Math.min(useTextScale(), MOST_SCALE);
  const side = Math.max(size, Math.min(grown, LARGEST_GROWN));
  return (
    <View aria-hidden>
      <Shape size={side} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
