import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Pose } from '@/rules/schemas/pose';
import { createPoseSearch, type PoseMatch } from '@/rules/search';
import {
  isFiltering,
  NO_FILTER,
  passesFilter,
  type PoseFilter,
} from '@/rules/search/filter';
import type { TextByPose } from '@/rules/search/names';
import { usePoses } from '../poses/usePoses';
import { useLanguage } from '../useLanguage';
import { useShown } from '../useShown';

/** Better matches than those listed, which a looser filter would show. */
export interface HiddenMatches {
  where: 'inOtherLevels' | 'withoutFilters';
  count: number;
  filter: PoseFilter;
}

export interface SearchResults {
  matches: readonly PoseMatch[];
  hidden?: HiddenMatches;
}

/** A heart or a status re-renders its caller only by moving a pose in or out of the filter. */
export function usePoseSearch(
  query: string,
  filter: PoseFilter
): SearchResults {
  const poses = usePoses();
  const language = useLanguage();
  const isTyped = query.trim() !== '';
  const ownNames = useOwnText('own_name');
  // Without a query, saving a note need not disturb the grid under the pose's screen.
  const notes = useOwnText(isTyped ? 'note' : undefined);
  const search = useMemo(
    () => createPoseSearch(poses, language, ownNames),
    [poses, language, ownNames]
  );
  const anyLevel = useMemo(() => ({ ...filter, levels: [] }), [filter]);
  const isWanted = useFilter(poses, filter);
  const isWantedAtAnyLevel = useFilter(poses, anyLevel);

  return useMemo(() => {
    const matches = search(query, { isWanted, notes });
    if (!isTyped || !isWanted || areByName(matches)) return { matches };

    const looser = [
      { where: 'inOtherLevels', filter: anyLevel, test: isWantedAtAnyLevel },
      { where: 'withoutFilters', filter: NO_FILTER, test: undefined },
    ] as const;
    const hidden = looser
      .map(({ test, ...way }) => {
        const others = search(query, { isWanted: test, notes });
        const areBetter = matches.length === 0 || areByName(others);
        return { ...way, count: areBetter ? others.length : 0 };
      })
      .find(({ count }) => count > 0);
    return { matches, hidden };
  }, [search, query, isTyped, notes, isWanted, isWantedAtAnyLevel, anyLevel]);
}

function areByName(matches: readonly PoseMatch[]): boolean {
  return matches.some(({ close }) => !close);
}

function useOwnText(field: 'own_name' | 'note' | undefined): TextByPose {
  return useShown(
    useShallow(({ progress }) =>
      Object.fromEntries(
        Object.values(progress).flatMap((row) =>
          field && row[field] ? [[row.pose_id, row[field]]] : []
        )
      )
    )
  );
}

/** Whether a pose passes the filter. Undefined while all do. */
function useFilter(
  poses: readonly Pose[],
  filter: PoseFilter
): ((pose: Pose) => boolean) | undefined {
  const passing = useShown(
    useShallow(({ progress }) =>
      isFiltering(filter)
        ? poses.filter((pose) => passesFilter(pose, filter, progress[pose.id]))
        : undefined
    )
  );
  return useMemo(() => {
    const wanted = new Set(passing);
    return passing && ((pose: Pose) => wanted.has(pose));
  }, [passing]);
}
