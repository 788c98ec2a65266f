import type { Inbox } from '@/rules/schemas/share';
import { unreadCount } from '@/rules/sharing/inbox';
import { useFreshTopic } from '../useFreshTopic';
import { useShown } from '../useShown';

/** Fetched anew each time the list comes into view, in case the live request is between tries. */
export function useInbox(): Inbox {
  useFreshTopic('inbox');
  return useShown(({ inbox }) => inbox);
}

export function useUnreadCount(): number {
  return useShown(({ inbox }) => unreadCount(inbox));
}
