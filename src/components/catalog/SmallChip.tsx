import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useChosenLook } from '@/hooks/useChosenLook';
import { useOneTap } from '@/hooks/useOneTap';
import { Icon } from '../Icon';
import type { Glyph } from '../icons';
import { Text } from '../Text';

interface SmallChipProps {
  label: string;
  spokenLabel?: string;
  icon: Glyph;
  /** A filter that is on. Its icon comes last. */
  chosen?: boolean;
  onPress: () => void;
}

/** A low chip in a full-size target, for the rows above the grid. */
export function SmallChip({
  label,
  spokenLabel,
  icon,
  chosen,
  onPress,
}: SmallChipProps): ReactElement {
  const { frame, ink } = useChosenLook();
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      onPress={useOneTap(onPress)}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
    >
      <View
        className={clsx(
          'items-center gap-1.5 rounded border-2 px-2.5 py-1.5',
          chosen ? `flex-row-reverse ${frame}` : 'flex-row border-line'
        )}
      >
        <Icon of={icon} tone={chosen ? ink : 'muted'} size={14} />
        <Text variant="tag" tone={chosen ? ink : 'ink'} className="shrink">
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
