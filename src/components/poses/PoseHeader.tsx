import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePoseName } from '@/hooks/poses/usePoses';
import { goBack } from '@/navigation/routes';
import type { Pose } from '@/rules/schemas/pose';
import { IconButton } from '../IconButton';
import { ChevronLeft } from '../icons';
import { Text } from '../Text';
import { FavoriteButton } from './FavoriteButton';
import { LevelTag } from './PoseTags';

export function PoseHeader({ pose }: { pose: Pose }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 border-b border-line px-4 py-2">
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={goBack}
      />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <Text role="heading" variant="heading" className="shrink">
          {usePoseName(pose)}
        </Text>
        <LevelTag difficulty={pose.difficulty} />
      </View>
      <FavoriteButton framed pose={pose} />
    </View>
  );
}
