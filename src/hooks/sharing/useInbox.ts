import type { ReceivedShare } from '@/rules/schemas/share';
import { useFreshTopic } from '../useFreshTopic';
import { useShown } from '../useShown';

/** Fetched anew each time the list comes into view, since no push tells of an edit or a revoke. */
export function useInbox(): ReceivedShare[] {
  useFreshTopic('inbox');
  return useShown(({ inbox }) => inbox.shares);
}

export function useUnreadCount(): number {
  return useShown(
    ({ inbox }) => inbox.shares.filter((share) => !share.seen_at).length
  );
}
