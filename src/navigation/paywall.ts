import { router } from 'expo-router';
import { afterUpgrade } from './routes';

export const LOCKS = ['progress', 'flows', 'editing', 'sharing'] as const;

/** What was tapped, a feature or the id of a pose, so that the Paywall can say why it is locked. */
export type Locked = { lock?: (typeof LOCKS)[number]; pose?: string };

export function openPaywall(locked: Locked = {}, then?: () => void): void {
  afterUpgrade.expect(then);
  router.navigate({ pathname: '/paywall', params: locked });
}

/** Does it now if the plan allows. Otherwise opens the Paywall, and does it after a purchase. */
export function whenAllowed(
  allowed: boolean,
  locked: Locked,
  action: () => void
): void {
  if (allowed) action();
  else openPaywall(locked, action);
}
