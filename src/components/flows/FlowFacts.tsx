import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlowContent } from '@/rules/schemas/flow';
import { Text } from '../Text';

/** "Routine · 14 poses", and whatever else is worth saying. */
export function FlowFacts({
  flow,
  remark,
}: {
  flow: FlowContent;
  remark?: string;
}): ReactElement {
  const { t } = useTranslation();
  const facts = [
    t(`flowType.${flow.type}`),
    t('catalog.count', { count: flow.items.length }),
    remark,
  ];
  return (
    <Text variant="small" tone="muted">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}
