import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsCramped } from '@/hooks/useTextScale';
import type { Plan } from '@/rules/schemas/account';
import type { Offer } from '@/services/types';
import { Crown } from '../icons';
import { LegalLinks } from '../LegalLinks';
import { Notice } from '../Notice';
import { Offers } from './Offers';
import { Benefits } from './Pitch';
import { RestoreLink } from './RestoreLink';

interface PlansProps {
  offers: Offer[];
  /** None if the store sells nothing. */
  chosen: Plan | undefined;
  onChoose: (plan: Plan) => void;
}

/** What Premium brings and costs, and its terms. */
export function Plans({ offers, chosen, onChoose }: PlansProps): ReactElement {
  const { t } = useTranslation();
  // Where not all fits, both plans come first.
  const cramped = useIsCramped();

  if (!chosen)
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
      <Offers offers={offers} chosen={chosen} onChoose={onChoose} />
      {cramped && <Benefits />}
      <View>
        <RestoreLink />
        <LegalLinks
          note={`${t(`paywall.renewal.${chosen}`)} ${t('paywall.alwaysFree')}`}
        />
      </View>
    </>
  );
}
