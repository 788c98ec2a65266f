import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import { useStatus } from '@/hooks/poses/usePoses';
import { useOneTap } from '@/hooks/useOneTap';
import { useTier } from '@/hooks/useShown';
import { useHasLargeText, useTextScale } from '@/hooks/useTextScale';
import { vibrateFor } from '@/motion/haptics';
import { canTrackProgress } from '@/rules/plans';
import { STATUSES, type Status } from '@/rules/schemas/progress';
import { Chip } from '../Chip';
import { Section } from '../Section';
import { Text } from '../Text';
import { GoldBurst } from './GoldBurst';
import { STATUS_ICONS } from './statusIcons';

const CHOICES = [null, ...STATUSES];
const LETTER_WIDTH = 7.5;
/** What gutters, gaps and frames take from a row of all four. */
const AROUND_WORDS = 124;

export function StatusPicker({ poseId }: { poseId: string }): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const { actions } = useAccount();
  const current = useStatus(poseId);
  const allowed = canTrackProgress(useTier());
  const [justMastered, setJustMastered] = useState(false);

  const labelOf = (status: Status | null): string =>
    t(`status.${status ?? 'none'}`);
  const words =
    CHOICES.map(labelOf).join('').length * LETTER_WIDTH * useTextScale();
  const hasLargeText = useHasLargeText();
  const twoByTwo = words > useWindowDimensions().width - AROUND_WORDS;

  function choose(status: Status | null): void {
    if (status === current) return;
    actions.progress.change(poseId, { status });
    setJustMastered(status === 'mastered');
    if (status === 'mastered') vibrateFor.poseMastered();
    else vibrateFor.statusChanged();
  }

  return (
    <Section title={t('pose.status')} locked={!allowed}>
      <View
        role="radiogroup"
        aria-label={t('pose.status')}
        className="flex-row flex-wrap gap-1"
      >
        {CHOICES.map((status) => (
          <View
            key={String(status)}
            className={twoByTwo ? 'min-w-[49%] grow' : 'min-w-[68px] grow'}
          >
            <StatusChip
              status={status}
              label={labelOf(status)}
              stacked={!twoByTwo || hasLargeText}
              locked={!allowed}
              checked={status === current}
              onPress={() =>
                whenAllowed(allowed, { lock: 'progress' }, () => choose(status))
              }
            />
            {status === 'mastered' && justMastered && <GoldBurst />}
          </View>
        ))}
      </View>
      <Text variant="small" tone="muted">
        {t(`statusMeaning.${current ?? 'none'}`)}
      </Text>
    </Section>
  );
}

interface StatusChipProps {
  status: Status | null;
  label: string;
  /** It then opens the Paywall, on which a second tap must not land. */
  locked: boolean;
  stacked: boolean;
  checked: boolean;
  onPress: () => void;
}

function StatusChip({
  status,
  locked,
  onPress,
  ...chip
}: StatusChipProps): ReactElement {
  const press = useOneTap(onPress, !locked);
  return (
    <Chip
      {...chip}
      role="radio"
      icon={STATUS_ICONS[status ?? 'none']}
      tone={status ?? 'ink'}
      onPress={press}
    />
  );
}
