import { BLANK_ITEM } from '../../schemas/flowItem';
import { startRun, type Plan } from '../timeline';

const START = Date.UTC(2027, 0, 8);

/** The timestamp so many seconds after the tap on Start. */
export const at = (seconds: number) => START + Math.round(seconds * 1000);

export function stepsOf(holds: (number | null)[]) {
  return holds.map((seconds, index) => ({
    ...BLANK_ITEM,
    id: `step-${index}`,
    seconds,
  }));
}

export function runOf(holds: (number | null)[], plan?: Partial<Plan>) {
  const usual = { from: 0, countIn: 0, repeat: 'off' } as const;
  return startRun({ ...usual, steps: stepsOf(holds), ...plan }, at(0));
}
