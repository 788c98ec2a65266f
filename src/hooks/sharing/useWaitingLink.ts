import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '@/context/SessionContext';

/** Follows a flow's link once the account's screens are up, which may be after a sign-in. */
export function useWaitingLink(): void {
  const { waitingLink } = useSession();
  const { token } = useStore(waitingLink);
  const isUp = useIsFocused();

  useEffect(() => {
    if (!token || !isUp) return;
    waitingLink.setState({ token: null });
    router.navigate(`/join/${token}`);
  }, [waitingLink, token, isUp]);
}
