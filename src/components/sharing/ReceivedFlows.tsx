import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '@/hooks/sharing/useInbox';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { EmptyState } from '../EmptyState';
import { FlowCard } from '../flows/FlowCard';
import { Users } from '../icons';
import { List } from '../List';
import { LeftOutShares } from './LeftOutShares';

export function ReceivedFlows(): ReactElement {
  const { t } = useTranslation();
  const shares = useInbox();

  return (
    <List
      data={shares}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <FlowCard
          flow={item.flow}
          remark={{ text: t('shared.from', { name: item.sender_name }) }}
          onPress={() => router.navigate(`/shared/${item.id}`)}
        />
      )}
      refreshControl={usePullToRefresh()}
      ListFooterComponent={LeftOutShares}
      ListEmptyComponent={
        <EmptyState
          icon={Users}
          title={t('shared.empty')}
          body={t('shared.emptyBody')}
        />
      }
    />
  );
}
