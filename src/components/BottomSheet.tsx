import type { ReactElement, ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOneTap } from '@/hooks/useOneTap';
import { Footer } from './Footer';
import { Overlay, type OverlayProps } from './Overlay';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

interface BottomSheetProps extends SheetHeaderProps, OverlayProps {
  footer?: ReactNode;
}

/** A panel over the lower part of the screen that mounts it. Its header and footer stay while the rest scrolls. */
export function BottomSheet({
  footer,
  onShow,
  children,
  ...header
}: BottomSheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { title, onClose } = header;
  const tapOutside = useOneTap(onClose);

  return (
    <Overlay title={title} onClose={onClose} onShow={onShow}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={tapOutside}
        className="min-h-4 grow"
      />
      <View style={{ paddingBottom: bottom }} className="shrink bg-ground">
        <SheetHeader {...header} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-4 px-4 pb-4"
        >
          {children}
        </ScrollView>
        <Footer>{footer}</Footer>
      </View>
    </Overlay>
  );
}
