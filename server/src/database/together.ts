import DataLoader from 'dataloader';

/**
 * Lets calls that arrive together share one statement. `run` gives an answer for each
 * of them, in order. If it fails, each runs alone, so that none fails for another's fault.
 */
export function together<Call, Answer>(
  run: (calls: readonly Call[]) => Promise<(Answer | undefined)[]>
): (call: Call) => Promise<Answer | undefined> {
  function runAlone(call: Call): Promise<Answer | undefined | Error> {
    return run([call]).then(
      ([answer]) => answer,
      (error: Error) => error
    );
  }

  const loader = new DataLoader(
    (calls: readonly Call[]) =>
      run(calls).catch((error: Error) =>
        calls.length === 1 ? [error] : Promise.all(calls.map(runAlone))
      ),
    { cache: false, batchScheduleFn: setImmediate }
  );
  return (call) => loader.load(call);
}
