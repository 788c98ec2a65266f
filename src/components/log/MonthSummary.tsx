import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '@/hooks/useNow';
import { useShown } from '@/hooks/useShown';
import { monthOf } from '@/rules/training/days';
import {
  entriesByWeek,
  monthFigures,
  WEEKS_SHOWN,
} from '@/rules/training/improvement';
import { Card } from '../Card';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { WeekBars } from './WeekBars';

/** Of "6 days this month", the number is drawn large, above the words. */
const LEADING_NUMBER = /^[\d\s.,]+/;

/** The month in three figures, and the last weeks as bars. */
export const MonthSummary = memo(function MonthSummary(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const log = useShown((data) => data.log);
  const progress = useShown((data) => data.progress);
  const { days, poses, movedUp } = useMemo(
    () => monthFigures(log, progress, monthOf(today)),
    [log, progress, today]
  );
  const counts = entriesByWeek(log, today);

  return (
    <Card className="mb-2 gap-3 p-3">
      <View className="flex-row flex-wrap gap-2">
        <Figure value={days} label={t('log.days', { count: days })} />
        <Figure value={poses} label={t('log.poses', { count: poses })} />
        <Figure value={movedUp} label={t('log.movedUp')} />
      </View>
      <View
        accessible
        role="img"
        aria-label={t('log.byWeek', { counts: counts.join(', ') })}
        className="gap-1"
      >
        <WeekBars counts={counts} height={64} />
        <View className="flex-row justify-between gap-3">
          <Text variant="small" tone="muted" className="shrink">
            {t('log.weeksAgo', { weeks: WEEKS_SHOWN })}
          </Text>
          <Text variant="small" tone="muted" className="shrink text-right">
            {t('log.thisWeek')}
          </Text>
        </View>
      </View>
    </Card>
  );
});

function Figure({
  value,
  label,
}: {
  value: number;
  label: string;
}): ReactElement {
  return (
    <TextColumn width={80}>
      <View accessible>
        <Text variant="title">{value}</Text>
        <Text variant="small" tone="muted">
          {label.replace(LEADING_NUMBER, '')}
        </Text>
      </View>
    </TextColumn>
  );
}
