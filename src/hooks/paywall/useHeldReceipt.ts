import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import type { StoreReceipt } from '@/services/types';
import { isFinal } from '@/sync/verdicts';

export const HELD_RECEIPT_KEY = ['held-receipt'];

const REPORT_EVERY_MS = 60 * 60_000;
const RETRY_MS = 60_000;

interface HeldReceipt {
  held: StoreReceipt | null | undefined;
  /** The server has given its verdict on it. */
  judged: boolean;
}

/**
 * What the phone's store holds. It is reported to the server, which knows whose
 * it is, and again on coming to the front once `reportEveryMs` have passed.
 */
export function useHeldReceipt(
  reportEveryMs: number = REPORT_EVERY_MS
): HeldReceipt {
  const { billing } = useServices();
  const { api, refresh } = useAccount();
  const { data: held } = useQuery({
    queryKey: HELD_RECEIPT_KEY,
    queryFn: () => billing.getEntitlement(),
    networkMode: 'always',
  });

  async function report(receipt: string): Promise<true> {
    try {
      await api.reportReceipt(receipt);
    } catch (error) {
      if (!isFinal(error)) throw error;
    }
    await refresh(['me']);
    return true;
  }

  const { receipt, pending } = held ?? {};
  const { data: judged = false } = useQuery({
    queryKey: ['renewal-report', receipt, pending],
    queryFn: receipt ? () => report(receipt) : skipToken,
    staleTime: reportEveryMs,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });
  return { held, judged };
}
