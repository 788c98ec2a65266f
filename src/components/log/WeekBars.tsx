import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A bar with one entry still shows above its edge. */
const LEAST_HEIGHT = 6;

/** A bar for each week, the busiest as high as `height`. */
export function WeekBars({
  counts,
  height,
}: {
  counts: number[];
  height: number;
}): ReactElement {
  const most = Math.max(...counts);
  return (
    <View
      aria-hidden
      style={{ height, gap: height / 14 }}
      className="flex-row items-end"
    >
      {counts.map((count, week) =>
        count === 0 ? (
          <View key={week} className="h-0.5 flex-1 bg-line" />
        ) : (
          <View
            key={week}
            style={{ height: Math.max(LEAST_HEIGHT, (height * count) / most) }}
            className="flex-1 border-b-[3px] border-edge bg-fill"
          />
        )
      )}
    </View>
  );
}
