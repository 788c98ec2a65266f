import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { waitingCount, type OutboxState } from '@/sync/outbox';

/** One part of what the server does not have yet. */
export function useOutbox<Part>(select: (outbox: OutboxState) => Part): Part {
  return useStore(useAccount().outbox.state, select);
}

export function useWaitingEditCount(): number {
  return useOutbox(waitingCount);
}

export function useNotSavedCount(): number {
  return useOutbox(({ notSaved }) => notSaved.length);
}
