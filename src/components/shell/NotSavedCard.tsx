import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { useNotSaved } from '@/hooks/shell/useNotSaved';
import { byId } from '@/rules/flows/merge';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { describeEdit } from '@/sync/edits';
import type { NotSaved } from '@/sync/outbox';
import { explainRejection } from '@/sync/verdicts';
import { Button } from '../Button';
import { Card } from '../Card';
import { DangerDialog } from '../DangerDialog';
import { describeHold, joinFacts } from '../flows/describeSteps';
import { FilePenLine } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';

/** What was not saved and why. Its words can be selected, so that they can be copied elsewhere. */
export function NotSavedCard({ row }: { row: NotSaved }): ReactElement {
  const { t } = useTranslation();
  const { remedy, discard } = useNotSaved(row);
  const [discarding, setDiscarding] = useState(false);
  const descriptions = row.edits.map(describeEdit);
  const lines = new Set(descriptions.flatMap((edit) => edit.lines));
  const steps = byId(descriptions.flatMap((edit) => edit.steps ?? []));
  const subject = descriptions.at(-1);
  const pose = usePose(subject?.poseId);
  const poseName = usePoseName(pose);
  const title = subject
    ? (subject.title ?? poseName)
    : t('notSaved.unreadable');

  return (
    <Card className="mb-2 gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <PoseThumb pose={pose} fallback={FilePenLine} />
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="small" tone="danger">
            {row.reason === 'unreadable'
              ? t('notSaved.unreadableBody')
              : explainRejection(row.reason)}
          </Text>
        </View>
      </View>
      {lines.size > 0 && (
        <Text selectable tone="muted">
          {[...lines].join('\n')}
        </Text>
      )}
      {[...steps.values()].map((step) => (
        <StepWords key={step.id} step={step} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          label={t('common.discard')}
          onPress={() => setDiscarding(true)}
          className="grow"
        />
        {subject && remedy && (
          <Button
            compact
            label={remedy.label}
            onPress={remedy.run}
            className="grow"
          />
        )}
      </View>
      {discarding && (
        <DangerDialog
          title={t('common.unsavedTitle')}
          body={title}
          confirmLabel={t('common.discard')}
          onConfirm={discard}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

function StepWords({ step }: { step: FlowItem }): ReactElement {
  const { t } = useTranslation();
  const { side, seconds, cue } = step;
  const words = joinFacts(
    useStepName(step),
    side ? t(`steps.side.${side}`) : '',
    seconds ? describeHold(seconds, t) : '',
    cue ?? ''
  );
  return <Text selectable>{words}</Text>;
}
