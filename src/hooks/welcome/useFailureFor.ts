import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { explainFailure } from '@/i18n/explain';
import { NoAnswer } from '@/rules/refusals';
import { onResume } from '@/sync/queryClient';

/** Why sending this very text failed. The message goes when the text changes or the signal is back. */
export function useFailureFor(
  text: string | undefined,
  { error, variables, reset }: UseMutationResult<void, Error, string>
): string | undefined {
  useEffect(
    () => (error instanceof NoAnswer ? onResume(reset) : undefined),
    [error, reset]
  );
  return error && variables === text ? explainFailure(error) : undefined;
}
