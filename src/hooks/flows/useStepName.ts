import { useTranslation } from 'react-i18next';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { usePose, usePoseName } from '../poses/usePoses';

/** The pose's name, or a text step's label. */
export function useStepName({
  pose_id,
  label,
}: Pick<FlowItem, 'pose_id' | 'label'>): string {
  const { t } = useTranslation();
  const poseName = usePoseName(usePose(pose_id));
  return pose_id ? poseName : label?.trim() || t('steps.textStep');
}
