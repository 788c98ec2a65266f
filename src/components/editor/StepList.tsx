import {
  useCallback,
  useMemo,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList, {
  type ReorderableListRenderItem,
} from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import type { OpenDraft } from '@/hooks/editor/useFlowDraft';
import { useScrollToAdded } from '@/hooks/editor/useScrollToAdded';
import type { StepActions } from '@/hooks/editor/useSteps';
import { vibrateFor } from '@/motion/haptics';
import { shownStarts } from '@/rules/flows/timing';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { describeCount } from '../flows/describeSteps';
import { Timeline } from '../flows/Timeline';
import { Text } from '../Text';
import { EditableStep } from './EditableStep';

const SOLID_WHILE_DRAGGED = { opacity: 1 };

const idOf = ({ id }: FlowItem): string => id;

interface StepListProps {
  draft: OpenDraft;
  actions: StepActions;
  /** Shown while a step's sheet covers the list, so that a key there re-renders no row. */
  coveredItems: FlowItem[] | undefined;
  list: RefObject<FlatList<FlowItem> | null>;
  /** The flow's other fields, which scroll with the steps. */
  children: ReactNode;
}

export function StepList({
  draft,
  actions,
  coveredItems,
  list,
  children,
}: StepListProps): ReactElement {
  const { t } = useTranslation();
  const items = useStore(draft.content, (flow) => coveredItems ?? flow.items);
  const musicSeconds = useStore(draft.content, (flow) => flow.music_seconds);
  const starts = useMemo(() => shownStarts(items), [items]);
  const scrollCloser = useScrollToAdded(list, items, draft);

  // Vertical only, so that a row's swipe and the system's swipe back still work.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);
  const renderItem = useCallback<ReorderableListRenderItem<FlowItem>>(
    ({ item, index }) => (
      <EditableStep
        item={item}
        index={index}
        start={starts[index]}
        actions={actions}
      />
    ),
    [actions, starts]
  );

  return (
    // iOS makes room for the keyboard inside the list. Android needs the list made shorter.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <ReorderableList
        ref={list}
        data={items}
        keyExtractor={idOf}
        renderItem={renderItem}
        panGesture={dragGesture}
        cellAnimations={SOLID_WHILE_DRAGGED}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => {
          actions.move(from, to);
          vibrateFor.poseDropped();
        }}
        onScrollToIndexFailed={scrollCloser}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            {children}
            <Timeline
              heading={describeCount(items, t)}
              items={items}
              musicSeconds={musicSeconds}
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="small" tone="muted" className="px-4 pb-4">
            {t(items.length > 0 ? 'editor.gestures' : 'editor.noPoses')}
          </Text>
        }
      />
    </KeyboardAvoidingView>
  );
}
