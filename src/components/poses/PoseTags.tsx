import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Difficulty } from '@/rules/schemas/pose';
import type { Status } from '@/rules/schemas/progress';
import { Tag } from '../Tag';
import { STATUS_ICONS } from './statusIcons';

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
