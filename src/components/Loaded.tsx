import type { ReactNode } from 'react';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import type { TopicName } from '@/sync/topics';
import { NotLoaded } from './NotLoaded';
import { ScrollBody } from './ScrollBody';
import type { SkeletonShape } from './Skeleton';

interface LoadedProps {
  topics: readonly TopicName[];
  skeleton: SkeletonShape;
  children: ReactNode;
}

/** Shows its children once the phone has the topics, however old they are. */
export function Loaded({ topics, skeleton, children }: LoadedProps): ReactNode {
  const missing = useMissingTopic(topics);
  if (!missing) return children;
  return (
    <ScrollBody>
      <NotLoaded query={missing} skeleton={skeleton} />
    </ScrollBody>
  );
}
