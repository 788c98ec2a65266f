import type { TFunction } from 'i18next';
import { formatTime } from '@/rules/flows/times';
import type { FlowItem } from '@/rules/schemas/flowItem';

/** "6 poses", or "8 steps" once some are text steps. */
export function describeCount(
  items: readonly FlowItem[],
  t: TFunction
): string {
  const onlyPoses = items.every(({ pose_id }) => pose_id);
  return t(onlyPoses ? 'catalog.count' : 'steps.count', {
    count: items.length,
  });
}

/** "20 s", or "1:30" from a minute on. */
export function describeHold(seconds: number, t: TFunction): string {
  return seconds < 60 ? t('steps.seconds', { seconds }) : formatTime(seconds);
}

/** "Routine · 8 steps", of the facts that apply. */
export function joinFacts(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
