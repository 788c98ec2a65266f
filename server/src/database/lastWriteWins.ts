/** The stamp of a field that an edit leaves out. It loses to every stored one. */
const LEFT_OUT = null;

/** An edit's stamp. A missing one, or one in the future, counts as now. */
export function editStamp(updatedAt?: string): string {
  const now = new Date().toISOString();
  return updatedAt && updatedAt < now ? updatedAt : now;
}

/** Those of the fields that an edit does not leave out. */
export function sentFields<Field extends string>(
  fields: Field[],
  edit: Partial<Record<NoInfer<Field>, unknown>>
): Field[] {
  return fields.filter((field) => edit[field] !== undefined);
}

/** The two parameters that carry one field of an edit: its value, then its stamp. */
export function stamped(
  value: unknown,
  stamp: string
): [unknown, string | null] {
  return value === undefined ? [null, LEFT_OUT] : [value, stamp];
}

/**
 * Assignments that write a field of the row called `stored`, unless it holds a
 * later edit. An equal stamp wins.
 */
export function setIfNewer(
  column: string,
  value: string,
  stamp: string
): string {
  return `
    ${column} = CASE WHEN ${stamp} >= stored.${column}_stamp THEN ${value} ELSE stored.${column} END,
    ${column}_stamp = greatest(stored.${column}_stamp, ${stamp})`;
}
