import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pose } from '@/rules/schemas/pose';
import { POSE_ASPECT } from '@/theme';
import { Icon } from '../Icon';
import { Lock } from '../icons';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { Themed } from '../Themed';

interface CardPictureProps {
  pose: Pose;
  isNew: boolean;
  locked: boolean;
  pickedAs: string | undefined;
}

/** A card's thumbnail, with the marks that lie on it. */
export function CardPicture({
  pose,
  isNew,
  locked,
  pickedAs,
}: CardPictureProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Themed scheme="dark" className="bg-stage">
      <View
        style={{ aspectRatio: POSE_ASPECT }}
        className={locked ? 'opacity-50' : 'opacity-100'}
      >
        <Picture mediaKey={pose.thumb_key} />
      </View>
      {isNew && (
        <View className="absolute bottom-1.5 left-1.5 rounded-sm bg-fill px-1">
          <Text variant="tag" tone="night">
            {t('catalog.new')}
          </Text>
        </View>
      )}
      {locked && (
        <View className="absolute bottom-1.5 right-1.5">
          <Icon of={Lock} size={18} />
        </View>
      )}
      {!locked && pickedAs !== undefined && (
        <View
          className={clsx(
            'absolute right-1.5 top-1.5 min-h-6 min-w-6 max-w-[88%] items-center justify-center rounded-sm border-2 px-0.5',
            pickedAs ? 'border-fill bg-fill' : 'border-muted'
          )}
        >
          {pickedAs !== '' && (
            <Text variant="label" tone="night" numberOfLines={3}>
              {pickedAs}
            </Text>
          )}
        </View>
      )}
    </Themed>
  );
}
