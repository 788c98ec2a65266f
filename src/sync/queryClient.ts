import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
} from '@tanstack/react-query';
import { Refusal } from '@/rules/refusals';
import { reportError } from '@/services/reportError';

/** `retries` is how often a fetch that got no answer is tried again at once. */
export function createQueryClient(retries = 1): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, { queryKey }) =>
        reportError(error, `loading ${String(queryKey[0])}`),
    }),
    mutationCache: new MutationCache({
      onError: (error) => reportError(error, 'an action'),
    }),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failures, error) =>
          failures < retries && !(error instanceof Refusal),
      },
      mutations: {
        // Actions that need the server say so at once, and never fire later.
        networkMode: 'always',
        // One that outlives its screen is looked at this often until it ends.
        gcTime: 250,
      },
    },
  });
}

/** Hears each time the phone is back online or the app is back in front. Gives a way to stop. */
export function onResume(listener: () => void): () => void {
  const stops = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isBack) => isBack && listener())
  );
  return () => stops.forEach((stop) => stop());
}
