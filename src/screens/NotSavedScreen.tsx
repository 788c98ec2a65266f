import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { CircleCheck, CloudUpload } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { NotSavedCard } from '@/components/shell/NotSavedCard';
import { Text } from '@/components/Text';
import { useOutbox, useWaitingEditCount } from '@/hooks/shell/useOutbox';

/** Every edit that the server refused, kept until the user decides. */
export default function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const rows = useOutbox(({ notSaved }) => notSaved);
  const count = useWaitingEditCount();

  return (
    <Screen>
      <Header title={t('notSaved.title')} />
      <Loaded topics={['catalog']} skeleton="rows">
        <List
          data={rows}
          keyExtractor={({ id }) => id}
          // With a key, so that a reused cell does not keep another row's open question.
          renderItem={({ item }) => <NotSavedCard key={item.id} row={item} />}
          ListHeaderComponent={
            rows.length > 0 ? (
              <Text tone="muted" className="pb-3">
                {t('notSaved.intro')}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState
              icon={count > 0 ? CloudUpload : CircleCheck}
              title={
                count > 0 ? t('sync.waiting', { count }) : t('sync.synced')
              }
            />
          }
        />
      </Loaded>
    </Screen>
  );
}
