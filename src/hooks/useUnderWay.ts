import { useMutationState, type MutationKey } from '@tanstack/react-query';

/** What each unfinished action with this key was given, even by a screen that has closed since. */
export function useUnderWay<Given>(mutationKey: MutationKey): Given[] {
  return useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: ({ state }) => state.variables as Given,
  });
}
