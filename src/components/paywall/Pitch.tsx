import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LOCKS, type Locked } from '@/navigation/paywall';
import { usePose, usePoseName, usePoses } from '@/hooks/poses/usePoses';
import { canUsePose } from '@/rules/plans';
import { Icon } from '../Icon';
import { History, LayoutGrid, ListOrdered, Send, Star } from '../icons';
import { Text } from '../Text';

const BENEFITS = [
  { name: 'catalog', icon: LayoutGrid },
  { name: 'flows', icon: ListOrdered },
  { name: 'progress', icon: Star },
  { name: 'log', icon: History },
  { name: 'sharing', icon: Send },
] as const;

/** Why the thing that was tapped is locked. */
export function Pitch({ locked }: { locked: Locked }): ReactElement {
  const { t } = useTranslation();
  const pose = usePose(locked.pose);
  const name = usePoseName(pose);
  const count = usePoses().filter(
    ({ difficulty }) => !canUsePose('free', difficulty)
  ).length;
  // A link can name any lock, or none.
  const lock = LOCKS.find((known) => known === locked.lock) ?? 'general';

  return (
    <View className="pt-4">
      <Text role="heading" variant="title">
        Lyrid{' '}
        <Text variant="title" tone="accent">
          {t('paywall.premium')}
        </Text>
      </Text>
      <Text tone="muted">
        {pose
          ? t('paywall.why.pose', { name, count })
          : t(`paywall.why.${lock}`)}
      </Text>
    </View>
  );
}

export function Benefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      {BENEFITS.map((benefit) => (
        <View key={benefit.name} className="flex-row items-center gap-3">
          <Icon of={benefit.icon} tone="accent" />
          <Text className="flex-1">
            {t(`paywall.benefits.${benefit.name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
