import type { ReactElement, ReactNode } from 'react';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** The usual screen: a back button, a title and content that scrolls. */
export function Page({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen>
      <Header title={title} />
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
