import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import type { Tone } from '@/theme';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  tone?: Tone;
}

export function TextButton({
  label,
  spokenLabel,
  onPress,
  tone = 'accent',
}: TextButtonProps): ReactElement {
  const press = useOneTap(onPress);
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={press}
      className="min-h-11 min-w-11 max-w-full items-center justify-center active:opacity-60"
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Pressable>
  );
}
