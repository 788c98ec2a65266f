import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choices } from '@/components/Choices';
import { TabHeader } from '@/components/Header';
import {
  CircleAlert,
  Crown,
  ExternalLink,
  FileText,
  Languages,
  Moon,
  ShieldAlert,
  ShieldCheck,
  Smartphone,
  Sun,
  UserX,
} from '@/components/icons';
import { Row, Rows } from '@/components/Rows';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { Section } from '@/components/Section';
import { DiagnosticsRow } from '@/components/settings/DiagnosticsRow';
import { LeaveRows } from '@/components/settings/LeaveRows';
import { NotificationsRow } from '@/components/settings/NotificationsRow';
import { OwnName } from '@/components/settings/OwnName';
import { SyncStatus } from '@/components/settings/SyncStatus';
import { useAccount } from '@/context/AccountContext';
import { useLinks } from '@/hooks/useLinks';
import { useProfile, useTier } from '@/hooks/useShown';
import { useNotSavedCount } from '@/hooks/shell/useOutbox';
import { LANGUAGE_NAMES } from '@/rules/languages';
import { THEMES } from '@/rules/schemas/account';

const THEME_ICONS = { light: Sun, dark: Moon, system: Smartphone };

/** Each change applies at once, offline too, and follows the account to other phones. */
export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { openPage } = useLinks();
  const { email, language, theme } = useProfile();
  const tier = useTier();
  const notSaved = useNotSavedCount();

  return (
    <Screen placement="tab">
      <TabHeader title={t('settings.title')} />
      <ScrollBody>
        <OwnName detail={email} />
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
        <Section title={t('settings.appearance')}>
          <Choices
            label={t('settings.appearance')}
            options={THEMES.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
              icon: THEME_ICONS[value],
            }))}
            value={theme}
            onChange={(chosen) => actions.me.changeSettings({ theme: chosen })}
          />
        </Section>
        <Rows>
          <Row
            icon={Languages}
            label={t('settings.language')}
            value={
              language === 'system'
                ? t('settings.systemLanguage')
                : LANGUAGE_NAMES[language]
            }
            onPress={() => router.navigate('/language')}
          />
          <NotificationsRow />
          <Row
            icon={Crown}
            label={t('subscription.title')}
            value={t(`subscription.tier.${tier}`)}
            onPress={() => router.navigate('/subscription')}
          />
          <Row
            icon={UserX}
            label={t('blocked.title')}
            onPress={() => router.navigate('/blocked')}
          />
        </Rows>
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
          <DiagnosticsRow />
        </Rows>
        <LeaveRows />
        <SyncStatus />
      </ScrollBody>
    </Screen>
  );
}
