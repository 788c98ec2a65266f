/** How the commands report what went wrong. */

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** Prints a problem and lets the command go on, to exit with a failure. */
export function fail(problem: unknown): void {
  console.error(messageOf(problem));
  process.exitCode = 1;
}
