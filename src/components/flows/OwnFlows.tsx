import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsEditable } from '@/hooks/flows/useFlows';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useShown } from '@/hooks/useShown';
import type { Flow } from '@/rules/schemas/flow';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListOrdered, Lock, Plus, Users } from '../icons';
import { List } from '../List';
import { FlowCard } from './FlowCard';
import { FlowDrafts } from './FlowDrafts';

export function OwnFlows({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const flows = useShown((data) => data.flows);

  return (
    <List
      data={flows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <OwnFlowCard flow={item} />}
      refreshControl={usePullToRefresh()}
      ListHeaderComponent={FlowDrafts}
      ListEmptyComponent={
        <EmptyState
          icon={ListOrdered}
          title={t('flows.empty')}
          body={t('flows.emptyBody')}
        >
          <Button icon={Plus} label={t('flows.create')} onPress={onCreate} />
        </EmptyState>
      }
    />
  );
}

function OwnFlowCard({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const editable = useIsEditable(flow.id);
  const count = flow.share_count;
  const sharing =
    count > 0
      ? { text: t('flows.sharedWith', { count }), icon: Users }
      : undefined;

  return (
    <FlowCard
      flow={flow}
      remark={editable ? sharing : { text: t('flows.viewOnly'), icon: Lock }}
      onPress={() => router.navigate(`/flow/${flow.id}`)}
    />
  );
}
