import type { Billing } from '../types';
import type { NativeStore } from './nativeStore';
import { createStoreBilling, type BillingOptions } from './storeBilling';

/** With no offers, the Paywall says that purchases are not available. */
export const billingWithoutStore: Billing = {
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('No store is connected')),
  restore: async () => null,
  getEntitlement: async () => null,
};

/** A build without the store settings has no `store`. */
export function createBilling(
  store: NativeStore | null,
  options: BillingOptions
): Billing {
  return store ? createStoreBilling(store, options) : billingWithoutStore;
}
