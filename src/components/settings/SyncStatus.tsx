import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import { useNotSavedCount, useWaitingEditCount } from '@/hooks/shell/useOutbox';
import { missingPictures } from '@/sync/keepPictures';
import { Text } from '../Text';

/** The version, whether the server has all that the user did, and whether the phone has its pictures. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const waiting = useWaitingEditCount();
  const notSaved = useNotSavedCount();
  const missing = useStore(missingPictures);
  const facts = [
    `Lyrid ${appVersion ?? ''}`,
    waiting > 0 && t('sync.waiting', { count: waiting }),
    notSaved > 0 && t('notSaved.count', { count: notSaved }),
    waiting + notSaved === 0 && t('sync.synced'),
  ];

  return (
    <>
      <Text variant="small" tone="muted" className="text-center">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {missing.count > 0 && (
        <Text variant="small" tone="muted" className="text-center">
          {t('sync.missingPictures', { number: missing.count })}
          {missing.isDiskAtFault && `\n${t('problems.storage')}`}
        </Text>
      )}
    </>
  );
}
