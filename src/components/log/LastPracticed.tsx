import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOwnOrSharedFlow } from '@/hooks/flows/useFlows';
import { useLastPracticedId } from '@/hooks/log/useLastPracticed';
import { FlowRow } from '../flows/FlowRow';
import { Icon } from '../Icon';
import { Play } from '../icons';

/** The flow that was last practiced, one tap from its next run. */
export function LastPracticed(): ReactNode {
  const { t } = useTranslation();
  const id = useLastPracticedId();
  const flow = useOwnOrSharedFlow(id);
  if (!flow) return null;

  return (
    <View className="-my-2">
      <FlowRow
        flow={flow}
        lead={t('log.lastPracticed')}
        onPress={() => router.navigate(`/flow/${id}/practice`)}
      >
        <Icon of={Play} tone="accent" />
      </FlowRow>
    </View>
  );
}
