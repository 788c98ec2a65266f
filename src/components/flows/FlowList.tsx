import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { matcherFor } from '@/rules/flows/search';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchX } from '../icons';
import { List } from '../List';
import { SearchField } from '../SearchField';

/** Fewer flows than this are found by eye. */
const SEARCH_FROM = 10;

interface FlowListProps<Row> extends FlashListProps<Row> {
  data: readonly Row[];
  /** A row's `searchableText`. Keep its identity stable. */
  textOf: (row: Row) => string;
}

/** The user's own or received flows, under a search field once there are many. */
export function FlowList<Row extends { id: string }>({
  data,
  textOf,
  ListEmptyComponent,
  ...list
}: FlowListProps<Row>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const isSearching = query !== '';
  const texts = useMemo(
    () => (isSearching ? data.map((row) => textOf(row)) : []),
    [data, textOf, isSearching]
  );
  const matches = texts.map(matcherFor(query));
  const clear = (): void => setQuery('');

  const noMatches = (
    <EmptyState icon={SearchX} title={t('flows.noMatches')}>
      <Button variant="secondary" label={t('flows.showAll')} onPress={clear} />
    </EmptyState>
  );

  return (
    <>
      {(data.length >= SEARCH_FROM || isSearching) && (
        <SearchField
          label={t('flows.search')}
          placeholder={t('flows.search')}
          value={query}
          onChangeText={setQuery}
          onClear={clear}
          className="px-4 pb-3"
        />
      )}
      <List
        data={isSearching ? data.filter((_, index) => matches[index]) : data}
        keyExtractor={({ id }) => id}
        refreshControl={usePullToRefresh()}
        ListEmptyComponent={isSearching ? noMatches : ListEmptyComponent}
        {...list}
      />
    </>
  );
}
