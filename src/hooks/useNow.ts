import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAccount } from '@/context/AccountContext';
import { dayOf } from '@/rules/training/days';

const MINUTE_MS = 60_000;

/** Timers stop in the background, so coming back counts too. */
function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const stopWatching = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}

/** The time to the minute, for words such as "5 minutes ago". It re-renders as that changes. */
export function useNow(): number {
  const { clock } = useAccount();
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS
  );
}

/** The day on the phone's calendar. It re-renders at midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribe, () => dayOf(Date.now()));
}
