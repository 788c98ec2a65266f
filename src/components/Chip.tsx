import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useChosenLook } from '@/hooks/useChosenLook';
import type { Tone } from '@/theme';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

interface ChipProps {
  label: string;
  /** What the choice is about. A phone's screen reader does not read a group's name. */
  group?: string;
  role: 'checkbox' | 'radio';
  checked: boolean;
  onPress: () => void;
  /** Its colour while checked. */
  tone?: Tone;
  icon?: Glyph;
  /** Puts the icon above the label. */
  stacked?: boolean;
}

/** Grows to share its row, and wraps to the next when the words are long. */
export function Chip({
  label,
  group,
  role,
  checked,
  onPress,
  tone = 'accent',
  icon,
  stacked,
}: ChipProps): ReactElement {
  const chosen = useChosenLook(tone);
  const ink = checked ? chosen.ink : 'muted';
  return (
    <Pressable
      role={role}
      aria-checked={checked}
      accessibilityHint={group}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-14 max-w-full grow items-center justify-center gap-1 rounded border-2 px-1.5 active:opacity-60',
        stacked ? 'py-2' : 'flex-row py-1',
        checked ? chosen.frame : 'border-line'
      )}
    >
      {icon && <Icon of={icon} tone={ink} size={stacked ? 20 : 16} />}
      <Text
        variant={stacked ? 'tag' : 'label'}
        tone={ink}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
