import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import type { ReceivedShare } from '@/rules/schemas/share';
import { isUpdated } from '@/rules/sharing/inbox';
import { useShown } from '../useShown';

interface OpenedShare {
  share: ReceivedShare | undefined;
  /** A push can outrun the inbox, so a missing share is gone only once this has succeeded. */
  check: UseQueryResult;
}

/** A share being viewed. Opening it fetches the sender's latest edits and marks it read. */
export function useReceivedShare(id: string): OpenedShare {
  const { actions, refresh } = useAccount();
  const share = useShown(({ inbox }) =>
    inbox.shares.find((received) => received.id === id)
  );
  const check = useQuery({
    queryKey: ['share-check', id],
    queryFn: () => refresh(['inbox']).then(() => true),
    gcTime: 0,
    retry: false,
  });

  const unread = share?.seen_at === null;
  useEffect(() => {
    if (unread) actions.inbox.see([id]);
  }, [actions, id, unread]);

  const isInView = useIsFocused();
  const newRevision = share && isUpdated(share) ? share.revision : undefined;
  useEffect(() => {
    if (isInView && newRevision) actions.inbox.open(id, newRevision);
  }, [actions, id, isInView, newRevision]);

  return { share, check };
}
