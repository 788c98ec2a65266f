import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { formatPercent, formatPrice } from '@/i18n/format';
import { yearlySaving } from '@/rules/offers';
import type { Plan } from '@/rules/schemas/account';
import type { Offer } from '@/services/types';
import { Icon } from '../Icon';
import { Circle, CircleDot } from '../icons';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';

interface OffersProps {
  offers: readonly Offer[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

/** Each offer shows the amount that is billed, as the stores require. */
export function Offers({
  offers,
  chosen,
  onChoose,
}: OffersProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const monthlyPrice =
    offers.find(({ plan }) => plan === 'monthly')?.price ?? 0;

  return (
    <View
      role="radiogroup"
      aria-label={t('subscription.plan')}
      className="gap-2"
    >
      {offers.map(({ plan, price, currency }) => {
        const checked = plan === chosen;
        const saving =
          plan === 'yearly' ? yearlySaving(monthlyPrice, price) : 0;
        return (
          <Pressable
            key={plan}
            role="radio"
            aria-checked={checked}
            onPress={() => onChoose(plan)}
            className={clsx(
              'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 rounded border-2 bg-panel px-3 py-2.5 active:opacity-70',
              checked ? 'border-accent' : 'border-line'
            )}
          >
            <Icon
              of={checked ? CircleDot : Circle}
              tone={checked ? 'accent' : 'muted'}
            />
            <TextColumn
              width={96}
              className="flex-row flex-wrap items-center gap-x-3 gap-y-1"
            >
              <Text variant="button">{t(`plans.${plan}`)}</Text>
              {saving > 0 && (
                <Tag
                  tone="competent"
                  label={t('paywall.saving', {
                    percent: formatPercent(saving, language),
                  })}
                />
              )}
            </TextColumn>
            <View className="items-end">
              <Text variant="heading">
                {formatPrice(price, currency, language)}
              </Text>
              <Text variant="small" tone="muted">
                {t(`paywall.per.${plan}`)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
