import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useIsLocked,
  useOpenPose,
  usePose,
  usePoseName,
  useStatus,
} from '@/hooks/poses/usePoses';
import { Card } from '../Card';
import { Lock } from '../icons';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { TextColumn } from '../TextColumn';
import { StatusTag } from './PoseTags';
import { PoseThumb } from './PoseThumb';

interface PoseRowProps {
  poseId: string;
  /** A second line, such as when something happened. */
  detail?: string | null;
  /** Further lines. */
  children?: ReactNode;
}

/** A pose in a list, with the viewer's own status. It opens the pose. */
export const PoseRow = memo(function PoseRow({
  poseId,
  detail,
  children,
}: PoseRowProps): ReactElement {
  const { t } = useTranslation();
  const pose = usePose(poseId);
  const name = usePoseName(pose);
  const status = useStatus(poseId);
  const locked = useIsLocked(pose);
  const openPose = useOpenPose();

  return (
    <Card
      onPress={pose && (() => openPose(pose))}
      className="mb-2 flex-row items-center gap-3 p-1.5 pr-3"
    >
      <PoseThumb pose={pose} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1 py-1">
        <TextColumn width={124}>
          <Text variant="strong" tone={pose ? 'ink' : 'muted'}>
            {name}
          </Text>
          {detail ? (
            <Text variant="small" tone="muted">
              {detail}
            </Text>
          ) : null}
          {children}
        </TextColumn>
        {pose && status && <StatusTag status={status} />}
        {locked && (
          <Tag label={t('paywall.premium')} tone="muted" icon={Lock} />
        )}
      </View>
    </Card>
  );
});
