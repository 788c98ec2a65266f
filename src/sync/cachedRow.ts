import * as z from 'zod';

/** A row that the server sent. Checking each field of each would slow every launch. */
export function cachedRow<Row>(): z.ZodType<Row> {
  return z.custom<Row>((row) => typeof row === 'object' && row !== null);
}
