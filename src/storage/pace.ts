/** Half a frame. */
const BUSY_MS = 8;

/** For a long job on the thread that draws. Await its result between steps, and taps get their turn. */
export function pace(): () => Promise<void> {
  let busySince = performance.now();
  return async () => {
    if (performance.now() - busySince < BUSY_MS) return;
    await new Promise<void>((resume) => setTimeout(resume));
    busySince = performance.now();
  };
}
