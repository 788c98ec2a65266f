import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useStepName } from '@/hooks/flows/useStepName';
import type { Player } from '@/hooks/practice/player';
import { useOneTap } from '@/hooks/useOneTap';
import { useIsCramped } from '@/hooks/useTextScale';
import { isCountingIn, next, type Run } from '@/rules/practice/timeline';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Text } from '../Text';
import { Countdown } from './Countdown';
import { NextStep } from './NextStep';
import { StepPicture } from './StepPicture';

const LETTER_WIDTH = { farBody: 14, title: 16, farTitle: 20 };
/** A longer name takes the next size down, to leave room for the picture. */
const LONG_NAME = 18;

interface StageProps {
  player: Player;
  run: Run;
  step: FlowItem;
  isRecording: boolean;
}

/** The step under way. If it has no hold, a tap anywhere on it ends it. */
export function Stage({
  player,
  run,
  step,
  isRecording,
}: StageProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(step);
  const nameSize = sizeOfName(name, useIsCramped());
  const countsIn = useStore(player.moment, (moment) =>
    isCountingIn(moment.run, moment.now)
  );
  const isPaused = run.pausedAt !== null;
  const waitsForTap = !step.seconds && !countsIn && !isPaused;
  const goOn = useOneTap(() => player.apply(next));

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow">
      {/* Screen readers read what is inside, and have the Next step button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={waitsForTap ? goOn : undefined}
        className="grow gap-2 px-4 pb-3 pt-1"
      >
        <StepPicture step={step} />
        {(countsIn || isPaused) && (
          <View className="absolute left-4 top-3 rounded bg-fill px-3 py-1">
            <Text variant="title" tone="night">
              {t(isPaused ? 'practice.paused' : 'practice.getReady')}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          <View
            style={{ flexBasis: longestWord(name) * LETTER_WIDTH[nameSize] }}
            className="max-w-full grow"
          >
            <Text role="heading" variant={nameSize}>
              {name}
            </Text>
            {step.side && (
              <Text variant="farBody" tone="learning">
                {t(`practice.side.${step.side}`)}
              </Text>
            )}
          </View>
          <Countdown
            player={player}
            tone={waitsForTap || isPaused ? 'muted' : 'accent'}
          />
        </View>
        {step.cue ? <Text variant="farBody">{step.cue}</Text> : null}
        {waitsForTap && (
          <Text variant="strong" tone="accent" maxFontSizeMultiplier={1.5}>
            {t(isRecording ? 'timing.tap' : 'practice.tapAnywhere')}
          </Text>
        )}
        <NextStep run={run} />
      </Pressable>
    </ScrollView>
  );
}

function sizeOfName(name: string, cramped: boolean): keyof typeof LETTER_WIDTH {
  if (name.length > LONG_NAME) return cramped ? 'farBody' : 'title';
  return cramped ? 'title' : 'farTitle';
}

/** In letters. Sooner than break that word, the countdown takes a line of its own. */
function longestWord(name: string): number {
  const lengths = name.split(/[\s-]/).map((word) => word.length);
  return Math.max(...lengths, 7);
}
