import { useEffect, useMemo, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { hideToast, showFailure, showToast, type Toast } from '@/session/toast';
import { i18n } from '@/i18n';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { FlowItem } from '@/rules/schemas/flowItem';
import type { FlowForm } from './useFlowForm';
import { newFlowItem } from '../flows/useFlows';

/** Items are named by their own id, since one pose may stand in a flow twice. */
export interface ItemActions {
  add: (poseIds: string[]) => void;
  move: (from: number, to: number) => void;
  /** For screen readers: moves a pose by one place, and says where it now is. */
  step: (from: number, by: 1 | -1, name: string) => void;
  setCue: (itemId: string, cue: string | null) => void;
  /** Offers Undo, under the pose's name. */
  remove: (itemId: string, name: string) => void;
}

/** Changes to the editor's pose list. They never change identity, so rows can skip renders. */
export function useFlowItems({ getValues, setValue }: FlowForm): ItemActions {
  const undoToast = useRef<Toast>(undefined);
  // Undo has nothing to act on once the editor has closed.
  useEffect(() => () => undoToast.current && hideToast(undoToast.current), []);

  return useMemo(() => {
    const items = (): FlowItem[] => getValues('items');

    function replace(next: FlowItem[]): void {
      if (next.length > LIMITS.flowItems)
        showFailure(new Refusal('too_many_items'));
      else setValue('items', next);
    }

    return {
      add: (poseIds) => replace([...items(), ...poseIds.map(newFlowItem)]),
      move: (from, to) => replace(reorderItems(items(), from, to)),
      step(from, by, name) {
        const to = items()[from + by] ? from + by : from;
        replace(reorderItems(items(), from, to));
        const place = i18n.t('common.usedOfLimit', {
          used: to + 1,
          limit: items().length,
        });
        AccessibilityInfo.announceForAccessibility(`${name}, ${place}`);
      },
      setCue: (itemId, cue) =>
        replace(
          items().map((item) => (item.id === itemId ? { ...item, cue } : item))
        ),
      remove(itemId, name) {
        const position = items().findIndex(({ id }) => id === itemId);
        const removed = items()[position];
        if (!removed) return;
        replace(items().toSpliced(position, 1));

        const run = (): void =>
          replace(items().toSpliced(position, 0, removed));
        undoToast.current = {
          kind: 'done',
          message: i18n.t('editor.removed', { name }),
          action: { label: i18n.t('common.undo'), run },
        };
        showToast(undoToast.current);
      },
    };
  }, [getValues, setValue]);
}
