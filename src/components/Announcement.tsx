import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Text, type TextProps } from './Text';

/** Text that screen readers read out when it appears or changes. */
export function Announcement({
  children,
  ...props
}: TextProps & { children: string }): ReactElement {
  useAnnouncement(children);
  return <Text {...props}>{children}</Text>;
}
