import { useIsFocused } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import { useRememberPractice } from '@/hooks/log/useLastPracticed';
import type { Player } from '@/hooks/practice/player';
import { raiseTapShield } from '@/navigation/tapShield';
import { recordedHolds, undoTap } from '@/rules/practice/recording';
import {
  isCountingIn,
  pause,
  resume,
  type Run,
} from '@/rules/practice/timeline';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Escapable } from '../Escapable';
import { Screen } from '../Screen';
import { Controls } from './Controls';
import { Narrator } from './Narrator';
import { RunHeader } from './RunHeader';
import { RunSummary } from './RunSummary';
import { Stage } from './Stage';
import { TimingReview } from './TimingReview';

export interface StartedRun {
  player: Player;
  flowId: string;
  title: string;
  /** It is "Set the timing". */
  isRecording: boolean;
}

interface RunViewProps extends StartedRun {
  /** Goes back to the choices before a run. */
  onEnd: () => void;
}

/** A run from its count-in to its summary. After Close it can be resumed, so a stray tap loses nothing. */
export function RunView({
  player,
  flowId,
  title,
  isRecording,
  onEnd,
}: RunViewProps): ReactElement {
  const run = useStore(player.moment, (moment) => moment.run);
  const [isClosed, setIsClosed] = useState(false);
  const step = run.steps[run.index];
  useEffect(() => player.follow(), [player]);
  useRememberPractice(flowId, !isRecording);

  function close(): void {
    const hasNothingToShow = isRecording
      ? recordedHolds(run).size === 0
      : isCountingIn(run, player.moment.getState().now);
    if (hasNothingToShow) return onEnd();
    // The song that is being timed plays on, so its clock does too.
    if (!isRecording) player.apply(pause);
    setIsClosed(true);
  }

  function reopen(): void {
    player.apply(resume);
    setIsClosed(false);
  }

  const onResume = step && reopen;
  const ending = isRecording ? (
    <TimingReview
      flowId={flowId}
      onResume={onResume}
      onUndoTap={step ? undefined : () => player.apply(undoTap)}
      onEnd={onEnd}
    />
  ) : (
    <RunSummary
      player={player}
      title={title}
      onResume={onResume}
      onAgain={onEnd}
    />
  );

  return (
    <>
      {!isClosed && <Narrator player={player} isRecording={isRecording} />}
      {step && !isClosed ? (
        <UnderWay
          player={player}
          run={run}
          step={step}
          isRecording={isRecording}
          onClose={close}
        />
      ) : (
        ending
      )}
    </>
  );
}

interface UnderWayProps {
  player: Player;
  run: Run;
  step: FlowItem;
  isRecording: boolean;
  onClose: () => void;
}

function UnderWay({ step, onClose, ...shared }: UnderWayProps): ReactElement {
  const { player, run, isRecording } = shared;
  const { keepAwake } = useServices();
  const isInFront = useIsFocused();

  useEffect(
    () => (isInFront ? keepAwake() : undefined),
    [isInFront, keepAwake]
  );
  // The controls take quick taps in a row, and one too many must not land on the summary.
  useEffect(() => raiseTapShield, []);
  // Android's back button does what Close does.
  usePreventRemove(isInFront, onClose);

  return (
    <Screen onStage>
      <Escapable onEscape={onClose} className="flex-1 bg-stage">
        <RunHeader {...shared} onClose={onClose} />
        <Stage {...shared} step={step} />
        <Controls
          player={player}
          isPaused={run.pausedAt !== null}
          hasHold={Boolean(step.seconds)}
          isRecording={isRecording}
        />
      </Escapable>
    </Screen>
  );
}
