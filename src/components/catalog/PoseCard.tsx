import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useIsLocked, usePoseName, useStatus } from '@/hooks/poses/usePoses';
import { isNewPose } from '@/rules/catalog';
import type { Pose } from '@/rules/schemas/pose';
import { highlightMatch } from '@/rules/search/highlight';
import { POSE_ASPECT } from '@/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Lock } from '../icons';
import { Picture } from '../Picture';
import { FavoriteButton } from '../poses/FavoriteButton';
import { LevelTag } from '../poses/PoseTags';
import { STATUS_ICONS } from '../poses/statusIcons';
import { Text } from '../Text';
import { Themed } from '../Themed';
import { Highlighted } from './Highlighted';

interface PoseCardProps {
  pose: Pose;
  query: string;
  /** The name that the query found it by. */
  matchedName: string;
  onPress: (pose: Pose) => void;
  /** While picking poses: its places among the picked, such as "1, 4", or empty. */
  pickedAs?: string;
}

export const PoseCard = memo(function PoseCard({
  pose,
  query,
  matchedName,
  onPress,
  pickedAs,
}: PoseCardProps): ReactElement {
  const { t } = useTranslation();
  const name = usePoseName(pose);
  const status = useStatus(pose.id);
  const locked = useIsLocked(pose);
  const isNew = isNewPose(pose, useAccount().clock.now());
  const foundByOtherName =
    matchedName !== name &&
    !highlightMatch(name, query).some(({ matched }) => matched);

  const spoken = [
    name,
    foundByOtherName && t('catalog.also', { name: matchedName }),
    t(`difficulty.${pose.difficulty}`),
    status && t(`status.${status}`),
    isNew && t('catalog.new'),
    locked && t('paywall.needsPremium'),
    pickedAs && t('catalog.pickedAs', { number: pickedAs }),
  ];

  return (
    <View className="m-1.5 grow">
      <Card
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onPress(pose)}
        repeats={pickedAs !== undefined && !locked}
        highlighted={Boolean(pickedAs)}
        className="grow"
      >
        <Themed scheme="dark" className="bg-stage">
          <View
            style={{ aspectRatio: POSE_ASPECT }}
            className={locked ? 'opacity-50' : 'opacity-100'}
          >
            <Picture mediaKey={pose.thumb_key} />
          </View>
          {isNew && (
            <View className="absolute left-2 top-2.5 rounded-sm bg-fill px-1.5 py-0.5">
              <Text variant="tag" tone="night">
                {t('catalog.new')}
              </Text>
            </View>
          )}
          <View className="absolute right-0 h-11 min-w-11 items-center justify-center">
            {locked && <Icon of={Lock} />}
            {!locked && pickedAs !== undefined && (
              <PickMark places={pickedAs} />
            )}
          </View>
        </Themed>
        <View className="grow justify-between gap-1.5 p-2.5">
          <View>
            <Text variant="strong">
              {foundByOtherName ? (
                name
              ) : (
                <Highlighted name={name} query={query} />
              )}
            </Text>
            {foundByOtherName && <OtherName name={matchedName} query={query} />}
          </View>
          <View className="flex-row items-center justify-between gap-1">
            <LevelTag difficulty={pose.difficulty} />
            {status && <Icon of={STATUS_ICONS[status]} tone={status} />}
          </View>
        </View>
      </Card>
      {/* Beside the card and not in it, where screen readers could not reach it. */}
      {!locked && pickedAs === undefined && (
        <Themed scheme="dark" className="absolute right-0 top-0">
          <FavoriteButton pose={pose} />
        </Themed>
      )}
    </View>
  );
});

function PickMark({ places }: { places: string }): ReactElement {
  return (
    <View
      className={clsx(
        'min-h-6 min-w-6 items-center justify-center rounded-sm border-2 px-0.5',
        places ? 'border-fill bg-fill' : 'border-muted'
      )}
    >
      {places !== '' && (
        <Text variant="label" tone="night">
          {places}
        </Text>
      )}
    </View>
  );
}

function OtherName({
  name,
  query,
}: {
  name: string;
  query: string;
}): ReactElement {
  const { t } = useTranslation();
  // Each language puts the name where it likes, so the sentence is cut there.
  const [before, after] = t('catalog.also', { name: '\n' }).split('\n');
  return (
    <Text variant="small" tone="muted">
      {before}
      <Highlighted name={name} query={query} />
      {after}
    </Text>
  );
}
