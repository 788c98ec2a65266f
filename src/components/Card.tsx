import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';

interface CardProps {
  /** Makes the whole card a button. */
  onPress?: () => void;
  /** It is tapped several times in a row, so each tap of a double tap counts. */
  repeats?: boolean;
  /** What screen readers say for that button, in place of its text. */
  label?: string;
  /** Screen readers read it in one go, as they do a button. */
  accessible?: boolean;
  highlighted?: boolean;
  className?: string;
  children: ReactNode;
}

export function Card({
  onPress,
  repeats,
  label,
  accessible,
  highlighted,
  className,
  children,
}: CardProps): ReactElement {
  const press = useOneTap(onPress, repeats);
  const frame = clsx(
    'overflow-hidden rounded border bg-panel',
    highlighted ? 'border-accent' : 'border-line',
    className
  );
  if (!onPress)
    return (
      <View accessible={accessible} className={frame}>
        {children}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      className={`${frame} active:opacity-70`}
    >
      {children}
    </Pressable>
  );
}
