import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useTier } from '../useShown';

/**
 * Tells the server of renewals, which the store makes while the app is closed.
 * An account that never subscribed is passed over: the receipt on this phone
 * may be someone else's, and only Restore should move it.
 */
export function useRenewalReport(): void {
  const { billing } = useServices();
  const { actions } = useAccount();
  const { data } = useQuery({
    queryKey: ['store-receipt'],
    queryFn: () => billing.getEntitlement(),
    enabled: useTier() !== 'free',
  });

  useEffect(() => {
    if (data) actions.reportReceipt(data.receipt);
  }, [actions, data]);
}
