import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  useIsLocked,
  usePose,
  usePoseName,
  usePoses,
} from '@/hooks/poses/usePoses';
import type { Pose } from '@/rules/schemas/pose';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Lock, Plus } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Section } from '../Section';
import { Text } from '../Text';

/** The rest of a card, the gutter and the edge of the next card. A name wraps to leave room for them. */
const BESIDE_NAME = 140;

interface NextPosesProps {
  afterPoseId: string | null | undefined;
  onPick: (pose: Pose) => void;
}

/** What a pose leads to, or else the mounts: a row that came and went would move the grid under a finger. */
export const NextPoses = memo(function NextPoses({
  afterPoseId,
  onPick,
}: NextPosesProps): ReactNode {
  const { t } = useTranslation();
  const previous = usePose(afterPoseId);
  const name = usePoseName(previous);
  const poses = usePoses();
  const following = poses.filter(({ id }) => previous?.leads_to.includes(id));
  const [title, next] =
    following.length > 0
      ? [t('editor.leadsTo', { name }), following]
      : [t('editor.mounts'), poses.filter(({ kind }) => kind === 'mount')];
  if (next.length === 0) return null;

  return (
    <View className="py-1.5">
      <Section title={title}>
        <ScrollView
          key={afterPoseId}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          className="-mx-4"
          contentContainerClassName="gap-2 px-4"
        >
          {next.map((pose) => (
            <NextPose key={pose.id} pose={pose} onPress={() => onPick(pose)} />
          ))}
        </ScrollView>
      </Section>
    </View>
  );
});

function NextPose({
  pose,
  onPress,
}: {
  pose: Pose;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const name = usePoseName(pose);
  const locked = useIsLocked(pose);
  const label = t('editor.addNamed', { name });
  const maxWidth = useWindowDimensions().width - BESIDE_NAME;

  return (
    <Card
      label={locked ? `${label}, ${t('paywall.needsPremium')}` : label}
      onPress={onPress}
      className="flex-row items-center gap-2 pr-2"
    >
      <PoseThumb pose={pose} />
      <View style={{ maxWidth }}>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone={pose.difficulty}>
          {t(`difficulty.${pose.difficulty}`)}
        </Text>
      </View>
      <Icon of={locked ? Lock : Plus} tone="muted" size={16} />
    </Card>
  );
}
