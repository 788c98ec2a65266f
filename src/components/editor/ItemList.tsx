import {
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import ReorderableList, {
  type ReorderableListRenderItem,
} from 'react-native-reorderable-list';
import type { FlowForm } from '@/hooks/editor/useFlowForm';
import type { ItemActions } from '@/hooks/editor/useFlowItems';
import { usePose, usePoseName } from '@/hooks/poses/usePoses';
import { vibrateFor } from '@/motion/haptics';
import { LIMITS } from '@/rules/limits';
import { cueSchema, type FlowItem } from '@/rules/schemas/flowItem';
import { Section } from '../Section';
import { Text } from '../Text';
import { TextDialog } from '../TextDialog';
import { ItemRow } from './ItemRow';

const SOLID_WHILE_DRAGGED = { opacity: 1 };

interface ItemListProps {
  form: FlowForm;
  actions: ItemActions;
  /** The form's other fields, which scroll with the list. */
  children: ReactNode;
}

export function ItemList({
  form,
  actions,
  children,
}: ItemListProps): ReactElement {
  const { t } = useTranslation();
  const items = useWatch({ control: form.control, name: 'items' });
  const [cueItem, setCueItem] = useState<FlowItem>();
  const cuePoseName = usePoseName(usePose(cueItem?.pose_id));

  // Vertical only, so that a row's swipe and the system's swipe back still work.
  const dragGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);
  const renderItem = useCallback<ReorderableListRenderItem<FlowItem>>(
    ({ item, index }) => (
      <ItemRow
        item={item}
        index={index}
        actions={actions}
        onEditCue={setCueItem}
      />
    ),
    [actions]
  );

  return (
    // iOS makes room for the keyboard inside the list. Android needs the list made shorter.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={{ flex: 1 }}
    >
      <ReorderableList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        panGesture={dragGesture}
        cellAnimations={SOLID_WHILE_DRAGGED}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => {
          actions.move(from, to);
          vibrateFor.poseDropped();
        }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View className="gap-4 px-4 pb-2">
            {children}
            <Section
              title={t('editor.poses', {
                used: items.length,
                limit: LIMITS.flowItems,
              })}
            />
          </View>
        }
        ListFooterComponent={
          <Text variant="small" tone="muted" className="px-4 pb-4">
            {t(items.length > 0 ? 'editor.gestures' : 'editor.noPoses')}
          </Text>
        }
      />
      {cueItem && (
        <TextDialog
          multiline
          title={cuePoseName}
          label={t('editor.cue')}
          placeholder={t('editor.cuePlaceholder')}
          initialText={cueItem.cue ?? ''}
          schema={cueSchema}
          limit={LIMITS.cue}
          onSave={(cue) => actions.setCue(cueItem.id, cue || null)}
          onClose={() => setCueItem(undefined)}
        />
      )}
    </KeyboardAvoidingView>
  );
}
