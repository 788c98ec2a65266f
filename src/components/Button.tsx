import clsx from 'clsx';
import type { ReactElement, Ref } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { useOneTap } from '@/hooks/useOneTap';
import { i18n } from '@/i18n';
import { Icon } from './Icon';
import { Lock, type Glyph } from './icons';
import { Text } from './Text';

const VARIANTS = {
  primary: { face: 'border-edge bg-fill', tone: 'night' },
  secondary: { face: 'border-line bg-panel', tone: 'ink' },
  danger: { face: 'border-danger bg-panel', tone: 'danger' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** It is tapped several times in a row, so each tap of a double tap counts. */
  repeats?: boolean;
  variant?: keyof typeof VARIANTS;
  icon?: Glyph;
  /** Draws the icon alone. Screen readers still hear the label. */
  iconOnly?: boolean;
  /** It needs Premium. A lock takes the icon's place, or its corner if there is no label. */
  locked?: boolean;
  /** The smaller size, for a header. */
  compact?: boolean;
  /** The larger size, for a hand that has just left the hoop. */
  tall?: boolean;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  disabled?: boolean;
  className?: string;
  ref?: Ref<View>;
}

/** A key with a thick bottom edge that presses down. */
export function Button({
  label,
  onPress,
  repeats,
  variant = 'primary',
  icon,
  iconOnly,
  locked,
  compact,
  tall,
  busy,
  disabled,
  className,
  ref,
}: ButtonProps): ReactElement {
  const { face, tone } = VARIANTS[variant];
  const glyph = locked && !iconOnly ? Lock : icon;
  const palette = usePalette();
  const press = useOneTap(onPress, repeats);

  return (
    <Pressable
      ref={ref}
      role="button"
      aria-label={label}
      accessibilityHint={locked ? i18n.t('paywall.needsPremium') : undefined}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={press}
      className={clsx(disabled && 'opacity-50', className)}
    >
      {({ pressed }) => (
        <View
          className={clsx(
            'rounded border-2',
            face,
            pressed ? 'mt-0.5' : 'border-b-4'
          )}
        >
          <View
            className={clsx(
              'flex-row items-center justify-center gap-2 py-1',
              compact ? 'min-h-[38px]' : 'min-h-[46px]',
              tall && 'my-2',
              iconOnly ? 'w-10 self-center' : 'px-3'
            )}
          >
            {busy && <ActivityIndicator aria-hidden color={palette[tone]} />}
            {glyph && !busy && <Icon of={glyph} tone={tone} />}
            {locked && iconOnly && (
              <View className="absolute bottom-0.5 right-0.5">
                <Icon of={Lock} tone="accent" size={11} />
              </View>
            )}
            {!iconOnly && (
              <Text variant="button" tone={tone} className="shrink text-center">
                {label}
              </Text>
            )}
          </View>
        </View>
      )}
    </Pressable>
  );
}
