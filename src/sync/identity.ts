type Fields = Record<string, unknown>;

/**
 * `after`, with each part that equals one in `before` replaced by that one, so
 * that screens re-render only what changed. Rows are matched by id: matched by
 * position, one new flow would make all the others look changed.
 */
export function keepIdentity<Value>(before: unknown, after: Value): Value {
  if (before === after) return after;
  if (Array.isArray(before) && Array.isArray(after))
    return keepRows(before, after) as Value;
  if (isFields(before) && isFields(after))
    return keepFields(before, after) as Value;
  return after;
}

export function isEqual(a: unknown, b: unknown): boolean {
  return keepIdentity(a, b) === a;
}

function keepRows(before: unknown[], after: unknown[]): unknown[] {
  const keyOf = (row: unknown, position: number): unknown =>
    (isFields(row) && row.id) || position;
  const known = new Map(before.map((row, at) => [keyOf(row, at), row]));
  const rows = after.map((row, at) =>
    keepIdentity(known.get(keyOf(row, at)), row)
  );
  return isSameList(before, rows) ? before : rows;
}

function keepFields(before: Fields, after: Fields): Fields {
  const names = Object.keys(after);
  const fields: Fields = {};
  let isSame = names.length === Object.keys(before).length;
  for (const name of names) {
    fields[name] = keepIdentity(before[name], after[name]);
    isSame &&= name in before && fields[name] === before[name];
  }
  return isSame ? before : fields;
}

export function isSameList(
  a: readonly unknown[],
  b: readonly unknown[]
): boolean {
  return a.length === b.length && a.every((row, at) => row === b[at]);
}

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}
