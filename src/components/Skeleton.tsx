import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

const SHAPES = {
  grid: { count: 6, card: 'h-52 basis-1/4 grow justify-end' },
  covers: { count: 2, card: 'h-56 w-full justify-end' },
  rows: { count: 3, card: 'h-20 w-full justify-center' },
};

export type SkeletonShape = keyof typeof SHAPES;

/** The outline of what is loading. */
export function Skeleton({ shape }: { shape: SkeletonShape }): ReactElement {
  const { t } = useTranslation();
  const { count, card } = SHAPES[shape];

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-row flex-wrap gap-3"
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={`gap-2 rounded border border-line bg-panel p-3 ${card}`}
        >
          <View className="h-3.5 w-2/3 rounded-sm bg-line" />
          <View className="h-3 w-2/5 rounded-sm bg-line/60" />
        </View>
      ))}
    </View>
  );
}
