import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { reportError } from '@/services/reportError';
import { useUnreadCount } from './useInbox';
import { usePushSetting } from './usePushSetting';

/** Keeps the unread count on the app's icon. */
export function useIconBadge(): void {
  const { push } = useServices();
  const unread = useUnreadCount();
  // iOS drops a badge that is set before it is allowed.
  const allowed = usePushSetting().permission === 'granted';

  // On Android a zero also empties the tray, so a cached zero waits for the server.
  const [unreadAtLaunch] = useState(unread);
  const isFresh = useStore(useAccount().loads, ({ inbox }) => inbox.isFresh);
  const trusted = unreadAtLaunch > 0 || isFresh;

  useEffect(() => {
    if (!allowed || !trusted) return;
    push
      .setBadge(unread)
      .catch((error: unknown) => reportError(error, 'setting the badge'));
  }, [push, allowed, trusted, unread]);
}
