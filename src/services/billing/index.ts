import type { Billing } from '../types';

/** With no offers, the Paywall says that purchases are not available. */
export const billingWithoutStore: Billing = {
  getOffers: async () => [],
  purchase: () => Promise.reject(new Error('No store is connected')),
  restore: async () => null,
  getEntitlement: async () => null,
};
