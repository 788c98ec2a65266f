import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';

interface TextColumnProps {
  /** The least room that its words need, at the usual text size. */
  width: number;
  className?: string;
  children: ReactNode;
}

/** The words of a wrapping row. Sooner than be squeezed, they send what follows to the next line. */
export function TextColumn({
  width,
  className,
  children,
}: TextColumnProps): ReactElement {
  const flexBasis = width * useTextScale();
  return (
    // Not `shrink`: Yoga ignores the basis of a lone child that both grows and shrinks.
    <View style={{ flexBasis }} className={clsx('max-w-full grow', className)}>
      {children}
    </View>
  );
}
