import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Crown, ExternalLink, Settings } from '@/components/icons';
import { Notice } from '@/components/Notice';
import { NotLoaded } from '@/components/NotLoaded';
import { Page } from '@/components/Page';
import { WaitingNotice } from '@/components/paywall/WaitingNotice';
import { Row, Rows } from '@/components/Rows';
import { Text } from '@/components/Text';
import { usePaywall } from '@/navigation/paywall';
import { useHeldReceipt } from '@/hooks/paywall/useHeldReceipt';
import { useWaitingPurchase } from '@/hooks/paywall/useWaitingPurchase';
import { useFreshTopic } from '@/hooks/useFreshTopic';
import { useLanguage } from '@/hooks/useLanguage';
import { useLinks } from '@/hooks/useLinks';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useShown } from '@/hooks/useShown';
import { formatDate } from '@/i18n/format';

/** Only the store can change or cancel a subscription, so this shows it and leads there. */
export default function SubscriptionScreen(): ReactElement {
  const { t } = useTranslation();
  const { openPaywall } = usePaywall();
  const language = useLanguage();
  const { openSubscriptions } = useLinks();
  const { tier, plan, expires_at, renewal } = useShown(
    ({ me }) => me.entitlement
  );
  const missing = useMissingTopic(['me']);
  const waiting = useWaitingPurchase();
  useFreshTopic('me');
  // The user may be back from cancelling, which Google tells only when asked.
  useHeldReceipt(0);

  function describe(): string {
    if (tier === 'free') return t('paywall.why.general');
    if (tier === 'lapsed') return t('upgrade.lapsed.body');
    if (!expires_at) return t('subscription.noEnd');
    const date = formatDate(expires_at, language);
    // Premium that staff granted has no plan, and does not renew.
    if (!plan) return t('subscription.until', { date });
    if (renewal) return t(`subscription.renewal.${renewal}`, { date });
    return t(`subscription.renews.${plan}`, { date });
  }

  function renderPlan(): ReactElement {
    if (missing) return <NotLoaded query={missing} skeleton="rows" />;
    if (waiting) return <WaitingNotice waiting={waiting} />;
    return (
      <Notice
        icon={Crown}
        title={t(`subscription.tier.${tier}`)}
        body={describe()}
      >
        {tier !== 'premium' && (
          <Button label={t(`upgrade.${tier}.action`)} onPress={openPaywall} />
        )}
      </Notice>
    );
  }

  return (
    <Page title={t('subscription.title')}>
      {renderPlan()}
      <Rows>
        <Row
          icon={Settings}
          hint={ExternalLink}
          label={t('subscription.manage')}
          onPress={openSubscriptions}
        />
      </Rows>
      <Text variant="small" tone="muted">
        {t('subscription.manageHint')}
      </Text>
    </Page>
  );
}
