import { useEffect, useState } from 'react';
import { onResume } from '@/sync/queryClient';

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

interface PictureRetry {
  /** Rises each time that the picture should be asked for again. */
  attempt: number;
  /** True until an attempt succeeds. */
  hasFailed: boolean;
  fail: () => void;
  succeed: () => void;
}

/** Tries again after ever longer waits, and at once when the signal or the app is back. */
export function usePictureRetry(key: string): PictureRetry {
  const [attempt, setAttempt] = useState(0);
  // It names its picture, since a list hands one cell many in turn.
  const [last, setLast] = useState<{ key: string; waitMs: number }>();
  const failure = last?.key === key ? last : undefined;

  useEffect(() => {
    if (!failure) return undefined;
    const retry = (): void => setAttempt((count) => count + 1);
    const timer = setTimeout(retry, failure.waitMs);
    const stop = onResume(retry);
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [failure]);

  return {
    attempt,
    hasFailed: failure !== undefined,
    fail() {
      const waitMs = failure ? failure.waitMs * 2 : FIRST_WAIT_MS;
      setLast({ key, waitMs: Math.min(waitMs, LONGEST_WAIT_MS) });
    },
    succeed: () => setLast(undefined),
  };
}
