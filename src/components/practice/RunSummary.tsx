import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Player } from '@/hooks/practice/player';
import { goBack } from '@/navigation/routes';
import { formatTime } from '@/rules/flows/times';
import { summarize } from '@/rules/practice/readings';
import { posesOfSteps } from '@/rules/training/logDraft';
import { Announcement } from '../Announcement';
import { Button } from '../Button';
import { Card } from '../Card';
import { StepLine } from '../flows/StepLine';
import { Icon } from '../Icon';
import { Check, Play, RotateCcw } from '../icons';
import { List } from '../List';
import { LogButton } from '../log/LogButton';
import { Screen } from '../Screen';
import { Text } from '../Text';

interface RunSummaryProps {
  player: Player;
  title: string;
  /** Given if the run was closed before its end. */
  onResume?: () => void;
  onAgain: () => void;
}

export function RunSummary({
  player,
  title,
  onResume,
  onAgain,
}: RunSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { run, now } = useStore(player.moment);
  const { seconds, done, rounds } = summarize(run, now);
  const poses = posesOfSteps(done);

  const top = (
    <View className="gap-4 pb-4 pt-8">
      <View className="gap-1">
        <Announcement role="heading" variant="title">
          {t(onResume ? 'practice.soFar' : 'practice.finished')}
        </Announcement>
        <Text tone="muted">{title}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Figure label={t('practice.time')} value={formatTime(seconds)} />
        <Figure
          label={t('practice.steps')}
          value={t('practice.place', {
            number: done.length,
            total: run.steps.length,
          })}
        />
        {rounds > 1 && (
          <Figure label={t('practice.rounds')} value={String(rounds)} />
        )}
      </View>
    </View>
  );

  return (
    <Screen
      footer={
        <>
          {poses.length > 0 && (
            <LogButton
              replacesScreen
              label={t('log.logRun')}
              subjects={poses}
              className="w-full"
            />
          )}
          <Button
            variant="secondary"
            icon={onResume ? Play : RotateCcw}
            label={t(onResume ? 'practice.resume' : 'practice.again')}
            onPress={onResume ?? onAgain}
            className="max-w-full grow"
          />
          <Button
            label={t('common.done')}
            onPress={goBack}
            className="max-w-full grow-[3]"
          />
        </>
      }
    >
      <List
        data={done}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={top}
        renderItem={({ item }) => (
          <Card accessible className="mb-2 flex-row pr-3">
            <StepLine
              item={item}
              index={run.steps.indexOf(item)}
              start={undefined}
            >
              <Icon of={Check} tone="competent" />
            </StepLine>
          </Card>
        )}
      />
    </Screen>
  );
}

function Figure({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Card accessible className="max-w-full grow p-3">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      <Text variant="title" tone="accent">
        {value}
      </Text>
    </Card>
  );
}
