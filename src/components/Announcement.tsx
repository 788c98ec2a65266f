import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

/** Long enough that text which changes with each key is read out once. */
const SETTLE_MS = 400;

/** Text that screen readers read out when it appears or changes. iOS has no live regions. */
export function Announcement({
  children,
  ...props
}: TextProps & { children: string }): ReactElement {
  useEffect(() => {
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(children),
      SETTLE_MS
    );
    return () => clearTimeout(timer);
  }, [children]);

  return <Text {...props}>{children}</Text>;
}
