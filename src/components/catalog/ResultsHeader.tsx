import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SearchResults } from '@/hooks/catalog/usePoseSearch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLanguage } from '@/hooks/useLanguage';
import type { PoseMatch } from '@/rules/search';
import { describedShape } from '@/rules/search/close/shapes';
import { withShape, NO_FILTER, type PoseFilter } from '@/rules/search/filter';
import { Search, SlidersHorizontal, X } from '../icons';
import { Text } from '../Text';
import { chosenOptions } from './filterOptions';
import { SmallChip } from './SmallChip';

interface ResultsHeaderProps {
  query: string;
  filter: PoseFilter;
  /** Undefined while the phone lacks the data. */
  results: SearchResults | undefined;
  onFilter: (filter: PoseFilter) => void;
  /** Puts a filter in place of the query. */
  onBrowse: (filter: PoseFilter) => void;
}

/** Says what the grid lists, and offers the ways to list more. */
export function ResultsHeader({
  query,
  filter,
  results,
  onFilter,
  onBrowse,
}: ResultsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const first = results?.matches[0];
  const hidden = first && results.hidden;

  return (
    <View className="min-h-[30px] flex-row flex-wrap items-center gap-x-2">
      {chosenOptions(filter).map(({ label, next }) => (
        <SmallChip
          key={label}
          chosen
          icon={X}
          label={t(label)}
          spokenLabel={t('catalog.removeFilter', { name: t(label) })}
          onPress={() => onFilter(next)}
        />
      ))}
      {hidden && (
        <SmallChip
          icon={Search}
          label={t(`catalog.${hidden.where}`, { count: hidden.count })}
          onPress={() => onFilter(hidden.filter)}
        />
      )}
      {first && !first.close && (
        <ShapeOffer query={query} filter={filter} onBrowse={onBrowse} />
      )}
      {results && <Count matches={results.matches} />}
    </View>
  );
}

/** "Backbend" is in one name, which would hide every other backbend. */
function ShapeOffer({
  query,
  filter,
  onBrowse,
}: Pick<ResultsHeaderProps, 'query' | 'filter' | 'onBrowse'>): ReactNode {
  const { t } = useTranslation();
  const shape = describedShape(query, useLanguage());
  if (!shape) return null;

  const name = chosenOptions(withShape(NO_FILTER, shape))
    .map(({ label }) => t(label))
    .join(', ');
  return (
    <SmallChip
      icon={SlidersHorizontal}
      label={t('catalog.shapeOffer', { name })}
      onPress={() => onBrowse(withShape(filter, shape))}
    />
  );
}

function Count({ matches }: { matches: readonly PoseMatch[] }): ReactElement {
  const { t } = useTranslation();
  const count = t('catalog.count', { count: matches.length });
  const [first] = matches;
  const title =
    first?.close && t(first.note ? 'catalog.inNotes' : 'catalog.closeMatches');
  useAnnouncement(title ? `${title}, ${count}` : count);

  if (!title)
    return (
      <Text
        role="heading"
        variant="small"
        tone="muted"
        className="grow py-1.5 text-right"
      >
        {count}
      </Text>
    );
  return (
    <View className="w-full flex-row flex-wrap items-center justify-between gap-x-2 py-2">
      <Text role="heading" variant="button" className="max-w-full">
        {title}
      </Text>
      <Text variant="small" tone="muted">
        {count}
      </Text>
    </View>
  );
}
