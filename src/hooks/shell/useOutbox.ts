import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { subjectOf } from '@/sync/edits';
import { isSent, waitingCount, type OutboxState } from '@/sync/outbox';
import { makesFlow } from '@/sync/topics/flows';

/** One part of what the server does not have yet. */
export function useOutbox<Part>(select: (outbox: OutboxState) => Part): Part {
  return useStore(useAccount().outbox.state, select);
}

/** Whether the server has every edit of this flow or share. */
export function useIsSent(id: string): boolean {
  return useOutbox((state) => isSent(state, id));
}

/** Until then the server would call the flow deleted. */
export function useHasReachedServer(flowId: string): boolean {
  return useOutbox(
    ({ waiting }) =>
      !waiting.some((edit) => makesFlow(edit) && subjectOf(edit) === flowId)
  );
}

export function useWaitingEditCount(): number {
  return useOutbox(waitingCount);
}

export function useNotSavedCount(): number {
  return useOutbox(({ notSaved }) => notSaved.length);
}
