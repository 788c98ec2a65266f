import { createStore, type StoreApi } from 'zustand';
import type { PushPermission } from '@/services/types';

type Outcome = 'succeeds' | 'fails' | 'cancels';

/** How the stand-ins behave. The overlay and tests set these. */
export interface SwitchPositions {
  /** A pending purchase is approved by switching to `succeeds`, and declined by any other position. */
  purchase: Outcome | 'pending';
  restore: 'premium' | 'nothing' | 'fails';
  /** A code is needed once, for an address that the provider does not vouch for. */
  providerSignIn: Outcome | 'needs a code';
  photoAccess: 'granted' | 'denied';
  notifications: PushPermission;
  /** What the user answers when the app asks for notifications. */
  notificationPrompt: 'allow' | 'deny';
  /** What can open a link. */
  links: 'app' | 'browser' | 'nothing';
  /** The browser's downloads of pictures to keep. */
  downloads: 'run' | 'stall';
  /** The system's text size, as a multiple. The browser reads it at launch. */
  fontScale: number;
}

export type Switches = StoreApi<SwitchPositions>;

const DEFAULT_POSITIONS: SwitchPositions = {
  purchase: 'succeeds',
  restore: 'premium',
  providerSignIn: 'succeeds',
  photoAccess: 'granted',
  notifications: 'askable',
  notificationPrompt: 'allow',
  links: 'app',
  downloads: 'run',
  fontScale: 1,
};

export function createSwitches(
  positions: Partial<SwitchPositions> = {}
): Switches {
  return createStore(() => ({ ...DEFAULT_POSITIONS, ...positions }));
}
