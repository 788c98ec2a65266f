import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useTextScale } from '@/hooks/useTextScale';

/** Room kept between a focused field and the keyboard: its error and its button. */
const KEYBOARD_CLEARANCE = 120;

interface ScrollBodyProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Runs edge to edge, above the padded content. */
  hero?: ReactNode;
  children: ReactNode;
}

/** A screen's scrolling content, with gutters. It keeps a focused field above the keyboard. */
export function ScrollBody({
  hero,
  refreshControl,
  children,
}: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * useTextScale()}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {hero}
      <View className="grow gap-4 px-4 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}
