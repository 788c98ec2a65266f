import { NavigationContext } from 'expo-router/react-navigation';
import { use, useRef } from 'react';

/**
 * Keeps a double tap from doing a thing twice. While JavaScript is busy, the
 * second tap arrives along with the first, or after the first has left the screen.
 */
export function useOneTap(action: (() => void) | undefined): () => void {
  const screen = use(NavigationContext);
  const answering = useRef(false);

  return () => {
    if (answering.current || screen?.isFocused() === false) return;
    answering.current = true;
    setTimeout(() => (answering.current = false));
    action?.();
  };
}
