import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNow } from '@/hooks/useNow';
import { usePoses } from '@/hooks/poses/usePoses';
import { useShown } from '@/hooks/useShown';
import { formatAgo } from '@/i18n/format';
import { recentChanges } from '@/rules/training/dashboard';
import { Card } from '../Card';
import { PoseRow } from '../poses/PoseRow';
import { Section } from '../Section';
import { Text } from '../Text';

export function RecentChanges(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const changes = recentChanges(
    usePoses(),
    useShown((data) => data.progress)
  );

  return (
    <Section title={t('home.recent')}>
      <View>
        {changes.map(({ pose, status, changedAt }) => {
          const ago = formatAgo(changedAt, now);
          return (
            <PoseRow
              key={pose.id}
              poseId={pose.id}
              detail={status ? ago : t('home.statusCleared', { ago })}
            />
          );
        })}
        {changes.length === 0 && (
          <Card className="p-3">
            <Text tone="muted">{t('home.noChanges')}</Text>
          </Card>
        )}
      </View>
    </Section>
  );
}
