import { useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { ChartColumn } from '@/components/icons';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { describeDay } from '@/components/log/describeDay';
import { EntryRow } from '@/components/log/EntryRow';
import { LogClassButton } from '@/components/log/LogButton';
import { MonthSummary } from '@/components/log/MonthSummary';
import { StrandedDrafts } from '@/components/log/StrandedDrafts';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useEntries } from '@/hooks/log/useLog';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useToday } from '@/hooks/useNow';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { LogEntry } from '@/rules/schemas/log';
import { underDays } from '@/rules/training/log';

/** The whole log, or with `pose` only that pose's entries. */
export default function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const { pose } = useLocalSearchParams<{ pose?: string }>();
  const poseName = usePoseName(usePose(pose));
  const entries = useEntries(pose);
  const rows = useMemo(() => underDays(entries), [entries]);
  useFreshTopic('log');

  return (
    <Screen footer={<LogClassButton className="flex-1" />}>
      <Header title={pose ? poseName : t('log.title')} />
      <Loaded topics={['log', 'catalog', 'progress']} skeleton="rows">
        <List
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          renderItem={renderRow}
          refreshControl={usePullToRefresh()}
          ListHeaderComponent={
            <>
              {!pose && rows.length > 0 && <MonthSummary />}
              {!pose && <StrandedDrafts />}
            </>
          }
          ListEmptyComponent={
            <EmptyState
              icon={ChartColumn}
              title={t('log.empty')}
              body={t('log.emptyBody')}
            />
          }
        />
      </Loaded>
    </Screen>
  );
}

function renderRow({ item }: { item: string | LogEntry }): ReactElement {
  return typeof item === 'string' ? (
    <DayHeading day={item} />
  ) : (
    <EntryRow entry={item} />
  );
}

function DayHeading({ day }: { day: string }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Text role="heading" variant="label" tone="muted" className="py-2">
      {describeDay(day, useToday(), i18n)}
    </Text>
  );
}
