import type { FlowItem } from '../schemas/flowItem';

type Holds = readonly Pick<FlowItem, 'seconds'>[];

/** The sum of the holds. It is 0 for a flow that is not timed. */
export function totalSeconds(items: Holds): number {
  return items.reduce((total, { seconds }) => total + (seconds ?? 0), 0);
}

/** The second at which each step starts. A step with no hold takes no time. */
export function stepStarts(items: Holds): number[] {
  const starts: number[] = [];
  let elapsed = 0;
  for (const { seconds } of items) {
    starts.push(elapsed);
    elapsed += seconds ?? 0;
  }
  return starts;
}

/** The starts that rows show: none in a flow with no holds. */
export function shownStarts(items: Holds): number[] {
  return totalSeconds(items) > 0 ? stepStarts(items) : [];
}
