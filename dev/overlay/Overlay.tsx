import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  Text,
  TouchableOpacity,
  View,
} from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Services } from '@/services/types';
import type { Switches } from '../switches';
import { Controls } from './Controls';
import { Logins } from './Logins';
import { GREY, WHITE } from './parts';
import { overlayState } from './state';

interface OverlayProps {
  services: Services;
  switches: Switches;
  /** The app. */
  children?: ReactNode;
}

/** A bar above the app. It takes room of its own, so it covers nothing. */
export function Overlay({
  services,
  switches,
  children,
}: OverlayProps): ReactElement {
  const { open, signedIn } = useStore(overlayState);

  return (
    <SafeAreaProvider>
      <SafeAreaView edges={['top']} style={styles.overlay} testID="dev-overlay">
        <TouchableOpacity
          accessibilityRole="button"
          aria-label="Dev tools"
          aria-expanded={open}
          hitSlop={{ top: 20 }}
          onPress={() => overlayState.setState({ open: !open })}
          style={styles.bar}
        >
          <Text style={styles.barText}>Dev tools {open ? '▴' : '▾'}</Text>
        </TouchableOpacity>
        {(open || signedIn === false) && (
          <ScrollView>
            <Logins apiUrl={services.apiUrl} />
            {open && <Controls switches={switches} push={services.push} />}
          </ScrollView>
        )}
      </SafeAreaView>
      <View style={styles.app}>{children}</View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  overlay: { maxHeight: '47%', backgroundColor: GREY },
  bar: { minHeight: 24, alignItems: 'center', justifyContent: 'center' },
  barText: { color: WHITE, fontSize: 12, fontWeight: '600' },
  app: { flex: 1 },
});
