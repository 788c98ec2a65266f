import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { useOneTap } from '@/hooks/useOneTap';
import type { Tone } from '@/theme';
import { Text } from './Text';

interface TextButtonProps {
  label: string;
  /** For screen readers, where the label alone does not say what it acts on. */
  spokenLabel?: string;
  onPress: () => void;
  tone?: Tone;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
}

export function TextButton({
  label,
  spokenLabel,
  onPress,
  tone = 'accent',
  busy,
}: TextButtonProps): ReactElement {
  const press = useOneTap(onPress);
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={busy}
      onPress={press}
      className="min-h-11 min-w-11 max-w-full items-center justify-center active:opacity-60"
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
