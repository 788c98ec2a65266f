import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { OpenDraft } from './useFlowDraft';

/** Time for new rows to be drawn and measured. */
const LAYOUT_MS = 100;

/**
 * Scrolls to the last step that was added here, once the editor is in view. One
 * from another phone moves nothing. Gives the list's `onScrollToIndexFailed`.
 */
export function useScrollToAdded(
  list: RefObject<FlatList<FlowItem> | null>,
  items: FlowItem[],
  { saved }: OpenDraft
): FlatListProps<FlowItem>['onScrollToIndexFailed'] {
  const seen = useRef(items);

  const scrollSoon = useCallback(
    (index: number) =>
      setTimeout(() => {
        if (index < (list.current?.props.data?.length ?? 0))
          list.current?.scrollToIndex({ index, viewPosition: 0.8 });
      }, LAYOUT_MS),
    [list]
  );

  useFocusEffect(
    useCallback(() => {
      const known = [...seen.current, ...(saved()?.items ?? [])];
      const knownIds = new Set(known.map(({ id }) => id));
      const added = items.findLastIndex(({ id }) => !knownIds.has(id));
      seen.current = items;
      if (added !== -1) scrollSoon(added);
    }, [items, saved, scrollSoon])
  );

  // A long list draws its far rows only as it nears them.
  return ({ index, averageItemLength }) => {
    const offset = index * averageItemLength;
    list.current?.scrollToOffset({ offset, animated: false });
    scrollSoon(index);
  };
}
