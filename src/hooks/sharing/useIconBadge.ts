import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useUnreadCount } from './useInbox';
import { usePushSetting } from './usePushSetting';

/** Keeps the unread count on the app's icon. */
export function useIconBadge(): void {
  const { push } = useServices();
  const { cache } = useAccount();
  const unread = useUnreadCount();
  // iOS drops a badge that is set before it is allowed.
  const allowed = usePushSetting().permission === 'granted';

  // On Android a zero also empties the tray, so a cached zero waits for the server.
  const [unreadAtLaunch] = useState(unread);
  const { isFetchedAfterMount, isSuccess } = useQuery({
    ...cache.queryOf('inbox'),
    enabled: false,
  });
  const trusted = unreadAtLaunch > 0 || (isFetchedAfterMount && isSuccess);

  useEffect(() => {
    // Some Android launchers have no badges. The tab shows the count anyway.
    if (allowed && trusted) push.setBadge(unread).catch(() => {});
  }, [push, allowed, trusted, unread]);
}
