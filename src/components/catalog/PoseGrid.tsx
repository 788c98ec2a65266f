import type { FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useTextScale } from '@/hooks/useTextScale';
import type { Pose } from '@/rules/schemas/pose';
import type { PoseMatch } from '@/rules/search';
import { List } from '../List';
import { PoseCard } from './PoseCard';

const GUTTERS = 32;
const GAP = 8;
/** At the usual text size. Three fit from 360 points on. */
const NARROWEST_CARD = 104;

interface PoseGridProps {
  matches: readonly PoseMatch[];
  query: string;
  picked?: readonly string[];
  onPress: (pose: Pose) => void;
  header: ReactElement;
  footer: ReactNode;
  empty: ReactElement;
  ref: Ref<FlashListRef<PoseMatch[]>>;
}

export function PoseGrid({
  matches,
  query,
  picked,
  onPress,
  header,
  footer,
  empty,
  ref,
}: PoseGridProps): ReactElement {
  const room = useWindowDimensions().width - GUTTERS + GAP;
  // Cards grow less than their text, or one pose would fill the screen.
  const narrowest = NARROWEST_CARD * Math.sqrt(useTextScale());
  const columns = Math.max(1, Math.floor(room / (narrowest + GAP)));
  // FlashList's own grid keeps a row's old height when its cards change, and they overlap.
  const rows = Array.from(
    { length: Math.ceil(matches.length / columns) },
    (_, row) => matches.slice(row * columns, (row + 1) * columns)
  );

  return (
    <List
      ref={ref}
      data={rows}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-2 pb-2">
          {row.map(({ pose, matchedName, note, close }, column) => (
            <PoseCard
              key={column}
              pose={pose}
              matchedName={matchedName}
              note={note}
              query={close && !note ? '' : query}
              width={room / columns - GAP}
              onPress={onPress}
              pickedAs={picked && placesAmong(picked, pose)}
              repeats={picked !== undefined && query === ''}
            />
          ))}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={<View>{footer}</View>}
      ListEmptyComponent={empty}
      refreshControl={usePullToRefresh()}
    />
  );
}

/** "1, 4" for a pose picked first and fourth. As text, so that other cards do not re-render. */
function placesAmong(picked: readonly string[], pose: Pose): string {
  return picked.flatMap((id, at) => (id === pose.id ? at + 1 : [])).join(', ');
}
