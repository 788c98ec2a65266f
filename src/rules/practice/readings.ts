// What is shown and said of a run that `runAt` has brought up to date.
import { totalSeconds } from '../flows/timing';
import type { FlowItem } from '../schemas/flowItem';
import { followingIndex, holdOf, timeInStep, type Run } from './timeline';

/** How long before a step the voice names it. */
const WARNING_MS = 4000;

/** The seconds left of the count-in or the hold. A step with no hold counts up instead. */
export function countdown(run: Run, now: number): number {
  const time = timeInStep(run, now);
  const left = time < 0 ? -time : holdOf(run) - time;
  return left === Infinity ? Math.floor(time / 1000) : Math.ceil(left / 1000);
}

/** Until the countdown next changes. */
export function untilNextSecond(run: Run, now: number): number {
  const time = timeInStep(run, now);
  return (Math.floor(time / 1000) + 1) * 1000 - time;
}

/** The second of the flow that has been reached, as its rows count them. */
export function flowSecond(run: Run, now: number): number {
  const before = totalSeconds(run.steps.slice(0, run.index));
  if (holdOf(run) === Infinity) return before;
  return before + Math.floor(Math.max(timeInStep(run, now), 0) / 1000);
}

/** The step that the voice should have named last. Each turn is named once. */
export function stepToName(run: Run, now: number): Pick<Run, 'index' | 'turn'> {
  const hold = holdOf(run);
  const left = hold - timeInStep(run, now);
  const index = followingIndex(run);
  const isNear = left <= Math.min(WARNING_MS, hold / 2);
  return isNear && index < run.steps.length
    ? { index, turn: run.turn + 1 }
    : { index: run.index, turn: run.turn };
}

interface Summary {
  /** Without the count-in and the pauses. */
  seconds: number;
  /** Those held for at least half their time. One with no hold counts once it is left. */
  done: FlowItem[];
  rounds: number;
}

export function summarize(run: Run, now: number): Summary {
  const current = Math.max(timeInStep(run, now), 0);
  const spent = run.spent.map((time, index) =>
    index === run.index ? time + current : time
  );
  const done = run.steps.filter(({ seconds }, index) =>
    seconds ? (spent[index] ?? 0) >= (seconds * 1000) / 2 : run.spent[index]
  );
  const total = spent.reduce((sum, time) => sum + time, 0);
  return { seconds: Math.round(total / 1000), done, rounds: run.rounds };
}
