import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  NO_FILTER,
  type PoseFilter,
  type SearchHelp,
} from '@/hooks/catalog/usePoseFilter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchX } from '../icons';

interface NoMatchesProps {
  filter: PoseFilter;
  help: SearchHelp | undefined;
  onChange: (change: Partial<PoseFilter>) => void;
  children?: ReactNode;
}

/** Results never hold near misses, so this is where a near miss gets help. */
export function NoMatches({
  filter,
  help,
  onChange,
  children,
}: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const hasNoFavorites = filter.favoritesOnly && filter.query === '';

  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noMatches')}
      body={hasNoFavorites ? t('catalog.noFavorites') : undefined}
    >
      {help?.kind === 'spelling' && (
        <Button
          label={t('catalog.didYouMean', { name: help.query })}
          onPress={() => onChange({ ...NO_FILTER, query: help.query })}
        />
      )}
      {help?.kind === 'otherLevels' && (
        <Button
          label={t('catalog.inOtherLevels', { count: help.count })}
          onPress={() => onChange({ levels: [] })}
        />
      )}
      {help?.kind === 'notFavorites' && (
        <Button
          label={t('catalog.outsideFavorites', { count: help.count })}
          onPress={() => onChange({ ...NO_FILTER, query: filter.query })}
        />
      )}
      {children}
      <Button
        variant="secondary"
        label={t('catalog.clearFilters')}
        onPress={() => onChange(NO_FILTER)}
      />
    </EmptyState>
  );
}
