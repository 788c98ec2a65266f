import { createStore } from 'zustand/vanilla';

/** A little longer than the gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 350;

/** While it is up, screens take no touches: see the TapShield component. */
export const tapShield = createStore(() => ({ isUp: false }));

export function raiseTapShield(): void {
  if (tapShield.getState().isUp) return;
  tapShield.setState({ isUp: true });
  setTimeout(() => tapShield.setState({ isUp: false }), DOUBLE_TAP_MS);
}
