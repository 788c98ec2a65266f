import type { ReactNode } from 'react';
import { View } from 'react-native';

/** The buttons that stay at the bottom, in thumb reach. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  if (!children) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-2 border-t border-line px-4 py-3">
      {children}
    </View>
  );
}
