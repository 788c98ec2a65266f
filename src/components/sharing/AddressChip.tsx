import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useOneTap } from '@/hooks/useOneTap';
import { likelyMeant } from '@/rules/sharing/typos';
import { Icon } from '../Icon';
import { CircleAlert, X } from '../icons';
import { Text } from '../Text';

interface AddressChipProps {
  /** An address, or a class. */
  name: string;
  /** Why it is red. */
  problem?: string;
  onEdit: (name: string) => void;
  onRemove: (name: string) => void;
}

/** A low chip with two full-size targets. A likely typo is marked in gold. */
export const AddressChip = memo(function AddressChip({
  name,
  problem,
  onEdit,
  onRemove,
}: AddressChipProps): ReactElement {
  const { t } = useTranslation();
  const doubt = likelyMeant(name) ? 'accent' : undefined;
  const alert = problem ? 'danger' : doubt;
  return (
    <View className="max-w-full flex-row">
      <View
        className={clsx(
          'absolute inset-x-0 inset-y-1 rounded border bg-ground',
          `border-${alert ?? 'line'}`
        )}
      />
      <Pressable
        role="button"
        aria-label={t('share.editChip', { name })}
        accessibilityHint={problem}
        onPress={useOneTap(() => onEdit(name))}
        className="min-h-11 min-w-[52px] shrink flex-row items-center gap-1.5 py-2 pl-2.5 active:opacity-60"
      >
        {alert && <Icon of={CircleAlert} tone={alert} size={14} />}
        <Text
          variant="small"
          tone={problem ? 'danger' : 'ink'}
          className="shrink"
        >
          {name}
        </Text>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('share.removeChip', { name })}
        onPress={useOneTap(() => onRemove(name))}
        className="-ml-2 min-h-11 w-11 items-center justify-center active:opacity-60"
      >
        <Icon of={X} tone="muted" size={14} />
      </Pressable>
    </View>
  );
});
