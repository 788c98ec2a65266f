import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShown } from '@/hooks/useShown';
import { Text } from '../Text';

/** Ends a list of received flows that the server had to cut short. */
export function LeftOutShares(): ReactNode {
  const { t } = useTranslation();
  const count = useShown(({ inbox }) => inbox.left_out);
  if (!count) return null;
  return (
    <Text variant="small" tone="muted" className="pb-3 text-center">
      {t('inbox.leftOut', { count })}
    </Text>
  );
}
