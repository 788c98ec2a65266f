import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import type { TopicName } from '@/sync/topics';

/** Data that a screen is waiting for. A query's result is one too. */
export interface Missing {
  /** Why the last try failed, or null while one is under way. */
  error: unknown;
  refetch: () => unknown;
}

/** The first of the topics that the phone does not have yet, if any. */
export function useMissingTopic(
  topics: readonly TopicName[]
): Missing | undefined {
  const { loads, refetch } = useAccount();
  const topic = useStore(loads, (all) =>
    topics.find((name) => !all[name].isKnown)
  );
  const error = useStore(loads, (all) => topic && all[topic].error);
  return topic && { error, refetch: () => topics.forEach(refetch) };
}
