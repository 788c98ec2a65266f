import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import { useWaitingPurchase } from '@/hooks/paywall/useWaitingPurchase';
import type { Plan } from '@/rules/schemas/account';
import { Button } from '../Button';
import { Crown } from '../icons';
import { LegalLinks } from '../LegalLinks';
import { Notice } from '../Notice';
import { NotLoaded } from '../NotLoaded';
import { TextButton } from '../TextButton';
import { Offers } from './Offers';
import { RestoreLink } from './RestoreLink';
import { WaitingNotice } from './WaitingNotice';

export function Checkout(): ReactElement {
  const { t } = useTranslation();
  const { offers, buy, buying } = usePurchase();
  const waiting = useWaitingPurchase();
  const [choice, setChoice] = useState<Plan>();
  // Apple does not tell when a parent says no.
  const [declined, setDeclined] = useState(false);

  if (waiting === 'unconfirmed') return <WaitingNotice waiting={waiting} />;
  if (waiting === 'pending' && !declined && !buying)
    return (
      <View className="gap-1">
        <WaitingNotice waiting={waiting} />
        <View className="items-center">
          <TextButton
            label={t('paywall.declined')}
            onPress={() => setDeclined(true)}
          />
        </View>
      </View>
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
        onPress={() => {
          setDeclined(false);
          buy(plan);
        }}
      />
      <RestoreLink />
      <LegalLinks
        note={`${t(`paywall.renewal.${plan}`)} ${t('paywall.alwaysFree')}`}
      />
    </View>
  );
}
