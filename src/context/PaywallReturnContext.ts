import type { StoreApi } from 'zustand/vanilla';
import { createRequiredContext } from './required';

/** What the user was doing when the Paywall opened. A route's parameters cannot carry it. */
export type PaywallReturn = StoreApi<{ action?: () => void }>;

export const [PaywallReturnContext, usePaywallReturn] =
  createRequiredContext<PaywallReturn>('PaywallReturnContext');
