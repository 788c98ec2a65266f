import Slider from '@react-native-community/slider';
import { VideoView, type VideoSource } from 'expo-video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '@/context/SchemeContext';
import { usePlayback } from '@/hooks/poses/usePlayback';
import { IconButton } from '../IconButton';
import { Pause, Play } from '../icons';
import { Mirror } from './Mirror';

interface VideoPlayerProps {
  source: VideoSource;
  description: string;
  mirrored: boolean;
  onFail: () => void;
}

/** Fills its parent. Its controls leave room for a button in each bottom corner. */
export function VideoPlayer({
  source,
  description,
  mirrored,
  onFail,
}: VideoPlayerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const playback = usePlayback(source, onFail);

  return (
    <View className="absolute inset-0">
      <View accessible role="img" aria-label={description} className="flex-1">
        <Mirror on={mirrored}>
          <VideoView
            player={playback.player}
            // The system's controls would be mirrored along with the picture.
            nativeControls={false}
            // Android's default surface ignores transitions and mirroring, and flashes black.
            surfaceType="textureView"
            // iOS would offer Live Text on a paused frame.
            allowsVideoFrameAnalysis={false}
            style={{ width: '100%', height: '100%' }}
          />
        </Mirror>
      </View>
      {playback.isLoading && (
        <ActivityIndicator
          accessible
          aria-label={t('common.loading')}
          color={palette.accent}
          className="absolute inset-0"
        />
      )}
      <View className="flex-row items-center gap-2 px-[68px] pb-2">
        <IconButton
          repeats
          icon={playback.isPaused ? Play : Pause}
          label={t(playback.isPaused ? 'pose.play' : 'pose.pause')}
          onPress={() => playback.setPaused(!playback.isPaused)}
        />
        <Slider
          tapToSeek
          accessibilityLabel={t('pose.videoPosition')}
          aria-valuenow={Math.round(100 * playback.position)}
          value={playback.position}
          onSlidingStart={() => playback.setPaused(true)}
          onValueChange={playback.seek}
          minimumTrackTintColor={palette.fill}
          maximumTrackTintColor={palette.muted}
          thumbTintColor={palette.fill}
          // As a row, it stretches the control inside it to a thumb's height.
          style={{ flex: 1, height: 44, flexDirection: 'row' }}
        />
      </View>
    </View>
  );
}
