import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/navigation/routes';
import { SheetHeader } from './SheetHeader';
import { TapShield } from './TapShield';

const HEADER = [0];

interface SheetProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A route that is a native form sheet. iOS sizes it right only when the scroll view is its root. */
export function Sheet({ children, ...header }: SheetProps): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      nestedScrollEnabled
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={HEADER}
      className="flex-1 bg-ground"
    >
      <View>
        <SheetHeader {...header} onClose={goBack} />
        <TapShield />
      </View>
      <View className="gap-4 px-4 pb-4 pt-1" style={{ marginBottom: bottom }}>
        {children}
        <TapShield />
      </View>
    </ScrollView>
  );
}
