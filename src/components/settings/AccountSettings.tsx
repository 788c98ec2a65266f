import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/context/AccountContext';
import { useWaitingPurchase } from '@/hooks/paywall/useWaitingPurchase';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useProfile, useTier } from '@/hooks/useShown';
import { LANGUAGE_NAMES } from '@/rules/languages';
import { THEMES } from '@/rules/schemas/account';
import { Choices } from '../Choices';
import {
  Crown,
  Languages,
  Moon,
  Smartphone,
  Sun,
  Users,
  UserX,
} from '../icons';
import { NotLoaded } from '../NotLoaded';
import { Row, Rows } from '../Rows';
import { Section } from '../Section';
import { MailRow, NotificationsRow } from './NotificationsRow';
import { DisplayName } from './DisplayName';

const THEME_ICONS = { light: Sun, dark: Moon, system: Smartphone };

/** Each change applies at once, offline too, and follows the account to other phones. */
export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { email, language, theme } = useProfile();
  const tier = useTier();
  const waiting = useWaitingPurchase();
  const missing = useMissingTopic(['me']);
  if (missing) return <NotLoaded query={missing} skeleton="rows" />;

  return (
    <>
      <DisplayName detail={email} />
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
        <MailRow />
        <Row
          icon={Crown}
          label={t('subscription.title')}
          value={t(
            waiting ? `paywall.${waiting}Title` : `subscription.tier.${tier}`
          )}
          onPress={() => router.navigate('/subscription')}
        />
        <Row
          icon={Users}
          label={t('classes.title')}
          onPress={() => router.navigate('/classes')}
        />
        <Row
          icon={UserX}
          label={t('blocked.title')}
          onPress={() => router.navigate('/blocked')}
        />
      </Rows>
    </>
  );
}
