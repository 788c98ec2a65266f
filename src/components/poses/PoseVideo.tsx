import { useQuery } from '@tanstack/react-query';
import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoSource } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, AppState, View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { usePalette } from '@/context/SchemeContext';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { Announcement } from '../Announcement';
import { Icon } from '../Icon';
import { WifiOff } from '../icons';

interface PoseVideoProps {
  videoKey: string;
  description: string;
}

export function PoseVideo({
  videoKey,
  description,
}: PoseVideoProps): ReactElement {
  const { videoSource } = useServices();
  const { uri, headers } = useAccount().api.media(videoKey);
  const online = useOnline();
  const source = useQuery({
    queryKey: ['video', videoKey],
    queryFn: () => videoSource(uri, headers),
    staleTime: Infinity,
  });

  if (!online || source.isError) return <NeedsConnection />;
  return source.data ? (
    <Player source={source.data} description={description} />
  ) : (
    <Spinner />
  );
}

function Player({
  source,
  description,
}: {
  source: VideoSource;
  description: string;
}): ReactElement {
  const player = useVideoPlayer(source, (created) => {
    created.loop = true;
    created.muted = true;
    // iOS would otherwise stop the user's music, even for a muted video.
    created.audioMixingMode = 'mixWithOthers';
  });
  const { status } = useEvent(player, 'statusChange', {
    status: player.status,
  });

  useEffect(() => {
    player.play();
    // The system pauses it in the background, and there are no controls to resume with.
    const listener = AppState.addEventListener(
      'change',
      (state) => state === 'active' && player.play()
    );
    return () => listener.remove();
  }, [player]);

  if (status === 'error') return <NeedsConnection />;
  return (
    <View accessible role="img" aria-label={description} className="flex-1">
      <VideoView
        player={player}
        nativeControls={false}
        // Android's default surface ignores screen transitions, and flashes black.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      {status === 'loading' && <Spinner />}
    </View>
  );
}

function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="absolute inset-0 justify-center"
    >
      <ActivityIndicator aria-hidden color={usePalette().accent} />
    </View>
  );
}

function NeedsConnection(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-1 items-center justify-center gap-3 px-8">
      <Icon of={WifiOff} tone="muted" size={32} />
      <Announcement variant="strong" className="text-center">
        {t('pose.videoOffline')}
      </Announcement>
    </View>
  );
}
