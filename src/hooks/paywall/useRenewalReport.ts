import { useQuery } from '@tanstack/react-query';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useTier } from '../useShown';

const REPORT_EVERY_MS = 60 * 60_000;

/**
 * Tells the server of renewals, which the store makes while the app is closed.
 * The store keeps the receipt, so a report that fails just waits for the next.
 * An account that never subscribed is passed over: the receipt on this phone
 * may be someone else's, and only Restore should move it.
 */
export function useRenewalReport(): void {
  const { billing } = useServices();
  const { api, refetch } = useAccount();

  useQuery({
    queryKey: ['renewal-report'],
    enabled: useTier() !== 'free',
    staleTime: REPORT_EVERY_MS,
    async queryFn() {
      const proof = await billing.getEntitlement();
      if (!proof) return null;
      const entitlement = await api.reportReceipt(proof.receipt);
      refetch('me');
      return entitlement;
    },
  });
}
