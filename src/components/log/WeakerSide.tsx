import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/context/AccountContext';
import { useShown, useTier } from '@/hooks/useShown';
import { usePaywall } from '@/navigation/paywall';
import { canTrackProgress } from '@/rules/plans';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { SideChips } from './SideChips';

export function WeakerSide({ poseId }: { poseId: string }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useAccount();
  const { whenAllowed } = usePaywall();
  const side = useShown(({ progress }) => progress[poseId]?.weak_side ?? null);
  const allowed = canTrackProgress(useTier());

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <TextColumn width={120}>
        <Text variant="label" tone="muted">
          {t('log.weakerSide')}
        </Text>
      </TextColumn>
      <TextColumn width={150}>
        <SideChips
          label={t('log.weakerSide')}
          value={side}
          locked={!allowed}
          onChange={(weak_side) =>
            whenAllowed(allowed, { lock: 'progress' }, () =>
              actions.progress.change(poseId, { weak_side })
            )
          }
        />
      </TextColumn>
    </View>
  );
}
