import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '@/components/Header';
import {
  CircleAlert,
  ExternalLink,
  FileText,
  ShieldAlert,
  ShieldCheck,
} from '@/components/icons';
import { Row, Rows } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { DiagnosticsRow } from '@/components/settings/DiagnosticsRow';
import { ExportRow } from '@/components/settings/ExportRow';
import { LeaveRows } from '@/components/settings/LeaveRows';
import { SyncStatus } from '@/components/settings/SyncStatus';
import { useNotSavedCount } from '@/hooks/shell/useOutbox';
import { useLinks } from '@/hooks/useLinks';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPage } = useLinks();
  const notSaved = useNotSavedCount();

  return (
    <Screen placement="tab">
      <TabHeader title={t('settings.title')} />
      <ScrollBody>
        {notSaved > 0 && (
          <Rows>
            <Row
              icon={CircleAlert}
              tone="danger"
              label={t('notSaved.title')}
              value={String(notSaved)}
              onPress={() => router.navigate('/not-saved')}
            />
          </Rows>
        )}
        <AccountSettings />
        <Rows>
          <Row
            icon={ShieldAlert}
            label={t('safety.title')}
            onPress={() => router.navigate('/safety')}
          />
          <Row
            icon={FileText}
            hint={ExternalLink}
            label={t('legal.terms')}
            onPress={() => openPage('terms')}
          />
          <Row
            icon={ShieldCheck}
            hint={ExternalLink}
            label={t('legal.privacy')}
            onPress={() => openPage('privacy')}
          />
          <ExportRow />
          <DiagnosticsRow />
        </Rows>
        <LeaveRows />
        <SyncStatus />
      </ScrollBody>
    </Screen>
  );
}
