import type { ReactNode } from 'react';
import { useShown } from '@/hooks/useShown';
import { ShareRow } from './InboxRow';

/** The newest share that the user has not opened, for the top of Home. */
export function UnreadShare(): ReactNode {
  const share = useShown(({ inbox }) =>
    inbox.shares.find(({ seen_at }) => !seen_at)
  );
  return share && <ShareRow share={share} />;
}
