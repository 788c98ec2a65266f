import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Reminder } from '@/components/log/Reminder';
import { PoseRow } from '@/components/poses/PoseRow';
import { STATUS_ICONS } from '@/components/poses/statusIcons';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { browseCatalog } from '@/hooks/catalog/browseCatalog';
import { usePoses } from '@/hooks/poses/usePoses';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useShown } from '@/hooks/useShown';
import { posesWithStatus } from '@/rules/training/dashboard';
import { STATUSES } from '@/rules/schemas/progress';

const TOPICS = ['catalog', 'progress'] as const;

/** The poses behind one of Home's counts. */
export default function StatusScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ status: string }>();
  const status =
    STATUSES.find((known) => known === params.status) ?? 'learning';
  const poses = posesWithStatus(
    usePoses(),
    useShown((data) => data.progress),
    status
  );

  return (
    <Screen>
      <Header title={t(`status.${status}`)} />
      <Loaded topics={TOPICS} skeleton="rows">
        <List
          data={poses}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PoseRow
              poseId={item.id}
              detail={t(`difficulty.${item.difficulty}`)}
            >
              <Reminder poseId={item.id} />
            </PoseRow>
          )}
          refreshControl={usePullToRefresh()}
          ListHeaderComponent={
            poses.length === 0 ? null : (
              <Text variant="small" tone="muted" className="pb-2">
                {t('catalog.count', { count: poses.length })}
              </Text>
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon={STATUS_ICONS[status]}
              title={t('home.noneWithStatus')}
              body={t('home.noChanges')}
            >
              <Button label={t('home.browse')} onPress={browseCatalog} />
            </EmptyState>
          }
        />
      </Loaded>
    </Screen>
  );
}
