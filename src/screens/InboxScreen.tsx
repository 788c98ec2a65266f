import dayjs from 'dayjs';
import { useFocusEffect } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { Bell } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ReplyRow, ShareRow } from '@/components/sharing/InboxRow';
import { LeftOutShares } from '@/components/sharing/LeftOutShares';
import { PushPrompt } from '@/components/sharing/PushPrompt';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/context/AccountContext';
import { useNow } from '@/hooks/useNow';
import { useInbox } from '@/hooks/sharing/useInbox';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useProfile } from '@/hooks/useShown';
import {
  inboxEntries,
  unreadCount,
  unreadIds,
  type InboxEntry,
} from '@/rules/sharing/inbox';
import { hideToastOfKind } from '@/session/toast';

/** A banner from another screen would cover its own row here. */
function hideBanner(): void {
  hideToastOfKind('share');
}

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const now = useNow();
  const address = useProfile().email;
  const inbox = useInbox();
  const entries = useMemo(() => inboxEntries(inbox), [inbox]);
  const refreshControl = usePullToRefresh();
  useFocusEffect(hideBanner);

  function groupOf(entry: InboxEntry): 'today' | 'earlier' {
    return dayjs(entry.created_at).isBefore(now, 'day') ? 'earlier' : 'today';
  }

  function renderEntry(
    entry: InboxEntry,
    previous: InboxEntry | undefined
  ): ReactElement {
    const startsGroup = !previous || groupOf(previous) !== groupOf(entry);
    return (
      <>
        {startsGroup && (
          <View className="py-2">
            <Section title={t(`inbox.${groupOf(entry)}`)} />
          </View>
        )}
        <View className="mb-2">
          {'flow' in entry ? (
            <ShareRow share={entry} />
          ) : (
            <ReplyRow reply={entry} />
          )}
        </View>
      </>
    );
  }

  return (
    <Screen placement="tab">
      <TabHeader title={t('tabs.inbox')}>
        {unreadCount(inbox) > 0 && (
          <TextButton
            label={t('inbox.markAllRead')}
            onPress={() =>
              actions.inbox.see(
                unreadIds(inbox.shares),
                unreadIds(inbox.replies)
              )
            }
          />
        )}
      </TabHeader>
      <Loaded topics={['inbox']} skeleton="rows">
        <List
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) =>
            renderEntry(item, entries[index - 1])
          }
          refreshControl={refreshControl}
          ListHeaderComponent={PushPrompt}
          ListEmptyComponent={
            <EmptyState
              icon={Bell}
              title={t('inbox.empty')}
              body={t('inbox.emptyBody', { address })}
            />
          }
          ListFooterComponent={LeftOutShares}
          ListFooterComponentStyle={{ paddingTop: 8 }}
        />
      </Loaded>
    </Screen>
  );
}
