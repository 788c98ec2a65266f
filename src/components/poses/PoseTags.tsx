import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TAG_GROUPS, type Difficulty, type Pose } from '@/rules/schemas/pose';
import type { Status } from '@/rules/schemas/progress';
import { Anchor, Users } from '../icons';
import { Tag } from '../Tag';
import { STATUS_ICONS } from './statusIcons';

const NEED_ICONS = { 'two-straps': Anchor, spotter: Users };

export function LevelTag({
  difficulty,
}: {
  difficulty: Difficulty;
}): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`difficulty.${difficulty}`)} tone={difficulty} />;
}

export function StatusTag({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tag
      label={t(`status.${status}`)}
      tone={status}
      icon={STATUS_ICONS[status]}
    />
  );
}

/** What kind of move it is, and whether it needs two straps or a spotter. */
export function KindAndNeeds({ pose }: { pose: Pose }): ReactNode {
  const { t } = useTranslation();
  const isMove = pose.kind !== 'pose';
  const needs = TAG_GROUPS.needs.filter((need) => pose.tags.includes(need));
  if (!isMove && needs.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2">
      {isMove && <Tag label={t(`kind.${pose.kind}`)} tone="muted" />}
      {needs.map((need) => (
        <Tag
          key={need}
          label={t(`pose.needs.${need}`)}
          tone="accent"
          icon={NEED_ICONS[need]}
        />
      ))}
    </View>
  );
}
