import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './Footer';
import { TapShield } from './TapShield';

interface ScreenProps {
  /**
   * Where the screen sits, which decides the safe areas that it must clear.
   * The tab bar clears the bottom for a tab. iOS starts a modal below the status bar.
   */
  placement?: 'page' | 'tab' | 'modal';
  /** The screen opens on a pose picture, whose dark stage then runs up under the status bar. */
  onStage?: boolean;
  /** Stays at the bottom, in thumb reach. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The one screen shell. It owns the ground and the safe areas. */
export function Screen({
  placement = 'page',
  onStage,
  footer,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const top = placement === 'modal' && Platform.OS === 'ios' ? 0 : insets.top;
  const bottom = placement === 'tab' ? 0 : insets.bottom;

  return (
    <View
      className="flex-1 bg-ground"
      style={{
        paddingBottom: bottom,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      <View
        className={onStage ? 'bg-stage' : 'bg-ground'}
        style={{ height: top }}
      />
      {onStage && <LightStatusBar />}
      {children}
      <Footer>{footer}</Footer>
      <TapShield />
    </View>
  );
}

function LightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}
