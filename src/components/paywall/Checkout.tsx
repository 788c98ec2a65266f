import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import { useWaitingPurchase } from '@/hooks/paywall/useWaitingPurchase';
import { useIsCramped } from '@/hooks/useTextScale';
import type { Locked } from '@/navigation/paywall';
import type { Plan } from '@/rules/schemas/account';
import { Crown } from '../icons';
import { LegalLinks } from '../LegalLinks';
import { Notice } from '../Notice';
import { NotLoaded } from '../NotLoaded';
import { ScrollBody } from '../ScrollBody';
import { TextButton } from '../TextButton';
import { BuyFooter } from './BuyFooter';
import { Offers } from './Offers';
import { Benefits, Pitch } from './Pitch';
import { RestoreLink } from './RestoreLink';
import { WaitingNotice } from './WaitingNotice';

interface CheckoutProps {
  hero: ReactNode;
  locked: Locked;
}

/** The Paywall's body. Buy stays at the bottom, with the price that it charges. */
export function Checkout({ hero, locked }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const { offers, buy, buying } = usePurchase();
  // Where not all fits, both plans come first.
  const cramped = useIsCramped();
  const waiting = useWaitingPurchase();
  const [choice, setChoice] = useState<Plan>();
  // Apple does not tell when a parent says no.
  const [declined, setDeclined] = useState(false);

  const isPending = waiting === 'pending' && !declined && !buying;
  const isWaiting = isPending || waiting === 'unconfirmed';
  const yearlyFirst = [...(offers.data ?? [])].sort(
    (a, b) => b.price - a.price
  );
  const offer =
    yearlyFirst.find(({ plan }) => plan === choice) ?? yearlyFirst[0];

  function renderPlans(): ReactElement {
    if (waiting === 'unconfirmed') return <WaitingNotice waiting={waiting} />;
    if (isPending)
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
    if (!offer)
      return (
        <Notice
          icon={Crown}
          title={t('paywall.unavailableTitle')}
          body={t('paywall.unavailableBody')}
        />
      );
    return (
      <>
        {!cramped && <Benefits />}
        <Offers offers={yearlyFirst} chosen={offer.plan} onChoose={setChoice} />
        {cramped && <Benefits />}
        <View>
          <RestoreLink />
          <LegalLinks
            note={`${t(`paywall.renewal.${offer.plan}`)} ${t('paywall.alwaysFree')}`}
          />
        </View>
      </>
    );
  }

  return (
    <>
      <ScrollBody hero={hero}>
        <Pitch locked={locked} />

        {renderPlans()}
      </ScrollBody>
      {offer && !isWaiting && (
        <BuyFooter
          offer={offer}
          busy={buying}
          onBuy={() => {
            setDeclined(false);
            buy(offer.plan);
          }}
        />
      )}
    </>
  );
}
