import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HiddenMatches } from '@/hooks/catalog/usePoseSearch';
import { useShown } from '@/hooks/useShown';
import type { PoseFilter } from '@/rules/search/filter';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { SearchX } from '../icons';

interface NoMatchesProps {
  /** Favorites were asked for, and nothing was typed. */
  favoritesOnly: boolean;
  hidden: HiddenMatches | undefined;
  onFilter: (filter: PoseFilter) => void;
  onClear: () => void;
  /** Further ways on. */
  children: ReactNode;
}

export function NoMatches({
  favoritesOnly,
  hidden,
  onFilter,
  onClear,
  children,
}: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const hasFavorites = useShown(({ progress }) =>
    Object.values(progress).some(({ is_favorite }) => is_favorite)
  );
  const aboutFavorites = hasFavorites
    ? t('catalog.noFavoritesHere')
    : t('catalog.noFavorites');

  return (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noMatches')}
      body={favoritesOnly ? aboutFavorites : undefined}
    >
      {hidden && (
        <Button
          label={t(`catalog.${hidden.where}`, { count: hidden.count })}
          onPress={() => onFilter(hidden.filter)}
        />
      )}
      {children}
      <Button
        variant="secondary"
        label={t('catalog.clearFilters')}
        onPress={onClear}
      />
    </EmptyState>
  );
}
