import { PALETTES, type Palette, type Scheme } from '@/theme';
import { createRequiredContext } from './required';

export const [SchemeContext, useScheme] =
  createRequiredContext<Scheme>('SchemeContext');

/** For props that take a colour and not a class. */
export function usePalette(): Palette {
  return PALETTES[useScheme()];
}
