// A practice run as a pure function of timestamps. Nothing here counts ticks, so a
// late or missing one changes nothing. Times are in milliseconds, and holds in seconds.
import type { FlowItem } from '../schemas/flowItem';

export const REPEATS = ['off', 'flow', 'step'] as const;

export type Repeat = (typeof REPEATS)[number];

export interface Run {
  /** As they were at the start. A change to the flow waits for the next run. */
  steps: readonly FlowItem[];
  repeat: Repeat;
  /** The step under way. Past the last, the run is over. */
  index: number;
  /** When that step began. During the count-in, that is still to come. */
  since: number;
  pausedAt: number | null;
  /** How many steps have ended. It tells a repeat of a step from the step before. */
  turn: number;
  /** How often the last step has ended. */
  rounds: number;
  /** The time given to each step, without the turn under way. */
  spent: readonly number[];
}

export interface Plan {
  steps: readonly FlowItem[];
  from: number;
  countIn: number;
  repeat: Repeat;
}

export function startRun(
  { steps, from, countIn, repeat }: Plan,
  now: number
): Run {
  return {
    steps,
    repeat,
    index: from,
    since: now + countIn * 1000,
    pausedAt: null,
    turn: 0,
    rounds: 0,
    spent: steps.map(() => 0),
  };
}

/** The run once every hold that is over has ended. It is the same object until one has. */
export function runAt(run: Run, now: number): Run {
  if (!isHoldOver(run, now)) return run;
  // Changed in place: after a night on repeat there are thousands of holds to pass.
  const later = copy(run);
  while (isHoldOver(later, now)) moveOn(later, later.since + holdOf(later));
  return later;
}

/** Ends the step, or the count-in. */
export function next(earlier: Run, now: number): Run {
  const run = copy(runAt(earlier, now));
  const time = run.pausedAt ?? now;
  if (isCountingIn(run, now)) run.since = time;
  else if (!isOver(run)) moveOn(run, time);
  return run;
}

/** The first step has none before it, and starts again. */
export function back(run: Run, now: number): Run {
  return goTo(run, now, Math.max(runAt(run, now).index - 1, 0));
}

export function goTo(earlier: Run, now: number, index: number): Run {
  const run = copy(runAt(earlier, now));
  if (isCountingIn(run, now)) run.index = index;
  else endTurn(run, run.pausedAt ?? now, index);
  return run;
}

export function pause(run: Run, now: number): Run {
  return { ...runAt(run, now), pausedAt: run.pausedAt ?? now };
}

export function resume(run: Run, now: number): Run {
  const pausedFor = now - (run.pausedAt ?? now);
  return { ...run, since: run.since + pausedFor, pausedAt: null };
}

export function setRepeat(run: Run, now: number, repeat: Repeat): Run {
  return { ...runAt(run, now), repeat };
}

export function isOver({ index, steps }: Run): boolean {
  return index >= steps.length;
}

export function isCountingIn(run: Run, now: number): boolean {
  return timeInStep(run, now) < 0;
}

/** Negative during the count-in. */
export function timeInStep({ since, pausedAt }: Run, now: number): number {
  return (pausedAt ?? now) - since;
}

/** The step's hold in milliseconds. One that waits for a tap lasts for ever. */
export function holdOf({ steps, index }: Run): number {
  return (steps[index]?.seconds || Infinity) * 1000;
}

/** The step that comes next. It is past the last if the run ends here. */
export function followingIndex({ steps, index, repeat }: Run): number {
  if (repeat === 'step') return index;
  return repeat === 'flow' ? (index + 1) % steps.length : index + 1;
}

type Changing = Omit<Run, 'spent'> & { spent: number[] };

function copy(run: Run): Changing {
  return { ...run, spent: [...run.spent] };
}

function isHoldOver(run: Run, now: number): boolean {
  return timeInStep(run, now) >= holdOf(run);
}

function moveOn(run: Changing, time: number): void {
  if (run.index === run.steps.length - 1 && run.repeat !== 'step') run.rounds++;
  endTurn(run, time, followingIndex(run));
}

function endTurn(run: Changing, time: number, nextIndex: number): void {
  if (!isOver(run))
    run.spent[run.index] = (run.spent[run.index] ?? 0) + time - run.since;
  run.index = nextIndex;
  run.since = time;
  run.turn++;
}
