import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Player } from '@/hooks/practice/player';
import { stepStarts, totalSeconds } from '@/rules/flows/timing';
import { REPEATS, setRepeat, type Run } from '@/rules/practice/timeline';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { Repeat, RotateCcw, X } from '../icons';
import { Text } from '../Text';
import { ElapsedFill, ElapsedTime } from './Countdown';
import { GoToSheet } from './GoToSheet';
import { MuteButton } from './MuteButton';

/** With more steps than this, the marks between them would be all there is to see. */
const MOST_MARKS = 40;

interface RunHeaderProps {
  player: Player;
  run: Run;
  /** A recording goes once through, in order and with no voice. */
  isRecording: boolean;
  onClose: () => void;
}

export function RunHeader({
  player,
  run,
  isRecording,
  onClose,
}: RunHeaderProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { steps, index, repeat } = run;
  const total = totalSeconds(steps);
  const place = t('practice.place', { number: index + 1, total: steps.length });
  const nextRepeat = REPEATS[REPEATS.indexOf(repeat) + 1] ?? 'off';

  return (
    <View className="gap-3 px-4 pt-3">
      <View className="flex-row items-center gap-2">
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        <Card
          label={`${t('practice.goTo')}, ${place}`}
          onPress={isRecording ? undefined : () => setIsChoosing(true)}
          className="min-h-11 flex-1 items-center justify-center"
        >
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {place}
          </Text>
          {total > 0 && <ElapsedTime player={player} total={total} />}
        </Card>
        {!isRecording && (
          <>
            <IconButton
              repeats
              icon={repeat === 'step' ? RotateCcw : Repeat}
              tone={repeat === 'off' ? 'muted' : 'accent'}
              label={t('practice.repeat.now', {
                what: t(`practice.repeat.${repeat}`),
              })}
              onPress={() =>
                player.apply((latest, now) =>
                  setRepeat(latest, now, nextRepeat)
                )
              }
            />
            <MuteButton />
          </>
        )}
      </View>
      <Progress player={player} run={run} />
      {isChoosing && (
        <GoToSheet
          player={player}
          run={run}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </View>
  );
}

/** By time if every step has a hold. Otherwise by step, or it would be full before the end. */
function Progress({
  player,
  run: { steps, index },
}: Pick<RunHeaderProps, 'player' | 'run'>): ReactElement {
  const total = totalSeconds(steps);
  const isByTime = steps.every(({ seconds }) => seconds);
  const marks = stepStarts(steps).map((start, at) =>
    isByTime ? start / total : at / steps.length
  );

  return (
    <View aria-hidden className="h-2 bg-line">
      {isByTime ? (
        <ElapsedFill player={player} total={total} />
      ) : (
        <View
          style={{ width: `${(100 * (index + 1)) / steps.length}%` }}
          className="h-2 bg-fill"
        />
      )}
      {steps.length <= MOST_MARKS &&
        marks
          .slice(1)
          .map((mark, at) => (
            <View
              key={at}
              style={{ left: `${100 * mark}%` }}
              className="absolute h-2 w-0.5 bg-stage"
            />
          ))}
    </View>
  );
}
