import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import type { Profile, Tier } from '@/rules/schemas/account';
import type { AccountData } from '@/sync/topics';

/** One part of the account's data, unsent edits included. It re-renders only when that part changes. */
export function useShown<Part>(select: (data: AccountData) => Part): Part {
  return useStore(useAccount().shown, select);
}

export function useProfile(): Profile {
  return useShown(({ me }) => me.profile);
}

export function useTier(): Tier {
  return useShown(({ me }) => me.entitlement.tier);
}
