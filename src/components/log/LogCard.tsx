import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useCanLog } from '@/hooks/log/useLog';
import { useMissingTopic } from '@/hooks/useMissingTopic';
import { useToday } from '@/hooks/useNow';
import { useOneTap } from '@/hooks/useOneTap';
import { useShown, useTier } from '@/hooks/useShown';
import { useHasLargeText } from '@/hooks/useTextScale';
import { usePaywall } from '@/navigation/paywall';
import { canSeeProgress } from '@/rules/plans';
import { monthOf } from '@/rules/training/days';
import { daysTrained, entriesByWeek } from '@/rules/training/improvement';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { ChevronRight, Lock } from '../icons';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { LogClassButton } from './LogButton';
import { WeekBars } from './WeekBars';

/** Home's way into the log. It shows no figure until the phone has the log. */
export function LogCard(): ReactElement {
  const { t } = useTranslation();
  const { whenAllowed } = usePaywall();
  const hasLargeText = useHasLargeText();
  const today = useToday();
  const log = useShown((data) => data.log);
  const canLog = useCanLog();
  const canRead = canSeeProgress(useTier());
  const hasFigures = !useMissingTopic(['log']) && canRead;
  const open = useOneTap(() =>
    whenAllowed(canRead, { lock: 'log' }, () => router.navigate('/log'))
  );
  const count = daysTrained(log, monthOf(today));

  return (
    <Card>
      <Pressable
        role="button"
        onPress={open}
        className="min-h-[68px] flex-row items-center gap-2 p-3 active:opacity-60"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-2">
          <TextColumn width={130}>
            <Text variant="heading">{t('log.title')}</Text>
            {hasFigures && (
              <Text variant="small" tone="muted">
                {t('log.days', { count })}
              </Text>
            )}
            {!canRead && (
              <Text variant="small" tone="muted">
                {t('paywall.needsPremium')}
              </Text>
            )}
          </TextColumn>
          {hasFigures && (
            <View className={hasLargeText ? 'w-full' : 'w-24'}>
              <WeekBars counts={entriesByWeek(log, today)} height={36} />
            </View>
          )}
        </View>
        <Icon of={canRead ? ChevronRight : Lock} tone="muted" size={18} />
      </Pressable>
      {canLog && <LogClassButton compact className="mx-3 mb-3" />}
    </Card>
  );
}
