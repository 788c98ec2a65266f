import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '@/context/ServicesContext';
import { useStepName } from '@/hooks/flows/useStepName';
import type { Player } from '@/hooks/practice/player';
import {
  useLacksVoice,
  usePracticeChoices,
} from '@/hooks/practice/usePracticeChoices';
import { useLanguage } from '@/hooks/useLanguage';
import { useIsScreenReaderOn } from '@/hooks/useScreenReader';
import { stepToName } from '@/rules/practice/readings';
import { isCountingIn } from '@/rules/practice/timeline';
import { BLANK_ITEM } from '@/rules/schemas/flowItem';
import { describeHold } from '../flows/describeSteps';

interface NarratorProps {
  player: Player;
  /** The song has to be heard then, so the voice keeps quiet. */
  isRecording: boolean;
}

/**
 * Names each step once, by the voice or else to a screen reader. It only ever
 * knows what is due now, so an absence leaves no backlog.
 */
export function Narrator({ player, isRecording }: NarratorProps): null {
  const { voice, screenReader } = useServices();
  const language = useLanguage();
  const [{ isMuted }] = usePracticeChoices();
  // The voice and a screen reader would talk over each other.
  const isReaderOn = useIsScreenReaderOn();
  const isQuiet = useLacksVoice() || isMuted || isRecording || isReaderOn;
  const isAway = useStore(player.moment, (moment) => moment.isAway);
  const { key, words } = useDueWords(player);
  const lastSaid = useRef<string>(undefined);

  // Muting, leaving the app and closing each cut a sentence short.
  useEffect(() => () => voice.stop(), [voice, isMuted, isAway]);

  useEffect(() => {
    if (isAway || lastSaid.current === key) return;
    lastSaid.current = key;
    if (isQuiet) {
      screenReader.say(words);
    } else {
      voice.stop();
      voice.say(words, language);
    }
  }, [key, words, isAway, isQuiet, language, voice, screenReader]);

  useBriefing(player, isRecording);

  return null;
}

/** As a step begins, tells a screen reader what others read off the screen: its hold and its cue. */
function useBriefing(player: Player, isRecording: boolean): void {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const turn = useStore(player.moment, ({ run, now }) =>
    isCountingIn(run, now) ? undefined : run.turn
  );

  const brief = useEffectEvent(() => {
    const { run, isAway } = player.moment.getState();
    const step = run.steps[run.index];
    if (!step || isAway || isRecording) return;
    const hold = step.seconds
      ? describeHold(step.seconds, t)
      : t('editor.noHold');
    screenReader.say(step.cue ? `${hold}, ${step.cue}` : hold);
  });

  useEffect(() => {
    if (turn !== undefined) brief();
  }, [turn]);
}

/** The key is the same for a step's warning and for its start. */
function useDueWords(player: Player): { key: string; words: string } {
  const { t } = useTranslation();
  const { key, step, isAhead } = useStore(
    player.moment,
    useShallow(({ run, now }) => {
      const { index, turn } = stepToName(run, now);
      return {
        key: `${turn}/${index}`,
        step: run.steps[index],
        isAhead: turn > run.turn,
      };
    })
  );
  const stepName = useStepName(step ?? BLANK_ITEM);
  if (!step) return { key, words: t('common.done') };

  const name = step.side
    ? `${stepName}, ${t(`practice.side.${step.side}`)}`
    : stepName;
  return { key, words: isAhead ? t('practice.sayNext', { name }) : name };
}
