import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePurchase } from '@/hooks/paywall/usePurchase';
import { useWaitingPurchase } from '@/hooks/paywall/useWaitingPurchase';
import type { Locked } from '@/navigation/paywall';
import type { Plan } from '@/rules/schemas/account';
import { NotLoaded } from '../NotLoaded';
import { ScrollBody } from '../ScrollBody';
import { TextButton } from '../TextButton';
import { BuyFooter } from './BuyFooter';
import { Pitch } from './Pitch';
import { Plans } from './Plans';
import { WaitingNotice } from './WaitingNotice';

interface CheckoutProps {
  hero: ReactNode;
  locked: Locked;
}

/** The Paywall's body. Buy stays at the bottom, with the price that it charges. */
export function Checkout({ hero, locked }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const { offers, buy, buying } = usePurchase();
  const purchase = useWaitingPurchase();
  const [choice, setChoice] = useState<Plan>();
  // Apple does not tell when a parent says no.
  const [declined, setDeclined] = useState(false);

  const triesAgain = purchase === 'pending' && (declined || buying);
  const waiting = triesAgain ? undefined : purchase;
  const yearlyFirst = [...(offers.data ?? [])].sort(
    (a, b) => b.price - a.price
  );
  const offer =
    yearlyFirst.find(({ plan }) => plan === choice) ?? yearlyFirst[0];

  return (
    <>
      <ScrollBody hero={hero}>
        <Pitch locked={locked} />
        {waiting && <WaitingNotice waiting={waiting} />}
        {waiting === 'pending' && (
          <View className="-mt-3 items-center">
            <TextButton
              label={t('paywall.declined')}
              onPress={() => setDeclined(true)}
            />
          </View>
        )}
        {!waiting && !offers.data && (
          <NotLoaded query={offers} skeleton="rows" />
        )}
        {!waiting && offers.data && (
          <Plans
            offers={yearlyFirst}
            chosen={offer?.plan}
            onChoose={setChoice}
          />
        )}
      </ScrollBody>
      {!waiting && offer && (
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
