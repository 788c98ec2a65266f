// "Set the timing" is a run in which every step waits for a tap.
import { LIMITS } from '../limits';
import type { FlowItem } from '../schemas/flowItem';
import type { Run } from './timeline';

/** Seconds, by the step's id. */
export type Holds = Map<string, number>;

export function withoutHolds(steps: readonly FlowItem[]): FlowItem[] {
  return steps.map((step) => ({ ...step, seconds: null }));
}

/** Steps that were not recorded keep the hold they have. */
export function withHolds(
  steps: readonly FlowItem[],
  holds: Holds
): FlowItem[] {
  return steps.map((step) => ({
    ...step,
    seconds: holds.get(step.id) ?? step.seconds,
  }));
}

/** Rounds the time of each tap and not each hold, so that the roundings do not add up. */
export function recordedHolds({ steps, spent }: Run): Holds {
  const holds: Holds = new Map();
  let owed = 0;
  for (const [index, { id }] of steps.entries()) {
    const time = spent[index];
    if (!time) continue;
    owed = Math.min(owed + time / 1000, LIMITS.holdSeconds);
    const seconds = Math.max(Math.round(owed), 1);
    holds.set(id, seconds);
    owed -= seconds;
  }
  return holds;
}

/** The song plays on, so the step before goes on too, as if it had never ended. */
export function undoTap(run: Run): Run {
  const index = run.index - 1;
  const time = run.spent[index];
  if (!time) return run;
  const spent = run.spent.map((each, at) => (at === index ? 0 : each));
  return { ...run, index, spent, since: run.since - time, turn: run.turn + 1 };
}

/** As text for a field's draft: "<id>=12 <id>=8". */
export function writeHolds(holds: Holds): string {
  return [...holds].map((pair) => pair.join('=')).join(' ');
}

export function readHolds(text: string): Holds {
  const pairs = [...text.matchAll(/(\S+)=(\d+)/g)];
  return new Map(pairs.map(([, id = '', seconds]) => [id, Number(seconds)]));
}
