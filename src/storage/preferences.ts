import * as z from 'zod';
import { FIRST_CHOICES, practiceChoicesSchema } from '@/rules/practice/choices';
import { settingsSchema } from '@/rules/schemas/account';
import { format } from './format';
import type { Shelf } from './shelf';

/** One value on the phone's shelf. */
export interface StoredPreference<Value> {
  /** What it is until something is written. */
  initial: Value;
  read: (shelf: Shelf) => Promise<Value>;
  write: (shelf: Shelf, value: Value) => Promise<void>;
}

const appearanceSchema = settingsSchema.pick({ language: true, theme: true });

export type Appearance = z.output<typeof appearanceSchema>;

/** As last shown. The background check words its notifications by it, without opening the account. */
export const APPEARANCE = preference('appearance', appearanceSchema, {
  language: 'system',
  theme: 'system',
});

/** Names of the cards and banners that were closed for good. */
export const DISMISSED = preference('dismissed', z.array(z.string()), []);

export const PRACTICE = preference(
  'practice',
  practiceChoicesSchema,
  FIRST_CHOICES
);

function preference<Value>(
  name: string,
  shape: z.ZodType<Value>,
  initial: NoInfer<Value>
): StoredPreference<Value> {
  return {
    initial,
    read: async (shelf) => (await shelf.read(name, format(shape))) ?? initial,
    write: (shelf, value) => shelf.write(name, value, format(shape)),
  };
}
