/** How long a test waits for something, with room for a loaded machine. */
export const PATIENCE = { timeout: 30_000 };

export function atOnce<Result>(
  times: number,
  attempt: (index: number) => Promise<Result>
): Promise<Result[]> {
  return Promise.all(
    Array.from({ length: times }, (_, index) => attempt(index))
  );
}

/** How many of the answers had each status: `{ 200: 1, 403: 7 }`. */
export function countStatuses(
  answers: { status: number }[]
): Record<number, number> {
  const counts: Record<number, number> = {};
  for (const { status } of answers) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
