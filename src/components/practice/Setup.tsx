import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPlayer } from '@/hooks/practice/player';
import {
  useLacksVoice,
  usePracticeChoices,
} from '@/hooks/practice/usePracticeChoices';
import { useRecording } from '@/hooks/practice/useRecording';
import { shownStarts, stepStarts } from '@/rules/flows/timing';
import { COUNT_INS } from '@/rules/practice/choices';
import { withoutHolds } from '@/rules/practice/recording';
import { REPEATS, type Repeat } from '@/rules/practice/timeline';
import type { SharedFlow } from '@/rules/schemas/flow';
import { Choices } from '../Choices';
import { Header } from '../Header';
import { Screen } from '../Screen';
import { Section } from '../Section';
import { Text } from '../Text';
import { MuteButton } from './MuteButton';
import type { StartedRun } from './RunView';
import { SetTiming } from './SetTiming';
import { StartButtons } from './StartButtons';
import { StepChoice } from './StepChoice';

/** The way through the steps. */
export interface Course {
  /** An id, since another phone may move or remove the step. */
  firstId?: string;
  repeat: Repeat;
}

interface SetupProps {
  flow: SharedFlow;
  course: Course;
  onCourse: (course: Course) => void;
  onStart: (run: StartedRun) => void;
  onReviewTiming: () => void;
}

/** The choices before a run. */
export function Setup({
  flow,
  course,
  onCourse,
  onStart,
  onReviewTiming,
}: SetupProps): ReactElement {
  const { t } = useTranslation();
  const { id: flowId, title, items, music_url } = flow;
  const [choices, choose] = usePracticeChoices();
  const lacksVoice = useLacksVoice();
  const recording = useRecording(flowId);
  const { repeat, firstId } = course;
  const from = Math.max(
    items.findIndex(({ id }) => id === firstId),
    0
  );

  function practice(countIn: number): void {
    const player = createPlayer({ steps: items, from, countIn, repeat });
    onStart({ player, flowId, title, isRecording: false });
  }

  function record(countIn: number): void {
    const steps = withoutHolds(items);
    const player = createPlayer({ steps, from, countIn, repeat: 'off' });
    recording.record(player);
    onStart({ player, flowId, title, isRecording: true });
  }

  const options = (
    <View className="gap-4 pb-2">
      <Text variant="strong">{title}</Text>
      {lacksVoice && (
        <Text variant="small" tone="muted">
          {t('practice.noVoice')}
        </Text>
      )}
      <Section title={t('practice.countIn')}>
        <Choices
          label={t('practice.countIn')}
          options={COUNT_INS.map((seconds) => ({
            value: String(seconds),
            label: t('steps.seconds', { seconds }),
          }))}
          value={String(choices.countIn)}
          onChange={(seconds) => choose({ countIn: Number(seconds) })}
        />
      </Section>
      <Section title={t('practice.repeat.title')}>
        <Choices
          label={t('practice.repeat.title')}
          options={REPEATS.map((value) => ({
            value,
            label: t(`practice.repeat.${value}`),
          }))}
          value={repeat}
          onChange={(chosen) => onCourse({ firstId, repeat: chosen })}
        />
      </Section>
      <SetTiming flowId={flowId} onReview={onReviewTiming}>
        <StartButtons
          musicUrl={music_url}
          flowSecond={stepStarts(items)[from]}
          onStart={record}
        />
      </SetTiming>
      <Section title={t('practice.startFrom')} />
    </View>
  );

  return (
    <Screen
      footer={
        <StartButtons
          musicUrl={music_url}
          flowSecond={shownStarts(items)[from]}
          onStart={practice}
        />
      }
    >
      <Header exit="close" title={t('practice.action')}>
        <MuteButton />
      </Header>
      <StepChoice
        steps={items}
        chosen={from}
        onChoose={(index) => onCourse({ firstId: items[index]?.id, repeat })}
        header={options}
      />
    </Screen>
  );
}
