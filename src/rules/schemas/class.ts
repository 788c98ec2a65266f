import * as z from 'zod';
import { LIMITS } from '../limits';
import { email, id, line, listUpTo, refuse, stamp, time } from './fields';

const MOST_WITH_REPEATS = 20 * LIMITS.classAddresses;

/** A named list of addresses, which only its owner sees. */
export const classSchema = z.object({
  id,
  name: z.string(),
  emails: z.array(z.string()),
  created_at: time,
  /** The newer of the two fields' stamps. */
  updated_at: time,
});

export const classNameSchema = line(
  LIMITS.className,
  'class_name_too_long'
).refine((name) => name !== '', refuse('name_required'));

/** An address that is listed twice counts once. */
export function classEmails(
  address: z.ZodType<string, string>
): z.ZodType<string[], string[]> {
  return listUpTo(MOST_WITH_REPEATS, 'class_too_large', address)
    .overwrite((emails) => [...new Set(emails)])
    .refine(
      (emails) => emails.length <= LIMITS.classAddresses,
      refuse('class_too_large')
    );
}

/** A new class needs a name. After that, a field that is left out stays as it is. */
export const classChangeSchema = z.object({
  name: classNameSchema.optional(),
  emails: classEmails(email).optional(),
  /** The list that the edit started from. With it, `emails` is merged. */
  base_emails: classEmails(email).optional(),
  updated_at: stamp,
});

export type Class = z.output<typeof classSchema>;
export type ClassChange = z.output<typeof classChangeSchema>;
