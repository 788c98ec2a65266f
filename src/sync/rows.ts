interface Row {
  id: string;
}

/** The rows with this one in its place, or first if it is new. */
export function withRow<R extends Row>(rows: readonly R[], row: R): R[] {
  return rows.some(({ id }) => id === row.id)
    ? rows.map((other) => (other.id === row.id ? row : other))
    : [row, ...rows];
}

export function without<R extends Row>(rows: readonly R[], id: string): R[] {
  return rows.filter((row) => row.id !== id);
}

/** Stamps are UTC with milliseconds, so they sort as text. */
export function laterStamp(a: string, b: string): string {
  return a > b ? a : b;
}

export function hasFieldsOf(newer: object, older: object): boolean {
  return Object.keys(older).every((field) => field in newer);
}
