import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface EscapableProps {
  onEscape: () => void;
  className: string;
  children: ReactNode;
}

/** Hears VoiceOver's two-finger scrub, which means Back, on anything inside it. */
export function Escapable({ onEscape, ...view }: EscapableProps): ReactElement {
  // React Native would otherwise mount the children beside this view, and the gesture would pass it by.
  return (
    <View collapsable={false} onAccessibilityEscape={onEscape} {...view} />
  );
}
