import { useWindowDimensions } from 'react-native';
import { MAX_TEXT_SCALE } from '@/theme';

/** How much larger than usual text is drawn, for the widths that must grow with it. */
export function useTextScale(): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(Math.max(fontScale, 1), MAX_TEXT_SCALE);
}

/** On the smallest phones, or with large text, a row has no room for long words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 360;
}

/** The words are so large that they need a row to themselves. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().width / useTextScale() < 280;
}
