import { useTranslation } from 'react-i18next';
import { useShown } from '../useShown';

/** The user's weaker side in a pose, in words, and the first line of their note on it. */
export function useReminder(poseId: string): { side?: string; note?: string } {
  const { t } = useTranslation();
  const side = useShown(({ progress }) => progress[poseId]?.weak_side);
  const note = useShown(({ progress }) => progress[poseId]?.note);
  return {
    side: side ? t(`log.weaker.${side}`) : undefined,
    note: note?.match(/\S.*/)?.[0],
  };
}
