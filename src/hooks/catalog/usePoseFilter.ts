import { useMemo, useState } from 'react';
import type { Difficulty, Pose } from '@/rules/schemas/pose';
import { createPoseSearch, type PoseMatch } from '@/rules/search';
import { suggestQuery } from '@/rules/search/suggestion';
import { useLanguage } from '../useLanguage';
import { usePoses } from '../poses/usePoses';
import { useShown } from '../useShown';

export interface PoseFilter {
  query: string;
  /** None means all. */
  levels: Difficulty[];
  favoritesOnly: boolean;
}

export const NO_FILTER: PoseFilter = {
  query: '',
  levels: [],
  favoritesOnly: false,
};

/** The one change to the filter that would find something. */
export type SearchHelp =
  | { kind: 'otherLevels' | 'notFavorites'; count: number }
  | { kind: 'spelling'; query: string };

interface FilteredPoses {
  filter: PoseFilter;
  change: (change: Partial<PoseFilter>) => void;
  matches: readonly PoseMatch[];
  help: SearchHelp | undefined;
}

export function usePoseFilter(): FilteredPoses {
  const poses = usePoses();
  const language = useLanguage();
  // Never deferred: FlashList drops layouts as it renders, and throws if that render is paused.
  const [filter, setFilter] = useState(NO_FILTER);
  // Read only when it filters, so that a heart does not otherwise re-render the grid.
  const progress = useShown((data) =>
    filter.favoritesOnly ? data.progress : undefined
  );
  const search = useMemo(
    () => createPoseSearch(poses, language),
    [poses, language]
  );

  const found = useMemo(() => {
    const { query, levels } = filter;
    const isWanted = (pose: Pose): boolean =>
      !progress || progress[pose.id]?.is_favorite === true;
    const matches = search(query, levels).filter(({ pose }) => isWanted(pose));

    function findHelp(): SearchHelp | undefined {
      if (query.trim() === '') return undefined;
      const anywhere = search(query);
      const inOtherLevels = anywhere.filter(({ pose }) => isWanted(pose));
      if (inOtherLevels.length > 0)
        return { kind: 'otherLevels', count: inOtherLevels.length };
      if (anywhere.length > 0)
        return { kind: 'notFavorites', count: anywhere.length };

      const suggestion = suggestQuery(poses, language, query);
      return suggestion ? { kind: 'spelling', query: suggestion } : undefined;
    }

    return { matches, help: matches.length === 0 ? findHelp() : undefined };
  }, [filter, search, progress, poses, language]);

  return {
    filter,
    ...found,
    change: (change) => setFilter((before) => ({ ...before, ...change })),
  };
}
