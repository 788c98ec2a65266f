import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type * as z from 'zod';

/**
 * Checks a form against a schema, and gives each field its first fault.
 * With `@hookform/resolvers`, Metro bundles react-hook-form twice.
 */
export function formResolver<Typed extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Typed>
): Resolver<Typed, unknown, Checked> {
  return (typed) => {
    const result = schema.safeParse(typed);
    if (result.success) return { values: result.data, errors: {} };

    const errors: FieldErrors = {};
    for (const { path, code, message } of result.error.issues)
      errors[String(path[0])] ??= { type: code, message };
    return { values: {}, errors: errors as FieldErrors<Typed> };
  };
}
