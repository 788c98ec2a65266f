import { useShown } from './useShown';

export function useUnreadCount(): number {
  return useShown(
    ({ inbox }) => inbox.filter((share) => !share.seen_at).length
  );
}
