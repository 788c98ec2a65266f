import { QueryClient } from '@tanstack/react-query';
import { Refusal } from '@/rules/refusals';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && !(error instanceof Refusal),
      },
      // Actions that need the server say so at once, and never fire later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
