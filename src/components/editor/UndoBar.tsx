import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStepName } from '@/hooks/flows/useStepName';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Announcement } from '../Announcement';
import { TextButton } from '../TextButton';
import { TextColumn } from '../TextColumn';

interface UndoBarProps {
  removed: FlowItem;
  onUndo: () => void;
}

/** Unlike a toast it stays, so a step that was swiped away by accident is never lost to time. */
export function UndoBar({ removed, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(removed);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-t border-line bg-panel px-4">
      <TextColumn width={120}>
        <Announcement variant="small" numberOfLines={2}>
          {t('editor.removed', { name })}
        </Announcement>
      </TextColumn>
      <TextButton label={t('common.undo')} onPress={onUndo} />
    </View>
  );
}
