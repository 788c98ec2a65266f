import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';

export function useWaitingEditCount(): number {
  return useStore(useAccount().queue.state, ({ waiting }) => waiting.length);
}

/** The same count, but zero until a try at sending has failed. */
export function useStalledEditCount(): number {
  return useStore(useAccount().queue.state, ({ waiting, failures }) =>
    failures > 0 ? waiting.length : 0
  );
}
