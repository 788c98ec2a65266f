import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, TouchableOpacity, View } from 'react-native';

// Not the app's theme, so nobody takes the overlay for the product. Both light
// and dark status bar text can be read on this grey.
export const GREY = '#646A73';
export const WHITE = '#FFFFFF';
const CHARCOAL = '#2A2E34';

interface RowProps {
  title: string;
  children: ReactNode;
}

export function Row({ title, children }: RowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text style={styles.title}>{title}</Text>
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

interface KeyProps {
  label: string;
  /** The accessible name, where the label needs its row to make sense. */
  name?: string;
  /** Makes the key one choice among its row's. */
  checked?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function Key({
  label,
  name = label,
  checked,
  disabled,
  onPress,
}: KeyProps): ReactElement {
  return (
    <TouchableOpacity
      accessibilityRole={checked === undefined ? 'button' : 'radio'}
      aria-label={name}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.key, checked && styles.checked, disabled && styles.off]}
    >
      <Text style={[styles.label, checked && styles.checkedLabel]}>
        {label}
      </Text>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 8, paddingBottom: 8 },
  title: { color: WHITE, fontSize: 12 },
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  key: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 4,
    backgroundColor: CHARCOAL,
  },
  checked: { backgroundColor: WHITE },
  off: { backgroundColor: GREY, borderColor: CHARCOAL, borderWidth: 1 },
  label: { color: WHITE, fontSize: 13, textAlign: 'center' },
  checkedLabel: { color: CHARCOAL, fontWeight: '600' },
});
