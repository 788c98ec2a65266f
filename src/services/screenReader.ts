import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { reportError } from './reportError';
import type { ScreenReader } from './types';

export function createScreenReader(): ScreenReader {
  const state = createStore(() => ({ isOn: false }));
  const keep = (isOn: boolean): void => state.setState({ isOn });
  AccessibilityInfo.addEventListener('screenReaderChanged', keep);
  AccessibilityInfo.isScreenReaderEnabled().then(keep, (error: unknown) =>
    reportError(error, 'asking for the screen reader')
  );

  return {
    state,
    say: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {
        queue: true,
      }),
    focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  };
}
