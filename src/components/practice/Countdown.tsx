// All that a tick re-renders. The rest of Practice follows the run, which a tick leaves as it is.
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import { useStore } from 'zustand';
import type { Player } from '@/hooks/practice/player';
import { formatTime } from '@/rules/flows/times';
import { countdown, flowSecond } from '@/rules/practice/readings';
import type { Tone } from '@/theme';
import { Text } from '../Text';

const EVEN_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface CountdownProps {
  player: Player;
  tone: Tone;
}

export function Countdown({ player, tone }: CountdownProps): ReactElement {
  const seconds = useStore(player.moment, ({ run, now }) =>
    countdown(run, now)
  );
  return (
    <Text
      role="timer"
      variant="farNumber"
      tone={tone}
      // As wide as two digits, so that the name does not move when 10 turns to 9.
      className="min-w-24 text-right"
      style={EVEN_DIGITS}
    >
      {seconds < 100 ? seconds : formatTime(seconds)}
    </Text>
  );
}

interface ElapsedProps {
  player: Player;
  /** The flow's length, in seconds. */
  total: number;
}

/** "1:04 of 1:55". */
export function ElapsedTime({ player, total }: ElapsedProps): ReactElement {
  const { t } = useTranslation();
  const second = useFlowSecond(player);
  return (
    <Text
      variant="label"
      tone="muted"
      maxFontSizeMultiplier={1.2}
      style={EVEN_DIGITS}
    >
      {t('steps.ofMusic', {
        total: formatTime(second),
        length: formatTime(total),
      })}
    </Text>
  );
}

export function ElapsedFill({ player, total }: ElapsedProps): ReactElement {
  const share = useFlowSecond(player) / total;
  return <View style={{ width: `${100 * share}%` }} className="h-2 bg-fill" />;
}

function useFlowSecond(player: Player): number {
  return useStore(player.moment, ({ run, now }) => flowSecond(run, now));
}
