import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { Icon } from '../Icon';
import type { Glyph } from '../icons';
import { Text } from '../Text';

interface SwitchRowProps {
  icon: Glyph;
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  /** A remark under it. */
  children?: ReactNode;
}

export function SwitchRow({
  icon,
  label,
  on,
  onChange,
  children,
}: SwitchRowProps): ReactElement {
  const { fill, line, white } = usePalette();
  return (
    <View>
      <View className="min-h-[52px] flex-row items-center gap-3 py-2">
        <Icon of={icon} />
        <Text aria-hidden className="flex-1">
          {label}
        </Text>
        <Switch
          // The native switch ignores aria-label.
          accessibilityLabel={label}
          value={on}
          onValueChange={onChange}
          hitSlop={12}
          trackColor={{ true: fill, false: line }}
          thumbColor={white}
        />
      </View>
      <View className="items-start pl-8">{children}</View>
    </View>
  );
}
