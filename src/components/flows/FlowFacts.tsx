import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTime } from '@/rules/flows/times';
import { totalSeconds } from '@/rules/flows/timing';
import type { FlowContent } from '@/rules/schemas/flow';
import { Text } from '../Text';
import { describeCount, joinFacts } from './describeSteps';

/** "Routine · 14 poses · 3:05", and whatever else is worth saying. */
export function FlowFacts({
  flow,
  remark,
}: {
  flow: FlowContent;
  remark?: string;
}): ReactElement {
  const { t } = useTranslation();
  const total = totalSeconds(flow.items);
  return (
    <Text variant="small" tone="muted">
      {joinFacts(
        t(`flowType.${flow.type}`),
        describeCount(flow.items, t),
        total > 0 && formatTime(total),
        remark
      )}
    </Text>
  );
}
