import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { tapShield } from '@/navigation/tapShield';

/**
 * Covers its parent for a moment after a button's tap, so that the second tap of a
 * double tap lands on nothing. Each screen, sheet and dialog has its own, since a
 * phone draws them in separate windows.
 */
export function TapShield(): ReactNode {
  if (!useStore(tapShield).isUp) return null;
  return (
    <View
      // A view that draws nothing would otherwise be left out of the native tree.
      collapsable={false}
      testID="tap-shield"
      className="absolute inset-0 z-50"
    />
  );
}
