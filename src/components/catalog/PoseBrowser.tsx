import type { FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type TextInput } from 'react-native';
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

export interface PoseBrowserHandle {
  /** Empties the field and keeps it focused. Without a query it does nothing. */
  readyForNextName: () => void;
}

interface PoseBrowserProps {
  /** The screen's header, given the live count to place. */
  header?: (count: ReactNode) => ReactNode;
  /** Keep its identity stable, or every card re-renders with the screen. */
  onPress: (pose: Pose) => void;
  /** Turns on picking: the ids picked so far, in order, with any repeats. */
  picked?: readonly string[];
  /** Leads the grid while nothing is typed. */
  suggestions?: ReactElement;
  /** A further way on when nothing matches what was typed. */
  noMatchAction?: (query: string) => ReactNode;
  ref?: Ref<PoseBrowserHandle>;
}

/** Search, filters and the grid. The Catalog and "Add poses" are both this. */
export function PoseBrowser({
  header,
  onPress,
  picked,
  suggestions,
  noMatchAction,
  ref,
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

  const query = filter.query.trim();
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => ({
    readyForNextName() {
      if (filter.query === '') return;
      change({ query: '' });
      field.current?.focus();
    },
  }));

  function pickFirstMatch(): void {
    if (query && matches[0]) onPress(matches[0].pose);
  }

  return (
    <>
      {header?.(
        loaded && (
          <Announcement variant="small" tone="muted">
            {t('catalog.count', { count: matches.length })}
          </Announcement>
        )
      )}
      <PoseFilters
        filter={filter}
        onChange={change}
        fieldRef={field}
        onEnter={picked && pickFirstMatch}
      />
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
                    pickedAs={picked && placesAmong(picked, pose)}
                  />
                </View>
              ))}
            </View>
          )}
          ListEmptyComponent={
            <NoMatches filter={filter} help={help} onChange={change}>
              {query !== '' && noMatchAction?.(query)}
            </NoMatches>
          }
          ListHeaderComponent={query ? undefined : suggestions}
          contentContainerStyle={GRID_PADDING}
          refreshControl={refreshControl}
        />
      </Loaded>
    </>
  );
}

/** "1, 4" for a pose picked first and fourth. As text, so that other cards do not re-render. */
function placesAmong(picked: readonly string[], pose: Pose): string {
  return picked.flatMap((id, at) => (id === pose.id ? at + 1 : [])).join(', ');
}
