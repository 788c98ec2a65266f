import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTextScale } from '@/hooks/useTextScale';

/** Room kept between a focused field and the keyboard: its error and its button. */
const KEYBOARD_CLEARANCE = 120;

/** A scroll view that keeps a focused field above the keyboard. */
export function KeyboardScroll(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * useTextScale()}
      keyboardShouldPersistTaps="handled"
      // So that keys can scroll a page that holds only text.
      tabIndex={0}
      {...props}
    />
  );
}
