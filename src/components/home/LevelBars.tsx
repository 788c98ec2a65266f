import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '@/hooks/useLanguage';
import { usePoses } from '@/hooks/poses/usePoses';
import { useShown } from '@/hooks/useShown';
import { formatPercent } from '@/i18n/format';
import { levelProgress } from '@/rules/training/dashboard';
import { Card } from '../Card';
import { Section } from '../Section';
import { Text } from '../Text';

const SEGMENTS = 20;

export function LevelBars(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const levels = levelProgress(
    usePoses(),
    useShown((data) => data.progress)
  );

  return (
    <Section title={t('home.byLevel')}>
      <Card className="gap-3 p-3">
        {levels.map(({ difficulty, mastered, total, percent }) => {
          // The first mastered pose lights a segment, and only the last lights them all.
          const lit = Math.max(
            Math.min(mastered, 1),
            Math.floor((percent * SEGMENTS) / 100)
          );
          const name = t(`difficulty.${difficulty}`);
          return (
            <View
              key={difficulty}
              accessible
              role="progressbar"
              aria-label={name}
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={percent}
              className="gap-1"
            >
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Text variant="strong" className="grow">
                  {name}
                </Text>
                <View className="flex-row items-center gap-2">
                  <Text variant="small" tone="muted">
                    {t('common.usedOfLimit', { used: mastered, limit: total })}
                  </Text>
                  <Text
                    variant="label"
                    tone={difficulty}
                    className="min-w-10 text-right"
                  >
                    {formatPercent(percent, language)}
                  </Text>
                </View>
              </View>
              <View className="flex-row gap-0.5">
                {Array.from({ length: SEGMENTS }, (_, segment) => (
                  <View
                    key={segment}
                    className={`h-2 flex-1 bg-${segment < lit ? difficulty : 'line'}`}
                  />
                ))}
              </View>
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
