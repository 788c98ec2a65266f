import { useScheme } from '@/context/SchemeContext';
import { isGold, type Tone } from '@/theme';

/** How a chosen control is drawn. In the light theme, gold text on a tint turns muddy. */
export function useChosenLook(tone: Tone = 'accent'): {
  frame: string;
  ink: Tone;
} {
  return useScheme() === 'light' && isGold(tone)
    ? { frame: 'border-edge bg-fill', ink: 'night' }
    : { frame: `border-${tone} bg-${tone}/10`, ink: tone };
}
