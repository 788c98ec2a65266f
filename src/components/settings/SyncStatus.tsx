import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/context/ServicesContext';
import { useNotSavedCount, useWaitingEditCount } from '@/hooks/shell/useOutbox';
import { Text } from '../Text';

/** The version, and whether the server has all that the user did. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const waiting = useWaitingEditCount();
  const notSaved = useNotSavedCount();
  const facts = [
    `Lyrid ${appVersion ?? ''}`,
    waiting > 0 && t('sync.waiting', { count: waiting }),
    notSaved > 0 && t('notSaved.count', { count: notSaved }),
    waiting + notSaved === 0 && t('sync.synced'),
  ];

  return (
    <Text variant="small" tone="muted" className="text-center">
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}
