import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { TabHeader } from '@/components/Header';
import { Bell } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { InboxRow } from '@/components/sharing/InboxRow';
import { LeftOutShares } from '@/components/sharing/LeftOutShares';
import { PushPrompt } from '@/components/sharing/PushPrompt';
import { TextButton } from '@/components/TextButton';
import { useAccount } from '@/context/AccountContext';
import { useNow } from '@/hooks/useNow';
import { useInbox } from '@/hooks/sharing/useInbox';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useProfile } from '@/hooks/useShown';
import type { ReceivedShare } from '@/rules/schemas/share';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const now = useNow();
  const address = useProfile().email;
  const { shares } = useInbox();
  const refreshControl = usePullToRefresh();
  const unreadIds = shares
    .filter((share) => !share.seen_at)
    .map(({ id }) => id);

  function groupOf(share: ReceivedShare): 'today' | 'earlier' {
    return dayjs(share.created_at).isBefore(now, 'day') ? 'earlier' : 'today';
  }

  function renderShare(
    share: ReceivedShare,
    previous: ReceivedShare | undefined
  ): ReactElement {
    const startsGroup = !previous || groupOf(previous) !== groupOf(share);
    return (
      <>
        {startsGroup && (
          <View className="py-2">
            <Section title={t(`inbox.${groupOf(share)}`)} />
          </View>
        )}
        <InboxRow share={share} />
      </>
    );
  }

  return (
    <Screen placement="tab">
      <TabHeader title={t('tabs.inbox')}>
        {unreadIds.length > 0 && (
          <TextButton
            label={t('inbox.markAllRead')}
            onPress={() => actions.inbox.see(unreadIds)}
          />
        )}
      </TabHeader>
      <Loaded topics={['inbox']} skeleton="rows">
        <List
          data={shares}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => renderShare(item, shares[index - 1])}
          refreshControl={refreshControl}
          ListEmptyComponent={
            <EmptyState
              icon={Bell}
              title={t('inbox.empty')}
              body={t('inbox.emptyBody', { address })}
            />
          }
          ListFooterComponent={
            <>
              <LeftOutShares />
              <PushPrompt />
            </>
          }
          ListFooterComponentStyle={{ paddingTop: 8 }}
        />
      </Loaded>
    </Screen>
  );
}
