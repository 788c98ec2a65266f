import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenPose, usePose, useStatus } from '@/hooks/poses/usePoses';
import type { Status } from '@/rules/schemas/progress';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { PlayFromHere } from '../music/PlayFromHere';
import { StatusTag } from '../poses/PoseTags';
import { STATUS_ICONS } from '../poses/statusIcons';
import { StepLine, type StepLineProps } from './StepLine';

/** A step in a flow's view, with the viewer's own status. It opens its pose. */
export const StepRow = memo(function StepRow({
  musicUrl,
  ...step
}: StepLineProps & { musicUrl: string | null }): ReactElement {
  const pose = usePose(step.item.pose_id);
  const status = useStatus(pose?.id ?? '');
  const openPose = useOpenPose();
  // The times take the room of the status's word.
  const Badge = step.start === undefined ? StatusTag : StatusMark;

  return (
    <View className="mb-2 flex-row items-center">
      <Card
        onPress={pose && (() => openPose(pose))}
        className="flex-1 flex-row pr-3"
      >
        <StepLine {...step}>{status && <Badge status={status} />}</StepLine>
      </Card>
      <PlayFromHere
        iconOnly
        musicUrl={musicUrl}
        item={step.item}
        start={step.start}
      />
    </View>
  );
});

function StatusMark({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t(`status.${status}`)}>
      <Icon of={STATUS_ICONS[status]} tone={status} size={18} />
    </View>
  );
}
