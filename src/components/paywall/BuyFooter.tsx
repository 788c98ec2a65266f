import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPrice } from '@/i18n/format';
import type { Offer } from '@/services/types';
import { Button } from '../Button';
import { joinFacts } from '../flows/describeSteps';
import { Footer } from '../Footer';
import { Text } from '../Text';

interface BuyFooterProps {
  offer: Offer;
  busy: boolean;
  onBuy: () => void;
}

/** It names the chosen plan, which a small phone may have scrolled away. */
export function BuyFooter({
  offer: { plan, price, currency },
  busy,
  onBuy,
}: BuyFooterProps): ReactElement {
  const { t } = useTranslation();
  const amount = formatPrice(price, currency, useLanguage());
  return (
    <Footer>
      <Text variant="small" className="w-full text-center">
        {joinFacts(t(`plans.${plan}`), `${amount} ${t(`paywall.per.${plan}`)}`)}
      </Text>
      <Button
        label={t('paywall.buy')}
        busy={busy}
        onPress={onBuy}
        className="w-full"
      />
    </Footer>
  );
}
