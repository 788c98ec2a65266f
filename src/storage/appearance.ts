import type * as z from 'zod';
import { settingsSchema } from '@/rules/schemas/account';
import { format } from './format';
import type { Shelf } from './shelf';

const appearanceSchema = settingsSchema.pick({ language: true, theme: true });
const FORMAT = format(appearanceSchema);

export type Appearance = z.output<typeof appearanceSchema>;

export const SYSTEM_APPEARANCE: Appearance = {
  language: 'system',
  theme: 'system',
};

/**
 * The language and theme last shown, on the phone's shelf. The background check
 * for pushes words its notifications by it without opening the account.
 */
export async function readAppearance(shelf: Shelf): Promise<Appearance> {
  return (await shelf.read('appearance', FORMAT)) ?? SYSTEM_APPEARANCE;
}

export function writeAppearance(
  shelf: Shelf,
  appearance: Appearance
): Promise<void> {
  return shelf.write('appearance', appearance, FORMAT);
}
