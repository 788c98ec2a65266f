import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';

export interface DialogProps extends OverlayProps {
  body?: string;
  cancelLabel?: string;
  /** What it asked about is under way, and can no longer be cancelled. */
  busy?: boolean;
}

/** A question over the current screen. Its children are fields and buttons, above Cancel. */
export function Dialog({
  title,
  body,
  cancelLabel,
  busy,
  onClose,
  onShow,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();

  function close(): void {
    if (!busy) onClose();
  }

  return (
    <Overlay title={title} onClose={close} onShow={onShow}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginBottom: bottom }}
        contentContainerClassName="grow items-center justify-center p-4"
      >
        <View className="w-full max-w-md gap-3 rounded border-2 border-line bg-ground p-4">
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
            disabled={busy}
            onPress={close}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}
