import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import type { Plan } from '@/rules/schemas/account';
import { Button } from '../Button';
import { CloudUpload, Crown } from '../icons';
import { LegalLinks } from '../LegalLinks';
import { Notice } from '../Notice';
import { NotLoaded } from '../NotLoaded';
import { Offers } from './Offers';

export function Checkout(): ReactElement {
  const { t } = useTranslation();
  const { offers, buy, buying, restore, restoring, unconfirmed } =
    usePurchase();
  const [choice, setChoice] = useState<Plan>();

  if (unconfirmed)
    return (
      <Notice
        icon={CloudUpload}
        title={t('paywall.unconfirmedTitle')}
        body={t('paywall.unconfirmedBody')}
      />
    );
  if (!offers.data) return <NotLoaded query={offers} skeleton="rows" />;

  const yearlyFirst = [...offers.data].sort((a, b) => b.price - a.price);
  const plan = choice ?? yearlyFirst[0]?.plan;
  if (!plan)
    return (
      <Notice
        icon={Crown}
        title={t('paywall.unavailableTitle')}
        body={t('paywall.unavailableBody')}
      />
    );

  return (
    <View className="gap-3">
      <Offers offers={yearlyFirst} chosen={plan} onChoose={setChoice} />
      <Button
        label={t('paywall.buy')}
        busy={buying}
        disabled={restoring}
        onPress={() => buy(plan)}
      />
      <Button
        variant="secondary"
        label={t('paywall.restore')}
        busy={restoring}
        disabled={buying}
        onPress={restore}
      />
      <LegalLinks note={t(`paywall.renewal.${plan}`)} />
    </View>
  );
}
