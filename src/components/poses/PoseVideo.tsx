import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useOnline } from '@/hooks/useOnline';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { CloudOff, WifiOff, type Glyph } from '../icons';
import { VideoPlayer } from './VideoPlayer';

interface PoseVideoProps {
  videoKey: string;
  description: string;
  mirrored: boolean;
}

/** The video, or the reason that it is not playing. */
export function PoseVideo(props: PoseVideoProps): ReactElement {
  const { t } = useTranslation();
  return useOnline() ? (
    <OnlineVideo {...props} />
  ) : (
    <Problem icon={WifiOff} text={t('pose.videoOffline')} />
  );
}

function OnlineVideo({ videoKey, ...player }: PoseVideoProps): ReactElement {
  const { t } = useTranslation();
  const { videoSource } = useServices();
  const { uri, headers } = useAccount().api.media(videoKey);
  const [failed, setFailed] = useState(false);

  if (failed)
    return (
      <Problem icon={CloudOff} text={t('pose.videoFailed')}>
        <Button
          compact
          label={t('common.retry')}
          onPress={() => setFailed(false)}
        />
      </Problem>
    );
  return (
    <VideoPlayer
      {...player}
      source={videoSource(uri, headers)}
      onFail={() => setFailed(true)}
    />
  );
}

function Problem({
  icon,
  text,
  children,
}: {
  icon: Glyph;
  text: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 px-8 py-14">
      <Icon of={icon} tone="muted" size={32} />
      <Announcement variant="strong" className="text-center">
        {text}
      </Announcement>
      {children}
    </View>
  );
}
