import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePoses } from '@/hooks/poses/usePoses';
import { useShown } from '@/hooks/useShown';
import { useIsCramped } from '@/hooks/useTextScale';
import { posesWithStatus } from '@/rules/training/dashboard';
import { STATUSES } from '@/rules/schemas/progress';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { STATUS_ICONS } from '../poses/statusIcons';
import { Text } from '../Text';

export function StatusCounts(): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const poses = usePoses();
  const progress = useShown((data) => data.progress);

  return (
    <View className="flex-row flex-wrap gap-2">
      {STATUSES.map((status) => {
        const count = posesWithStatus(poses, progress, status).length;
        const name = t(`status.${status}`);
        return (
          <Card
            key={status}
            label={`${name}, ${t('catalog.count', { count })}`}
            onPress={() => router.navigate(`/status/${status}`)}
            className={cramped ? 'grow' : 'min-w-[30%] grow'}
          >
            <View className="px-2 py-3">
              <View className="flex-row items-center justify-between gap-0.5">
                <Text variant="title" tone={status}>
                  {count}
                </Text>
                <Icon of={STATUS_ICONS[status]} tone={status} size={18} />
              </View>
              <Text variant="small" tone="muted">
                {name}
              </Text>
            </View>
            <View className={`h-1 bg-${status}`} />
          </Card>
        );
      })}
    </View>
  );
}
