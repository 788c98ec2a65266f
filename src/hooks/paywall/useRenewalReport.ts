import { useEffect } from 'react';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { HELD_RECEIPT_KEY, useHeldReceipt } from './useHeldReceipt';

/**
 * Tells the server what the store does by itself, such as a renewal or a late
 * approval. The store keeps the receipt, so these reports need no queue.
 */
export function useRenewalReport(): void {
  const { billing } = useServices();
  const { queries } = useAccount();
  useHeldReceipt();

  useEffect(
    () =>
      billing.onChange?.(
        () => void queries.invalidateQueries({ queryKey: HELD_RECEIPT_KEY })
      ),
    [billing, queries]
  );
}
