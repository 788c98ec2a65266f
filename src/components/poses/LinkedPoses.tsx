import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useIsLocked,
  useMissingProgress,
  useOpenPose,
  usePoseName,
  useStatus,
} from '@/hooks/poses/usePoses';
import { useLanguage } from '@/hooks/useLanguage';
import { useTier } from '@/hooks/useShown';
import { useIsCramped } from '@/hooks/useTextScale';
import { poseName } from '@/rules/catalog';
import { canSeeProgress } from '@/rules/plans';
import type { Pose } from '@/rules/schemas/pose';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Lock } from '../icons';
import { Picture } from '../Picture';
import { Section } from '../Section';
import { Text } from '../Text';
import { STATUS_ICONS } from './statusIcons';

/** A word that would break in a card of half the row. */
const LONG_WORD = /[^\s-]{11}/;

interface LinkedPosesProps {
  title: string;
  poses: Pose[];
}

export function LinkedPoses({ title, poses }: LinkedPosesProps): ReactNode {
  const language = useLanguage();
  const oneInARow =
    useIsCramped() ||
    poses.some((pose) => LONG_WORD.test(poseName(pose, language)));
  if (poses.length === 0) return null;

  return (
    <Section title={title}>
      <View className="flex-row flex-wrap justify-between gap-y-2">
        {poses.map((pose) => (
          <View key={pose.id} className={oneInARow ? 'w-full' : 'w-[49%]'}>
            <LinkedPose pose={pose} />
          </View>
        ))}
      </View>
    </Section>
  );
}

function LinkedPose({ pose }: { pose: Pose }): ReactElement {
  const { t } = useTranslation();
  const openPose = useOpenPose();
  const name = usePoseName(pose);
  const locked = useIsLocked(pose);
  const status = useStatus(pose.id);
  const missing = useMissingProgress();
  const showsStatus = canSeeProgress(useTier()) && !missing;
  const label = [
    name,
    showsStatus && t(`status.${status ?? 'none'}`),
    locked && t('paywall.needsPremium'),
  ];

  return (
    <Card
      label={label.filter(Boolean).join(', ')}
      onPress={() => openPose(pose)}
      className="min-h-[60px] grow flex-row items-center gap-1.5 pr-2"
    >
      <View className="w-12 justify-center self-stretch bg-stage">
        <View className="h-[60px]">
          <Picture mediaKey={pose.thumb_key} />
        </View>
      </View>
      <Text variant="small" className="flex-1 py-1">
        {name}
      </Text>
      <View className="gap-1">
        {showsStatus && (
          <Icon
            of={STATUS_ICONS[status ?? 'none']}
            tone={status ?? 'muted'}
            size={16}
          />
        )}
        {locked && <Icon of={Lock} tone="muted" size={16} />}
      </View>
    </Card>
  );
}
