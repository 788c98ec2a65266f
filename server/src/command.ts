/** Runs an entry point. A failure prints its cause, without a stack, and exits with 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(causeOf(error));
    process.exit(1);
  });
}

function causeOf(error: unknown): string {
  // Node reports a host that refuses on both IPv4 and IPv6 with no message.
  if (error instanceof AggregateError) return causeOf(error.errors[0]);
  return error instanceof Error ? error.message : String(error);
}
