import { createStore } from 'zustand/vanilla';
import type { ProviderName, ProviderSignIn } from '@/rules/schemas/signIn';

export interface ProviderProof {
  provider: ProviderName;
  proof: ProviderSignIn;
}

interface SignInAttempt {
  step: 'address' | 'code';
  /** What the address field starts with. */
  address: string;
  /** Unknown when the app was closed since the mail was asked for. */
  sentTo?: string;
  /** It waits for the mailed code, since the provider does not vouch for the address. */
  waiting?: ProviderProof;
}

/** How far Welcome has got. It is a store, since the mailed link ends the attempt on another screen. */
export const signInAttempt = createStore<SignInAttempt>(() => ({
  step: 'address',
  address: '',
}));

export function keepAddress(address: string): void {
  signInAttempt.setState({ address });
}

export function askForCode(sentTo?: string, waiting?: ProviderProof): void {
  signInAttempt.setState((before) => ({
    step: 'code',
    address: sentTo ?? before.address,
    sentTo,
    // A new mail to the same address still confirms it.
    waiting: waiting ?? (sentTo === before.sentTo ? before.waiting : undefined),
  }));
}

export function askForAddress(): void {
  signInAttempt.setState(({ address }) => ({ step: 'address', address }), true);
}

export function forgetAttempt(): void {
  signInAttempt.setState(signInAttempt.getInitialState(), true);
}
