import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsEditable } from '@/hooks/flows/useFlows';
import { useShown } from '@/hooks/useShown';
import { searchableText } from '@/rules/flows/search';
import type { Flow } from '@/rules/schemas/flow';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { ListOrdered, Lock, Plus, Users } from '../icons';
import { FlowCard } from './FlowCard';
import { FlowDrafts } from './FlowDrafts';
import { FlowList } from './FlowList';

export function OwnFlows({ onCreate }: { onCreate: () => void }): ReactElement {
  const { t } = useTranslation();
  const flows = useShown((data) => data.flows);

  return (
    <FlowList
      data={flows}
      textOf={searchableText}
      renderItem={({ item }) => <OwnFlowCard flow={item} />}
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
