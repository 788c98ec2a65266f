import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFlow } from '@/hooks/flows/useFlows';
import { useRecording } from '@/hooks/practice/useRecording';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { shownStarts } from '@/rules/flows/timing';
import { withHolds } from '@/rules/practice/recording';
import { Button } from '../Button';
import { Card } from '../Card';
import { describeCount, describeHold } from '../flows/describeSteps';
import { StepLine } from '../flows/StepLine';
import { Timeline } from '../flows/Timeline';
import { Header } from '../Header';
import { Play, SkipBack } from '../icons';
import { List } from '../List';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { FlowGone } from './FlowGone';

interface TimingReviewProps {
  flowId: string;
  /** Given if the recording was closed before its end. */
  onResume?: () => void;
  /** Given if a tap has just ended the last step. */
  onUndoTap?: () => void;
  /** It was saved or discarded. */
  onEnd: () => void;
}

/** Today's steps with the recorded holds, to confirm. Leaving without an answer keeps them as a draft. */
export function TimingReview({
  flowId,
  onResume,
  onUndoTap,
  onEnd,
}: TimingReviewProps): ReactElement {
  const { t } = useTranslation();
  const flow = useFlow(flowId);
  const recording = useRecording(flowId);
  useAnnouncement(t('timing.confirm'));
  if (!flow) return <FlowGone />;

  const steps = withHolds(flow.items, recording.holds);
  const starts = shownStarts(steps);

  function discard(): void {
    recording.discard();
    onEnd();
  }

  const top = (
    <View className="gap-3 pb-3">
      <Text tone="muted">{t('timing.onlyHolds')}</Text>
      {onResume && (
        <Button
          compact
          variant="secondary"
          icon={Play}
          label={t('practice.resume')}
          onPress={onResume}
        />
      )}
      {onUndoTap && (
        <Button
          compact
          variant="secondary"
          icon={SkipBack}
          label={t('timing.undo')}
          onPress={onUndoTap}
        />
      )}
      <Timeline
        heading={describeCount(steps, t)}
        items={steps}
        musicSeconds={flow.music_seconds}
      />
    </View>
  );

  return (
    <Screen
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.discard')}
            onPress={discard}
            className="max-w-full grow"
          />
          <Button
            label={t('common.save')}
            onPress={() => recording.save(onEnd)}
            className="max-w-full grow-[3]"
          />
        </>
      }
    >
      <Header exit="close" title={t('timing.confirm')} />
      <List
        data={steps}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={top}
        renderItem={({ item, index }) => (
          <Card accessible className="mb-2 flex-row pr-3">
            <StepLine item={item} index={index} start={starts[index]}>
              <OldHold
                before={flow.items[index]?.seconds}
                after={item.seconds}
              />
            </StepLine>
          </Card>
        )}
      />
    </Screen>
  );
}

interface OldHoldProps {
  before: number | null | undefined;
  after: number | null;
}

function OldHold({ before, after }: OldHoldProps): ReactNode {
  const { t } = useTranslation();
  if (!before || before === after) return null;
  return (
    <Text variant="small" tone="accent">
      {t('timing.was', { hold: describeHold(before, t) })}
    </Text>
  );
}
