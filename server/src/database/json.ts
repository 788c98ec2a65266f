/** An answer that PostgreSQL wrote, passed on without being parsed. */
export interface JsonRow {
  json: string;
}

/** A statement that gives each row of `select` as a JsonRow. */
export function asJson(select: string): string {
  return `SELECT to_json(answer)::text AS json FROM (${select}) answer`;
}

/** An expression for all the rows of `select`, in order, as one JSON array. */
export function jsonList(select: string): string {
  return `to_json(ARRAY(SELECT entry FROM (${select}) entry))`;
}
