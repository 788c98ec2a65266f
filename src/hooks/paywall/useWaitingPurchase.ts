import { useOutbox } from '../shell/useOutbox';
import { useTier } from '../useShown';
import { useHeldReceipt } from './useHeldReceipt';

/** A pending purchase waits for its payment. An unconfirmed one is paid, and waits for our server. */
export type Waiting = 'pending' | 'unconfirmed';

export function useWaitingPurchase(): Waiting | undefined {
  const tier = useTier();
  const { held, judged } = useHeldReceipt();
  const queued = useOutbox(({ waiting }) =>
    waiting.some(({ kind }) => kind === 'receipt')
  );

  if (tier === 'premium') return undefined;
  if (queued) return 'unconfirmed';
  if (held?.pending) return 'pending';
  return held?.own && !judged ? 'unconfirmed' : undefined;
}
