import clsx from 'clsx';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { ItemActions } from '@/hooks/useFlowItems';
import { useIsLocked, usePose, usePoseName } from '@/hooks/usePoses';
import type { FlowItem } from '@/rules/schemas/flow';
import { Icon } from '../Icon';
import { GripVertical, Lock, Trash } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';

interface ItemRowProps {
  item: FlowItem;
  index: number;
  actions: ItemActions;
  onEditCue: (item: FlowItem) => void;
}

/** Tap for the cue, drag by the handle, swipe to remove. Screen readers get the gestures as actions. */
export const ItemRow = memo(function ItemRow({
  item,
  index,
  actions,
  onEditCue,
}: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const pose = usePose(item.pose_id);
  const name = usePoseName(pose);
  const locked = useIsLocked(pose);
  const startDrag = useReorderableDrag();
  const dragging = useIsActive();
  const [sliding, setSliding] = useState(false);

  const remove = (): void => actions.remove(item.id, name);
  const spokenActions = [
    {
      name: 'moveUp',
      label: t('editor.moveUp'),
      run: () => actions.move(index, index - 1),
    },
    {
      name: 'moveDown',
      label: t('editor.moveDown'),
      run: () => actions.move(index, index + 1),
    },
    { name: 'remove', label: t('common.remove'), run: remove },
  ];

  return (
    <View className="mx-4 mb-2">
      <Swipeable
        renderRightActions={RemoveHint}
        rightThreshold={72}
        onSwipeableOpenStartDrag={() => setSliding(true)}
        onSwipeableClose={() => setSliding(false)}
        onSwipeableOpen={remove}
      >
        <View
          className={clsx(
            'flex-row rounded border bg-panel',
            dragging ? 'border-accent' : 'border-line'
          )}
        >
          <Pressable
            role="button"
            onPress={() => !sliding && onEditCue(item)}
            className="flex-1 flex-row items-center gap-3 p-1.5 active:opacity-70"
          >
            <Text
              variant="label"
              tone="muted"
              className="-mr-1.5 min-w-6 text-center"
            >
              {index + 1}
            </Text>
            <PoseThumb pose={pose} />
            <View className="flex-1">
              <Text variant="strong" tone={pose ? 'ink' : 'muted'}>
                {name}
              </Text>
              <Text variant="small" tone="muted">
                {item.cue ?? t('editor.addCue')}
              </Text>
            </View>
            {locked && <Icon of={Lock} tone="muted" size={16} />}
          </Pressable>
          <Pressable
            role="button"
            aria-label={t('editor.reorder', { name })}
            accessibilityActions={spokenActions.map(({ name, label }) => ({
              name,
              label,
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              spokenActions
                .find(({ name }) => name === nativeEvent.actionName)
                ?.run()
            }
            onPressIn={startDrag}
            className="w-12 touch-none items-center justify-center"
          >
            <Icon of={GripVertical} tone={dragging ? 'accent' : 'muted'} />
          </Pressable>
        </View>
      </Swipeable>
    </View>
  );
});

function RemoveHint(): ReactElement {
  return (
    <View className="w-24 items-center justify-center rounded bg-danger">
      <Icon of={Trash} tone="ground" size={24} />
    </View>
  );
}
