import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PageDots({
  count,
  current,
  className,
}: {
  count: number;
  current: number;
  /** Where on their parent they lie. */
  className: string;
}): ReactNode {
  if (count < 2) return null;
  return (
    <View aria-hidden className={`absolute flex-row gap-1.5 ${className}`}>
      {Array.from({ length: count }, (_, page) => (
        <View
          key={page}
          className={
            page === current ? 'h-1.5 w-5 bg-fill' : 'h-1.5 w-1.5 bg-muted'
          }
        />
      ))}
    </View>
  );
}
