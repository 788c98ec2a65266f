import { useScheme } from '@/context/SchemeContext';
import type { Tone } from '@/theme';

/** How a chosen control is drawn. In the light theme, gold text on a tint turns muddy. */
export function useChosenLook(tone: Tone = 'accent'): {
  frame: string;
  ink: Tone;
} {
  return useScheme() === 'light' && tone === 'accent'
    ? { frame: 'border-edge bg-fill', ink: 'night' }
    : { frame: `border-${tone} bg-${tone}/10`, ink: tone };
}
