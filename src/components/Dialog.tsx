import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScheme } from '@/context/SchemeContext';
import { Button } from './Button';
import { ToastCard } from './shell/ToastCard';
import { Text } from './Text';
import { Themed } from './Themed';

export interface DialogProps {
  title: string;
  body?: string;
  cancelLabel?: string;
  onClose: () => void;
  /** Its window is up, and can take the keyboard. */
  onShow?: () => void;
  /** Fields and buttons, above Cancel. */
  children?: ReactNode;
}

/**
 * A question over the current screen, open while it is mounted. It does not
 * animate: iOS refuses to present a picker or a sheet while a modal is leaving.
 */
export function Dialog({
  title,
  body,
  cancelLabel,
  onClose,
  onShow,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  const { top, bottom } = useSafeAreaInsets();
  // A notification can open another screen, which a modal would stay above.
  const onScreen = useIsFocused();

  return (
    <Modal
      visible={onScreen}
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
          style={{ flex: 1, marginTop: top, marginBottom: bottom }}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center p-4"
          >
            <View
              onAccessibilityEscape={onClose}
              className="w-full max-w-md gap-3 rounded border-2 border-line bg-ground p-4"
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {body !== undefined && (
                <Text tone="muted" className="pb-1">
                  {body}
                </Text>
              )}
              {children}
              <Button
                variant="secondary"
                label={cancelLabel ?? t('common.cancel')}
                onPress={onClose}
              />
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
        {/* On Android this is a window of its own, above the app's toast. */}
        {Platform.OS === 'android' && <ToastCard />}
      </Themed>
    </Modal>
  );
}
