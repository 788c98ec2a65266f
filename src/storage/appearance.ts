import type { Settings } from '@/rules/schemas/account';
import type { Shelf } from './shelf';

export type Appearance = Pick<Settings, 'language' | 'theme'>;

export const SYSTEM_APPEARANCE: Appearance = {
  language: 'system',
  theme: 'system',
};

/**
 * The language and theme last shown, on the phone's shelf. The background check
 * for pushes words its notifications by it without opening the account.
 */
export async function readAppearance(shelf: Shelf): Promise<Appearance> {
  return (await shelf.read<Appearance>('appearance')) ?? SYSTEM_APPEARANCE;
}

export function writeAppearance(
  shelf: Shelf,
  appearance: Appearance
): Promise<void> {
  return shelf.write('appearance', appearance);
}
