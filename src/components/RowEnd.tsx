import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextScale';

/** Short facts, one above the other at the end of a wrapping row. With large text they make a line under it. */
export function RowEnd({ children }: { children: ReactNode }): ReactElement {
  const layout = useHasLargeText()
    ? 'w-full flex-row flex-wrap items-center gap-x-3'
    : 'min-w-8 items-end gap-0.5';
  return <View className={layout}>{children}</View>;
}
