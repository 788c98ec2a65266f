import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { usePoseFilter } from '@/hooks/catalog/usePoseFilter';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTextScale } from '@/hooks/useTextScale';
import type { Pose } from '@/rules/schemas/pose';
import type { PoseMatch } from '@/rules/search';
import { Announcement } from '../Announcement';
import { List } from '../List';
import { Loaded } from '../Loaded';
import { NoMatches } from './NoMatches';
import { PoseCard } from './PoseCard';
import { PoseFilters } from './PoseFilters';

/** Each card brings 6 of the 16-point gutter. */
const GRID_PADDING = { paddingHorizontal: 10, paddingBottom: 10 };
const CARD_WIDTH = 175;

interface PoseBrowserProps {
  /** The screen's header, given the live count to place. */
  header: (count: ReactNode) => ReactNode;
  /** Keep its identity stable, or every card re-renders with the screen. */
  onPress: (pose: Pose) => void;
  /** Turns on multi-select: the ids picked so far, in order. */
  picked?: readonly string[];
}

/** Search, filters and the grid. The Catalog and "Add poses" are both this. */
export function PoseBrowser({
  header,
  onPress,
  picked,
}: PoseBrowserProps): ReactElement {
  const { t } = useTranslation();
  const { filter, change, matches, help } = usePoseFilter();
  const loaded = !useMissingTopic(['catalog']);
  const refreshControl = usePullToRefresh();
  const { width } = useWindowDimensions();
  const cardWidth = CARD_WIDTH * useTextScale();
  const columns = Math.max(1, Math.round(width / cardWidth));
  // FlashList's own grid keeps a row's old height when its cards change, and they overlap.
  const rows = Array.from(
    { length: Math.ceil(matches.length / columns) },
    (_, row) => matches.slice(row * columns, (row + 1) * columns)
  );

  const grid = useRef<FlashListRef<PoseMatch[]>>(null);
  useEffect(() => {
    grid.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <>
      {header(
        loaded && (
          <Announcement variant="small" tone="muted">
            {t('catalog.count', { count: matches.length })}
          </Announcement>
        )
      )}
      <PoseFilters filter={filter} onChange={change} />
      <Loaded topics={['catalog']} skeleton="grid">
        <List
          ref={grid}
          data={rows}
          renderItem={({ item: row }) => (
            <View className="flex-row">
              {row.map(({ pose, matchedName }, column) => (
                <View key={column} style={{ width: `${100 / columns}%` }}>
                  <PoseCard
                    pose={pose}
                    matchedName={matchedName}
                    query={filter.query}
                    onPress={onPress}
                    pickedAs={picked && picked.indexOf(pose.id) + 1}
                  />
                </View>
              ))}
            </View>
          )}
          ListEmptyComponent={
            <NoMatches filter={filter} help={help} onChange={change} />
          }
          contentContainerStyle={GRID_PADDING}
          refreshControl={refreshControl}
        />
      </Loaded>
    </>
  );
}
