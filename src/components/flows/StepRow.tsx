import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useOpenPose, usePose, useStatus } from '@/hooks/poses/usePoses';
import { useOneTap } from '@/hooks/useOneTap';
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
  const press = useOneTap(pose && (() => openPose(pose)));
  // The times take the room of the status's word.
  const Badge = step.start === undefined ? StatusTag : StatusMark;

  return (
    <Card className="mb-2 flex-row items-center">
      <Pressable
        role={pose && 'button'}
        tabIndex={pose ? 0 : -1}
        onPress={pose && press}
        className="flex-1 flex-row pr-2.5 active:opacity-70"
      >
        <StepLine {...step}>{status && <Badge status={status} />}</StepLine>
      </Pressable>
      <PlayFromHere
        iconOnly
        musicUrl={musicUrl}
        item={step.item}
        start={step.start}
      />
    </Card>
  );
});

function StatusMark({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      // A view that draws nothing would be left out of the native tree, with its label.
      collapsable={false}
      role="img"
      aria-label={t(`status.${status}`)}
    >
      <Icon of={STATUS_ICONS[status]} tone={status} size={18} />
    </View>
  );
}
