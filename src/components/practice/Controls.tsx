import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Player } from '@/hooks/practice/player';
import { useReaderFocus } from '@/hooks/useScreenReader';
import { useIsCramped } from '@/hooks/useTextScale';
import { undoTap } from '@/rules/practice/recording';
import { back, next, pause, resume } from '@/rules/practice/timeline';
import { Button } from '../Button';
import { Pause, Play, SkipBack, SkipForward } from '../icons';

interface ControlsProps {
  player: Player;
  isPaused: boolean;
  isRecording: boolean;
  /** The step under way ends by itself. */
  hasHold: boolean;
}

/** A screen reader starts on the button that the step needs, so a double tap anywhere presses it. */
export function Controls({
  player,
  isPaused,
  isRecording,
  hasHold,
}: ControlsProps): ReactElement {
  const { t } = useTranslation();
  const cramped = useIsCramped();
  const readFirst = useReaderFocus();

  return (
    <View className="flex-row gap-2 px-4 pb-3 pt-1">
      <Button
        repeats
        tall={!cramped}
        iconOnly
        variant="secondary"
        icon={SkipBack}
        label={t(isRecording ? 'timing.undo' : 'practice.previous')}
        onPress={() => player.apply(isRecording ? undoTap : back)}
        className="flex-1"
      />
      <Button
        ref={hasHold ? readFirst : undefined}
        repeats
        tall={!cramped}
        iconOnly={cramped}
        icon={isPaused ? Play : Pause}
        label={t(isPaused ? 'practice.resume' : 'pose.pause')}
        onPress={() => player.apply(isPaused ? resume : pause)}
        className="flex-[2]"
      />
      <Button
        ref={hasHold ? undefined : readFirst}
        repeats={!isRecording}
        tall={!cramped}
        iconOnly
        variant="secondary"
        icon={SkipForward}
        label={t('practice.nextStep')}
        onPress={() => player.apply(next)}
        className="flex-1"
      />
    </View>
  );
}
