import { router } from 'expo-router';
import { useMemo } from 'react';
import { usePaywallReturn } from '@/context/PaywallReturnContext';

export const LOCKS = [
  'progress',
  'log',
  'flows',
  'editing',
  'sharing',
] as const;

/** What was tapped, a feature or the id of a pose, so that the Paywall can say why it is locked. */
export type Locked = { lock?: (typeof LOCKS)[number]; pose?: string };

interface Paywall {
  /** `action` runs after a purchase. */
  openPaywall: (locked?: Locked, action?: () => void) => void;
  /** Does it now if the plan allows. Otherwise opens the Paywall, and does it after a purchase. */
  whenAllowed: (allowed: boolean, locked: Locked, action: () => void) => void;
}

export function usePaywall(): Paywall {
  const paywallReturn = usePaywallReturn();

  return useMemo(() => {
    function openPaywall(locked: Locked = {}, action?: () => void): void {
      paywallReturn.setState({ action });
      router.navigate({ pathname: '/paywall', params: locked });
    }
    return {
      openPaywall,
      whenAllowed: (allowed, locked, action) =>
        allowed ? action() : openPaywall(locked, action),
    };
  }, [paywallReturn]);
}
