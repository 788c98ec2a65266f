import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { isSent, waitingCount, type OutboxState } from '@/sync/outbox';

/** One part of what the server does not have yet. */
export function useOutbox<Part>(select: (outbox: OutboxState) => Part): Part {
  return useStore(useAccount().outbox.state, select);
}

/** Whether the server has every edit of this flow or share. */
export function useIsSent(id: string): boolean {
  return useOutbox((state) => isSent(state, id));
}

export function useWaitingEditCount(): number {
  return useOutbox(waitingCount);
}

export function useNotSavedCount(): number {
  return useOutbox(({ notSaved }) => notSaved.length);
}
