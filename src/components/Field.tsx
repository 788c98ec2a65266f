import clsx from 'clsx';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette, useScheme } from '@/context/SchemeContext';
import { useHasLargeText } from '@/hooks/useTextScale';
import { countCharacters } from '@/rules/text';
import { MAX_TEXT_SCALE } from '@/theme';
import { Announcement } from './Announcement';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { Text } from './Text';

/** The counter appears once this share of the limit is used. */
const NEAR_LIMIT = 0.9;

interface FieldProps extends TextInputProps {
  label: string;
  /** For a field whose icon and placeholder say enough. Screen readers still hear it. */
  labelHidden?: boolean;
  /** Shown opposite the label. */
  aside?: ReactNode;
  value: string;
  /** In characters. Longer text is counted and never cut, so a paste loses nothing. */
  limit?: number;
  error?: string;
  icon?: Glyph;
  /** A button inside the frame. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({
  label,
  labelHidden,
  aside,
  limit,
  error,
  icon,
  trailing,
  className,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  const shownIcon = useHasLargeText() ? undefined : icon;
  const used = countCharacters(input.value);
  const restingBorder = focused ? 'border-accent' : 'border-line';

  return (
    <View className={clsx('gap-2', className)}>
      {!labelHidden && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="label" tone="muted" aria-hidden>
            {label}
          </Text>
          {aside}
        </View>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded border-2 bg-panel',
          shownIcon && 'pl-3',
          error ? 'border-danger' : restingBorder
        )}
      >
        {shownIcon && <Icon of={shownIcon} tone="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={palette.muted}
          cursorColor={palette.accent}
          keyboardAppearance={scheme}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 px-3 py-2.5 font-body text-[15px] text-ink',
            input.multiline ? 'max-h-44 min-h-20' : 'min-h-11'
          )}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <Announcement role="alert" variant="small" tone="danger">
          {error}
        </Announcement>
      )}
      {limit !== undefined && used >= limit * NEAR_LIMIT && (
        <Text
          variant="small"
          tone={used > limit ? 'danger' : 'muted'}
          className="text-right"
        >
          {t('common.usedOfLimit', { used, limit })}
        </Text>
      )}
    </View>
  );
}
