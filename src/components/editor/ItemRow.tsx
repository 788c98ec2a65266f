import clsx from 'clsx';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { ItemActions } from '@/hooks/editor/useFlowItems';
import { useIsLocked, usePose, usePoseName } from '@/hooks/poses/usePoses';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { Icon } from '../Icon';
import { GripVertical, Lock, Trash } from '../icons';
import { PoseThumb } from '../poses/PoseThumb';
import { Text } from '../Text';

/** Further than any screen is wide: a swipe to the right is the system's, for going back. */
const NEVER = 10_000;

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
  const dragStart = useRef<ReturnType<typeof setTimeout>>(undefined);

  const remove = (): void => actions.remove(item.id, name);
  const spokenActions = [
    {
      name: 'moveUp',
      label: t('editor.moveUp'),
      run: () => actions.step(index, -1, name),
    },
    {
      name: 'moveDown',
      label: t('editor.moveDown'),
      run: () => actions.step(index, 1, name),
    },
    { name: 'remove', label: t('common.remove'), run: remove },
  ];

  return (
    <View className="mx-4 mb-2">
      <Swipeable
        renderRightActions={RemoveHint}
        rightThreshold={72}
        dragOffsetFromLeftEdge={NEVER}
        onSwipeableOpenStartDrag={() => setSliding(true)}
        onSwipeableClose={() => setSliding(false)}
        onSwipeableWillOpen={remove}
      >
        <View
          className={clsx(
            'flex-row rounded border bg-panel',
            dragging ? 'border-accent' : 'border-line'
          )}
        >
          <Pressable
            role="button"
            accessibilityHint={locked ? t('paywall.needsPremium') : undefined}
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
            // A drag that began after the finger had left would take over the next scroll.
            onPressIn={() => (dragStart.current = setTimeout(startDrag))}
            onTouchEnd={() => clearTimeout(dragStart.current)}
            className="w-12 items-center justify-center web:touch-none"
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
