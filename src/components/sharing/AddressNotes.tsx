import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RefusalCode } from '@/rules/refusals';
import {
  finishTyping,
  mistypedAddresses,
  replaceChip,
  type Chips,
} from '@/rules/sharing/chips';
import { likelyMeant } from '@/rules/sharing/typos';
import { toSingleLine } from '@/rules/text';
import { Announcement } from '../Announcement';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

const MOST_OFFERS = 3;
const MOST_SKIPPED = 20;

interface AddressNotesProps {
  field: Chips;
  refused: Record<string, RefusalCode>;
  error?: RefusalCode;
  onChange: (update: (field: Chips) => Chips) => void;
}

/** Under an address field: what is wrong, what may be a typo, and what was skipped. */
export function AddressNotes({
  field,
  refused,
  error,
  onChange,
}: AddressNotesProps): ReactElement {
  const { t } = useTranslation();
  const { chips, skipped } = field;
  const count = mistypedAddresses(chips).length;
  const refusals = [...new Set(chips.flatMap((chip) => refused[chip] ?? []))];
  const problems = [
    error && t(`refusals.${error}`),
    count > 0 && t('share.incomplete', { count }),
    ...refusals.map((code) =>
      t('share.failed', {
        address: chips.filter((chip) => refused[chip] === code).join(', '),
        reason: t(`refusals.${code}`),
      })
    ),
  ].filter(Boolean);
  const offers = finishTyping(field)
    .chips.map((chip) => ({ chip, address: likelyMeant(chip) }))
    .filter(({ address }) => address)
    .slice(0, MOST_OFFERS);
  const lines = skipped
    .slice(0, MOST_SKIPPED)
    .map((line) => t('share.quote', { text: toSingleLine(line) }));
  if (skipped.length > MOST_SKIPPED)
    lines.push(t('share.moreChips', { number: skipped.length - MOST_SKIPPED }));

  return (
    <>
      {problems.length > 0 && (
        <Announcement role="alert" variant="small" tone="danger">
          {problems.join('\n')}
        </Announcement>
      )}
      {offers.map(({ chip, address }) => (
        <View key={chip} className="-my-1 items-start">
          <TextButton
            label={t('share.didYouMean', { address })}
            onPress={() =>
              onChange((now) => replaceChip(finishTyping(now), chip, address))
            }
          />
        </View>
      ))}
      {lines.length > 0 && (
        <Text variant="small" tone="muted" numberOfLines={6}>
          {t('share.skipped', { lines: lines.join(', ') })}
        </Text>
      )}
    </>
  );
}
