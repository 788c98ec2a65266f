import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import type { Topic } from '@/sync/accountData';

const isLoaded = (): boolean => true;

/** The query of the first topic that the phone does not have yet, if any. */
export function useMissingTopic(
  topics: readonly Topic[]
): UseQueryResult | undefined {
  const { cache } = useAccount();
  return useQueries({
    // The cache does the fetching. These only watch it.
    queries: topics.map((topic) => ({
      ...cache.queryOf(topic),
      enabled: false,
      select: isLoaded,
    })),
    combine: (results) => results.find(({ data }) => !data),
  });
}
