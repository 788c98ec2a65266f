import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsLocked, usePoseName } from '@/hooks/poses/usePoses';
import { forgetPoseView, usePoseView } from '@/hooks/poses/usePoseView';
import { useIsCramped } from '@/hooks/useTextScale';
import type { Pose } from '@/rules/schemas/pose';
import { POSE_ASPECT } from '@/theme';
import { Button } from '../Button';
import { Images, Play } from '../icons';
import { Picture } from '../Picture';
import { Text } from '../Text';
import { Themed } from '../Themed';
import { MirrorButton } from './Mirror';
import { PhotoCarousel } from './PhotoCarousel';
import { PoseVideo } from './PoseVideo';

/** Leaves the status and the note in view on a usual phone. */
const SHARE_OF_SCREEN = 0.36;
const LEAST_HEIGHT = 250;

/** The photos, or the video in their place. A locked pose has only its thumbnail. */
export function PoseMedia({ pose }: { pose: Pose }): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const cramped = useIsCramped();
  const name = usePoseName(pose);
  const locked = useIsLocked(pose);
  const [{ mirrored }] = usePoseView(pose.id);
  const [wantsVideo, setWantsVideo] = useState(false);
  useFocusEffect(useCallback(() => () => setWantsVideo(false), []));
  useEffect(() => () => forgetPoseView(pose.id), [pose.id]);

  const height = Math.min(
    screen.width / POSE_ASPECT,
    Math.max(screen.height * SHARE_OF_SCREEN, LEAST_HEIGHT)
  );
  if (locked)
    return (
      <Themed scheme="dark" className="bg-stage">
        <View style={{ height }} className="opacity-50">
          <Picture mediaKey={pose.thumb_key} />
        </View>
      </Themed>
    );
  return (
    <Themed scheme="dark" className="bg-stage">
      <View style={{ minHeight: height }}>
        {wantsVideo && pose.video_key ? (
          <PoseVideo
            videoKey={pose.video_key}
            description={t('pose.videoOf', { name })}
            mirrored={mirrored}
          />
        ) : (
          <PhotoCarousel pose={pose} width={screen.width} height={height} />
        )}
        <View className="absolute bottom-2 left-4">
          <MirrorButton poseId={pose.id} />
        </View>
        {pose.video_key !== null && (
          <Button
            compact
            variant="secondary"
            iconOnly={wantsVideo || cramped}
            icon={wantsVideo ? Images : Play}
            label={t(wantsVideo ? 'pose.photos' : 'pose.video')}
            onPress={() => setWantsVideo(!wantsVideo)}
            className="absolute bottom-2 right-4"
          />
        )}
      </View>
      {pose.kind !== 'pose' && (
        <Text variant="small" tone="muted" className="px-4 pb-2 text-center">
          {t('pose.keyPositions')}
        </Text>
      )}
    </Themed>
  );
}
