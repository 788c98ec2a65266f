import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { ShareResult } from '@/hooks/sharing/useSharing';
import { explainFailure } from '@/i18n/explain';
import { Icon } from '../Icon';
import { Check, CircleAlert } from '../icons';
import { Text } from '../Text';

export function ShareResults({
  results,
}: {
  results: ShareResult[];
}): ReactNode {
  const { t } = useTranslation();
  const describe = ({ address, failure }: ShareResult): string =>
    failure
      ? t('share.failed', { address, reason: explainFailure(failure) })
      : t('share.done', { address });
  // As one, since VoiceOver cuts each announcement short for the next.
  useAnnouncement(results.map(describe).join('\n'));

  return results.map((result) => {
    const tone = result.failure ? 'danger' : 'competent';
    return (
      <View key={result.address} className="flex-row gap-2">
        <Icon of={result.failure ? CircleAlert : Check} tone={tone} size={18} />
        <Text variant="small" tone={tone} className="flex-1">
          {describe(result)}
        </Text>
      </View>
    );
  });
}
