import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StepActions } from '@/hooks/editor/useSteps';
import { useStepName } from '@/hooks/flows/useStepName';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Button } from '../Button';
import {
  ArrowDown,
  ArrowLeftRight,
  ArrowUp,
  ListPlus,
  Replace,
  Trash,
} from '../icons';
import { Row, Rows } from '../Rows';

interface StepMenuProps {
  item: FlowItem;
  index: number;
  next: FlowItem | undefined;
  actions: StepActions;
}

/** The lower half of a step's sheet. Moving leaves the sheet open, so that it can be repeated. */
export function StepMenu({
  item,
  index,
  next,
  actions,
}: StepMenuProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(item);

  const closeAnd = (action: () => void) => (): void => {
    actions.closeSheet(item);
    action();
  };

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          repeats
          variant="secondary"
          icon={ArrowUp}
          label={t('editor.moveUp')}
          disabled={index === 0}
          onPress={() => actions.shift(index, -1, name)}
          className="max-w-full grow"
        />
        <Button
          compact
          repeats
          variant="secondary"
          icon={ArrowDown}
          label={t('editor.moveDown')}
          disabled={!next}
          onPress={() => actions.shift(index, 1, name)}
          className="max-w-full grow"
        />
      </View>
      <Rows>
        <Row
          hint={null}
          icon={ArrowLeftRight}
          label={t('editor.otherSide')}
          onPress={closeAnd(() => actions.repeatOnOtherSide(item.id))}
        />
        <Row
          icon={Replace}
          label={t(item.pose_id ? 'editor.replace' : 'editor.replaceText')}
          onPress={closeAnd(() => actions.openPicker({ replace: item.id }))}
        />
        <Row
          icon={ListPlus}
          label={t('editor.addAfter')}
          onPress={closeAnd(() => actions.openPicker({ before: next?.id }))}
        />
        <Row
          hint={null}
          icon={Trash}
          tone="danger"
          label={t('common.remove')}
          onPress={closeAnd(() => actions.remove(item.id))}
        />
      </Rows>
    </View>
  );
}
