import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount } from '@/context/AccountContext';
import type { ReceivedShare } from '@/rules/schemas/share';
import { useShown } from '../useShown';

/** Fetched anew each time the list comes into view, since no push tells of an edit or a revoke. */
export function useInbox(): ReceivedShare[] {
  const { cache } = useAccount();
  useFocusEffect(useCallback(() => cache.refetch('inbox'), [cache]));
  return useShown(({ inbox }) => inbox);
}

export function useUnreadCount(): number {
  return useShown(
    ({ inbox }) => inbox.filter((share) => !share.seen_at).length
  );
}
