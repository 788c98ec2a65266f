import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '@/hooks/sharing/useInbox';
import { searchableText } from '@/rules/flows/search';
import type { ReceivedShare } from '@/rules/schemas/share';
import { EmptyState } from '../EmptyState';
import { FlowCard } from '../flows/FlowCard';
import { FlowList } from '../flows/FlowList';
import { Users } from '../icons';
import { LeftOutShares } from './LeftOutShares';

function textOf({ flow, sender_name }: ReceivedShare): string {
  return searchableText(flow, sender_name);
}

export function ReceivedFlows(): ReactElement {
  const { t } = useTranslation();
  const { shares } = useInbox();

  return (
    <FlowList
      data={shares}
      textOf={textOf}
      renderItem={({ item }) => (
        <FlowCard
          flow={item.flow}
          remark={{ text: t('shared.from', { name: item.sender_name }) }}
          onPress={() => router.navigate(`/shared/${item.id}`)}
        />
      )}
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
