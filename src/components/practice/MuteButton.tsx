import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useLacksVoice,
  usePracticeChoices,
} from '@/hooks/practice/usePracticeChoices';
import { useIsScreenReaderOn } from '@/hooks/useScreenReader';
import { IconButton } from '../IconButton';
import { Volume2, VolumeX } from '../icons';

export function MuteButton(): ReactNode {
  const { t } = useTranslation();
  const [{ isMuted }, choose] = usePracticeChoices();
  const isReaderOn = useIsScreenReaderOn();
  if (useLacksVoice() || isReaderOn) return null;

  return (
    <IconButton
      repeats
      icon={isMuted ? VolumeX : Volume2}
      tone={isMuted ? 'muted' : 'ink'}
      label={t(isMuted ? 'practice.unmute' : 'practice.mute')}
      onPress={() => choose({ isMuted: !isMuted })}
    />
  );
}
