import clsx from 'clsx';
import type { TFunction } from 'i18next';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import type { StepActions } from '@/hooks/editor/useSteps';
import { useStepName } from '@/hooks/flows/useStepName';
import { useOneTap } from '@/hooks/useOneTap';
import { stepProblem } from '@/rules/flows/drafts';
import { UNREAD_TIME } from '@/rules/flows/times';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { StepLine, type StepLineProps } from '../flows/StepLine';
import { Icon } from '../Icon';
import { GripVertical, Trash } from '../icons';

/** Further than any screen is wide: a swipe to the right is the system's, for going back. */
const NEVER = 10_000;

interface EditableStepProps extends StepLineProps {
  actions: StepActions;
}

/** Tap for its sheet, drag by the handle, swipe to remove. Screen readers get the gestures as actions. */
export const EditableStep = memo(function EditableStep({
  item,
  index,
  start,
  actions,
}: EditableStepProps): ReactElement {
  const { t } = useTranslation();
  const name = useStepName(item);
  const openSheet = useOneTap(() => actions.openSheet(item.id));
  const startDrag = useReorderableDrag();
  const dragging = useIsActive();
  const [sliding, setSliding] = useState(false);
  const dragStart = useRef<ReturnType<typeof setTimeout>>(undefined);

  const remove = (): void => actions.remove(item.id);
  const spokenActions = [
    { name: 'activate', label: t('common.open'), run: openSheet },
    {
      name: 'moveUp',
      label: t('editor.moveUp'),
      run: () => actions.shift(index, -1, name),
    },
    {
      name: 'moveDown',
      label: t('editor.moveDown'),
      run: () => actions.shift(index, 1, name),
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
            'flex-row overflow-hidden rounded border bg-panel',
            dragging ? 'border-accent' : 'border-line'
          )}
        >
          <Pressable
            role="button"
            onPress={() => !sliding && openSheet()}
            className="flex-1 flex-row active:opacity-70"
          >
            <StepLine
              item={item}
              index={index}
              start={start}
              problem={explainStep(item, t)}
            />
          </Pressable>
          <Pressable
            role="button"
            aria-label={t('editor.reorder', { name })}
            accessibilityActions={spokenActions.map(({ name, label }) => ({
              name,
              label,
            }))}
            onAccessibilityTap={openSheet}
            onAccessibilityAction={({ nativeEvent }) =>
              spokenActions
                .find(({ name }) => name === nativeEvent.actionName)
                ?.run()
            }
            // A drag that began after the finger had left would take over the next scroll.
            onPressIn={() => (dragStart.current = setTimeout(startDrag))}
            onTouchEnd={() => clearTimeout(dragStart.current)}
            testID="drag-handle"
            className="w-11 items-center justify-center"
          >
            <Icon of={GripVertical} tone={dragging ? 'accent' : 'muted'} />
          </Pressable>
        </View>
      </Swipeable>
    </View>
  );
});

function explainStep(item: FlowItem, t: TFunction): string | undefined {
  if (item.seconds === UNREAD_TIME) return t('editor.unreadableTime');
  const problem = stepProblem(item);
  return problem && t(`refusals.${problem}`);
}

function RemoveHint(): ReactElement {
  return (
    <View className="w-24 items-center justify-center rounded bg-danger">
      <Icon of={Trash} tone="ground" size={24} />
    </View>
  );
}
