import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress: () => void;
  /** It is tapped several times in a row, so each tap of a double tap counts. */
  repeats?: boolean;
  tone?: Tone;
  /** Without its frame, for use inside a field or a card. */
  bare?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  repeats,
  tone,
  bare,
}: IconButtonProps): ReactElement {
  const press = useOneTap(onPress, repeats);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      className={clsx(
        'h-11 w-11 items-center justify-center active:opacity-60',
        !bare && 'rounded border border-line bg-panel'
      )}
    >
      <Icon of={icon} tone={tone ?? (bare ? 'muted' : 'ink')} />
    </Pressable>
  );
}
