import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useIsLocked, usePose, usePoseName } from '@/hooks/poses/usePoses';
import { useShown } from '@/hooks/useShown';
import type { Pose } from '@/rules/schemas/pose';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Lock, Plus } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Section } from '../Section';
import { Text } from '../Text';

interface NextPosesProps {
  afterPoseId: string | null | undefined;
  onPick: (pose: Pose) => void;
}

/** The poses that the catalog says a pose leads to. */
export const NextPoses = memo(function NextPoses({
  afterPoseId,
  onPick,
}: NextPosesProps): ReactNode {
  const { t } = useTranslation();
  const previous = usePose(afterPoseId);
  const name = usePoseName(previous);
  const next = useShown(
    useShallow(({ catalog }) =>
      (previous?.leads_to ?? [])
        .flatMap((id) => catalog.poses[id] ?? [])
        .filter(({ published }) => published)
    )
  );
  if (next.length === 0) return null;

  return (
    <View className="py-1.5">
      <Section title={t('editor.leadsTo', { name })}>
        <ScrollView
          key={afterPoseId}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2"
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

  return (
    <Card
      label={locked ? `${label}, ${t('paywall.needsPremium')}` : label}
      onPress={onPress}
      className="flex-row items-center gap-2 pr-2"
    >
      <PoseThumb pose={pose} />
      <View>
        <Text variant="strong">{name}</Text>
        <Text variant="small" tone={pose.difficulty}>
          {t(`difficulty.${pose.difficulty}`)}
        </Text>
      </View>
      <Icon of={locked ? Lock : Plus} tone="muted" size={16} />
    </Card>
  );
}
