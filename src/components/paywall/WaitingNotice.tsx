import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Waiting } from '@/hooks/paywall/useWaitingPurchase';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { CloudUpload, Timer } from '../icons';
import { Notice } from '../Notice';

const ICONS = { pending: Timer, unconfirmed: CloudUpload };

export function WaitingNotice({ waiting }: { waiting: Waiting }): ReactElement {
  const { t } = useTranslation();
  const title = t(`paywall.${waiting}Title`);
  useAnnouncement(title);
  return (
    <Notice
      icon={ICONS[waiting]}
      title={title}
      body={t(`paywall.${waiting}Body`)}
    />
  );
}
