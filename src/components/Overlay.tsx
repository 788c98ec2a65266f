import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/context/SchemeContext';
import { useModalTurn } from '@/hooks/useModalTurn';
import { Escapable } from './Escapable';
import { ToastCard } from './shell/ToastCard';
import { TapShield } from './TapShield';
import { Themed } from './Themed';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  /** Its window is up, and can take the keyboard. */
  onShow?: () => void;
  children?: ReactNode;
}

/**
 * A shaded window over the current screen, open while it is mounted. It does not
 * animate: iOS refuses to present a picker or a sheet while a modal is leaving.
 */
export function Overlay({
  title,
  onClose,
  onShow,
  children,
}: OverlayProps): ReactElement {
  const scheme = useScheme();
  const { top } = useSafeAreaInsets();
  // A notification can open another screen, which a modal would stay above.
  const onScreen = useIsFocused();
  const hasTurn = useModalTurn();

  return (
    <Modal
      visible={onScreen && hasTurn}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
      onShow={onShow}
    >
      <Themed scheme={scheme} className="flex-1 bg-shade/80">
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, marginTop: top }}
        >
          <Escapable onEscape={onClose} className="flex-1">
            {children}
          </Escapable>
        </KeyboardAvoidingView>
        {/* On Android this is a window of its own, above the app's toast. */}
        {Platform.OS === 'android' && <ToastCard />}
        <TapShield />
      </Themed>
    </Modal>
  );
}
