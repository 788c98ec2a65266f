import clsx from 'clsx';
import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { MAX_TEXT_SCALE, type Tone } from '@/theme';

const VARIANTS = {
  // These three are for Practice, which is read from two metres away.
  farNumber: 'font-display text-[72px] leading-[80px]',
  farTitle: 'font-display text-[34px] leading-[40px]',
  farBody: 'font-strong text-[22px] leading-[28px]',
  wordmark: 'font-display text-[44px] leading-[52px] tracking-[3px]',
  title: 'font-display text-[28px] leading-[34px]',
  heading: 'font-display text-[18px] leading-[24px]',
  button: 'font-display text-[16px] leading-[20px]',
  label: 'font-display text-[13px] leading-[18px]',
  tag: 'font-display text-[12px] leading-[16px]',
  strong: 'font-strong text-[15px] leading-[21px]',
  body: 'font-body text-[15px] leading-[21px]',
  small: 'font-body text-[13px] leading-[18px]',
};

type Variant = keyof typeof VARIANTS;

/** Sizes that are large already grow less than the rest, as the system's own titles do. */
const MOST_SCALE: Partial<Record<Variant, number>> = {
  farNumber: 1,
  farTitle: 1.3,
  farBody: 1.3,
  wordmark: 1.3,
  title: 1.3,
  heading: 1.7,
};

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MOST_SCALE[variant] ?? MAX_TEXT_SCALE}
      className={clsx(VARIANTS[variant], `text-${tone}`, className)}
      {...props}
    />
  );
}
