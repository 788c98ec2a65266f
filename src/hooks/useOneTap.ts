import { NavigationContext } from 'expo-router/react-navigation';
import { use, useRef } from 'react';
import { raiseTapShield } from '@/navigation/tapShield';
import { hideToastOfKind } from '@/session/toast';

/**
 * Makes a double tap act once, and not on whatever appears next. Every button of
 * the kit uses it. `repeats` is for one that is tapped several times in a row.
 */
export function useOneTap(
  action: (() => void) | undefined,
  repeats = false
): () => void {
  const screen = use(NavigationContext);
  const answering = useRef(false);

  return () => {
    // While JavaScript is busy, the second tap gets in before the shield is drawn.
    if (answering.current || screen?.isFocused() === false) return;
    if (!repeats) {
      answering.current = true;
      setTimeout(() => (answering.current = false));
      raiseTapShield();
    }
    // The user has moved on, or is trying again.
    hideToastOfKind('problem');
    action?.();
  };
}
