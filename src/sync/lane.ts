const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

interface LaneOptions<Job> {
  next: () => Job | undefined;
  /** Rejects when the job has to wait, and all behind it too. It reports its own errors. */
  run: (job: Job) => Promise<void>;
  onStalled: (isStalled: boolean) => void;
}

interface Lane {
  /** Runs now. Resolves when no job is left, or one has to wait. */
  flush: () => Promise<void>;
  close: () => void;
}

/** Runs jobs one at a time, and tries a failed one again after ever longer pauses. */
export function createLane<Job>({
  next,
  run,
  onStalled,
}: LaneOptions<Job>): Lane {
  let running: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let closed = false;

  async function runAll(): Promise<void> {
    try {
      for (let job = next(); job && !closed; job = next()) {
        await run(job);
        if (!closed) setFailures(0);
      }
    } catch {
      if (!closed) retryLater();
    }
    running = undefined;
  }

  function retryLater(): void {
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    retry = setTimeout(() => void flush(), delay);
    setFailures(failures + 1);
  }

  function setFailures(count: number): void {
    const changes = count > 0 !== failures > 0;
    failures = count;
    if (changes) onStalled(count > 0);
  }

  async function flush(): Promise<void> {
    clearTimeout(retry);
    if (closed) return running;
    if (next()) running ??= runAll();
    else setFailures(0);
    return running;
  }

  return {
    flush,
    close() {
      closed = true;
      clearTimeout(retry);
      onStalled(true);
    },
  };
}
