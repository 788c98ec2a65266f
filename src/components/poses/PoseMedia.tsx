import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useIsLocked, usePoseName } from '@/hooks/poses/usePoses';
import type { Pose } from '@/rules/schemas/pose';
import { POSE_ASPECT } from '@/theme';
import { Button } from '../Button';
import { Images, Play } from '../icons';
import { Picture } from '../Picture';
import { PageDots } from './PageDots';
import { PoseVideo } from './PoseVideo';

/** Leaves the name and the status in view on a usual phone. */
const SHARE_OF_SCREEN = 0.46;

/** The photos to swipe through, or the video in their place. A locked pose has only its thumbnail. */
export function PoseMedia({ pose }: { pose: Pose }): ReactElement {
  const { t } = useTranslation();
  const screen = useWindowDimensions();
  const name = usePoseName(pose);
  const locked = useIsLocked(pose);
  const [playing, setPlaying] = useState(false);
  useFocusEffect(useCallback(() => () => setPlaying(false), []));

  const height = Math.min(
    screen.width / POSE_ASPECT,
    screen.height * SHARE_OF_SCREEN
  );
  if (locked) {
    return (
      <View style={{ height }} className="opacity-50">
        <Picture mediaKey={pose.thumb_key} />
      </View>
    );
  }
  return (
    <View style={{ height }}>
      {playing && pose.video_key ? (
        <PoseVideo
          videoKey={pose.video_key}
          description={t('pose.videoOf', { name })}
        />
      ) : (
        <Carousel pose={pose} width={screen.width} height={height} />
      )}
      {pose.video_key !== null && (
        <Button
          compact
          variant="secondary"
          icon={playing ? Images : Play}
          label={t(playing ? 'pose.photos' : 'pose.video')}
          onPress={() => setPlaying(!playing)}
          className="absolute bottom-3 right-4"
        />
      )}
    </View>
  );
}

function Carousel({
  pose,
  width,
  height,
}: {
  pose: Pose;
  width: number;
  height: number;
}): ReactElement {
  const { t } = useTranslation();
  const name = usePoseName(pose);
  const [page, setPage] = useState(0);
  const total = pose.photo_keys.length;

  return (
    <>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {pose.photo_keys.map((key, index) => (
          <Pressable
            key={key}
            role="button"
            aria-label={t('pose.photoOf', { name, number: index + 1, total })}
            onPress={() =>
              router.navigate(`/pose/${pose.id}/photos?first=${index}`)
            }
            style={{ width, height }}
          >
            <Picture mediaKey={key} fallbackKey={pose.thumb_key} />
          </Pressable>
        ))}
      </ScrollView>
      <PageDots count={total} current={page} />
    </>
  );
}
