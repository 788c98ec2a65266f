import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useLinks } from '@/hooks/useLinks';
import { usePushSetting } from '@/hooks/sharing/usePushSetting';
import { useProfile } from '@/hooks/useShown';
import { Bell, Mail } from '../icons';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { SwitchRow } from './SwitchRow';

export function NotificationsRow(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();
  const { permission, on, turn } = usePushSetting();

  return (
    <SwitchRow
      icon={Bell}
      label={t('settings.notifications')}
      on={on}
      onChange={turn}
    >
      {permission === 'denied' && (
        <>
          <Text variant="small" tone="muted">
            {t('settings.notificationsDenied')}
          </Text>
          <TextButton
            label={t('common.openSettings')}
            onPress={openSystemSettings}
          />
        </>
      )}
    </SwitchRow>
  );
}

export function MailRow(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { mail_enabled, push_enabled } = useProfile();

  return (
    <SwitchRow
      icon={Mail}
      label={t('settings.mail')}
      on={mail_enabled}
      onChange={(on) => actions.me.changeSettings({ mail_enabled: on })}
    >
      {mail_enabled && !push_enabled && (
        <Text variant="small" tone="muted" className="pb-3">
          {t('settings.mailPaused')}
        </Text>
      )}
    </SwitchRow>
  );
}
