import type { ComponentProps, ReactElement } from 'react';
import type { TopicName } from '@/sync/topics';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Loaded } from './Loaded';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface GoneScreenProps extends ComponentProps<typeof EmptyState> {
  /** Where the thing would be. It is not called gone until these have loaded. */
  topics: readonly TopicName[];
}

/** A calm page for something that is no longer there. */
export function GoneScreen({
  topics,
  ...message
}: GoneScreenProps): ReactElement {
  return (
    <Screen>
      <Header />
      <Loaded topics={topics} skeleton="covers">
        <ScrollBody>
          <EmptyState {...message} />
        </ScrollBody>
      </Loaded>
    </Screen>
  );
}
