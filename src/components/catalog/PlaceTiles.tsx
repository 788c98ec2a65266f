import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { usePoses } from '@/hooks/poses/usePoses';
import { useChosenLook } from '@/hooks/useChosenLook';
import { useTextScale } from '@/hooks/useTextScale';
import { TAG_GROUPS } from '@/rules/schemas/pose';
import type { PoseFilter } from '@/rules/search/filter';
import { POSE_ASPECT } from '@/theme';
import { Icon } from '../Icon';
import { Check } from '../icons';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { tagOption } from './filterOptions';

/** The pose that pictures each place. If staff withdraw it, the easiest one there does. */
const EXAMPLES = {
  under: 'knee-hang',
  'on-bar': 'gazelle',
  inside: 'man-in-the-moon',
  'on-top': 'top-bar-sit',
};
const ROOM_FOR_FOUR = 320;

interface PlaceTilesProps {
  filter: PoseFilter;
  onChange: (filter: PoseFilter) => void;
}

export function PlaceTiles({
  filter,
  onChange,
}: PlaceTilesProps): ReactElement {
  const { t } = useTranslation();
  const poses = usePoses();
  const { frame, ink } = useChosenLook();
  const fitsFour =
    useWindowDimensions().width / useTextScale() >= ROOM_FOR_FOUR;

  return (
    <View className="flex-row flex-wrap gap-2">
      {TAG_GROUPS.place.map((place) => {
        const { label, isChosen, next } = tagOption(filter, place);
        const example =
          poses.find(({ slug }) => slug === EXAMPLES[place]) ??
          poses.find(({ tags }) => tags.includes(place));
        return (
          <Pressable
            key={place}
            role="checkbox"
            aria-checked={isChosen}
            onPress={() => onChange(next)}
            className={clsx(
              'min-h-11 grow overflow-hidden rounded border-2 active:opacity-60',
              fitsFour ? 'basis-1/5' : 'basis-2/5',
              isChosen ? frame : 'border-line bg-panel'
            )}
          >
            <View
              className="w-full bg-stage"
              style={{ aspectRatio: POSE_ASPECT }}
            >
              {example && <Picture mediaKey={example.thumb_key} />}
            </View>
            {isChosen && (
              <View className="absolute right-0 top-0 bg-fill p-0.5">
                <Icon of={Check} tone="night" size={14} />
              </View>
            )}
            <View className="grow justify-center px-0.5 py-1">
              <Text
                variant="tag"
                tone={isChosen ? ink : 'ink'}
                className="text-center"
              >
                {t(label)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
