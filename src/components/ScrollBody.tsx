import type { ReactElement, ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardScroll } from './KeyboardScroll';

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
    <KeyboardScroll
      refreshControl={refreshControl}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      {hero}
      <View className="grow gap-4 px-4 pb-6">{children}</View>
    </KeyboardScroll>
  );
}
