import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DangerDialog } from '@/components/DangerDialog';
import { EmptyState } from '@/components/EmptyState';
import { FlowRow } from '@/components/flows/FlowRow';
import { OwnFlowGone } from '@/components/flows/OwnFlowGone';
import { Header } from '@/components/Header';
import { Icon } from '@/components/Icon';
import { ChevronRight, Reply as ReplyArrow } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { ReplyCard } from '@/components/sharing/ReplyCard';
import { useAccount } from '@/context/AccountContext';
import { useFlow } from '@/hooks/flows/useFlows';
import { useReport } from '@/hooks/sharing/useReport';
import { useReplies } from '@/hooks/sharing/useReplies';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { whenOnline } from '@/hooks/useOnline';
import type { Flow } from '@/rules/schemas/flow';
import type { Reply } from '@/rules/schemas/reply';
import { answered, unreadIds } from '@/rules/sharing/inbox';

export default function RepliesScreen(): ReactElement {
  const flow = useFlow(useLocalSearchParams<{ id: string }>().id);
  useFreshTopic('flows');
  return flow ? <Replies flow={flow} /> : <OwnFlowGone />;
}

function Replies({ flow }: { flow: Flow }): ReactElement {
  const { t } = useTranslation();
  const report = useReport(useAccount().api.reportReply);
  const replies = useReplies(flow);
  const [reporting, setReporting] = useState<Reply>();
  useMarkedRead(replies);

  return (
    <Screen>
      <Header title={t('replies.title')} />
      <Loaded topics={['inbox']} skeleton="rows">
        <List
          data={replies}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <ReplyCard
              reply={item}
              items={flow.items}
              onReport={() => whenOnline(() => setReporting(item))}
            />
          )}
          ListHeaderComponent={
            <FlowRow
              flow={flow}
              lead={t('replies.answered', answered(flow, replies))}
              onPress={() => router.dismissTo(`/flow/${flow.id}`)}
            >
              <Icon of={ChevronRight} tone="muted" size={18} />
            </FlowRow>
          }
          ListEmptyComponent={
            <EmptyState icon={ReplyArrow} title={t('replies.empty')} />
          }
        />
      </Loaded>
      {reporting && (
        <DangerDialog
          title={t('replies.reportTitle')}
          body={t('replies.reportBody', { name: reporting.sender_name })}
          confirmLabel={t('shared.report.action')}
          onConfirm={() => report(reporting.id)}
          onClose={() => setReporting(undefined)}
        />
      )}
    </Screen>
  );
}

function useMarkedRead(replies: Reply[]): void {
  const { actions } = useAccount();
  const isInView = useIsFocused();
  // A reply too old for the inbox stays unread in this list, and must not be marked at each render.
  const marked = useRef(new Set<string>());

  useEffect(() => {
    const ids = unreadIds(replies).filter((id) => !marked.current.has(id));
    if (!isInView || ids.length === 0) return;
    for (const id of ids) marked.current.add(id);
    actions.inbox.see([], ids);
  }, [actions, isInView, replies]);
}
