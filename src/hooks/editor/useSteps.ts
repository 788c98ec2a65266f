import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { useStore } from 'zustand';
import { useServices } from '@/context/ServicesContext';
import { i18n } from '@/i18n';
import {
  changeStep,
  isBlankStep,
  placeOf,
  removeStep,
  repeatOnOtherSide,
} from '@/rules/flows/steps';
import { LIMITS } from '@/rules/limits';
import { Refusal } from '@/rules/refusals';
import type { FlowItem } from '@/rules/schemas/flowItem';
import { showFailure } from '@/session/toast';
import { newFlowItem } from '../flows/useFlows';
import type { OpenDraft } from './useFlowDraft';
import type { PickTarget } from './usePosePicker';

/** Steps go by their own id, since one pose may stand in a flow twice. */
export interface StepActions {
  openSheet: (itemId: string) => void;
  closeSheet: (item: FlowItem) => void;
  openPicker: (target: PickTarget) => void;
  addTextStep: () => void;
  change: (itemId: string, change: Partial<FlowItem>) => void;
  repeatOnOtherSide: (itemId: string) => void;
  move: (from: number, to: number) => void;
  /** Moves a step by one place, and tells screen readers where it now is. */
  shift: (from: number, by: 1 | -1, name: string) => void;
  remove: (itemId: string) => void;
}

interface Removal {
  item: FlowItem;
  place: number;
}

interface OpenSheet {
  itemId: string;
  /** The steps as they were when it opened. */
  coveredItems: FlowItem[];
}

interface Steps {
  /** They never change identity, so rows can skip renders. */
  actions: StepActions;
  sheet: OpenSheet | undefined;
  /** The step that Undo brings back. After that, it is the one removed before. */
  lastRemoved: FlowItem | undefined;
  undoRemoval: () => void;
}

export function useSteps({ flowId, content, changeSteps }: OpenDraft): Steps {
  const { screenReader } = useServices();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [removals, setRemovals] = useState<Removal[]>([]);
  const last = removals.at(-1);

  // Another phone may remove the step whose sheet is open.
  const hasItsStep = useStore(content, ({ items }) =>
    items.some(({ id }) => id === sheet?.itemId)
  );
  if (sheet && !hasItsStep) setSheet(undefined);

  const actions = useMemo((): StepActions => {
    function move(from: number, to: number): void {
      changeSteps((items) =>
        items[from] && items[to] ? reorderItems(items, from, to) : items
      );
    }

    function openSheet(itemId: string): void {
      Keyboard.dismiss();
      setSheet({ itemId, coveredItems: content.getState().items });
    }

    return {
      move,
      openSheet,
      closeSheet(item) {
        setSheet(undefined);
        if (isBlankStep(item))
          changeSteps((items) => removeStep(items, item.id));
      },
      openPicker(target) {
        const isFull = content.getState().items.length >= LIMITS.flowItems;
        if (isFull && !target.replace)
          return showFailure(new Refusal('too_many_items'));
        const params = { id: flowId, ...target };
        router.navigate({ pathname: '/flow/[id]/poses', params });
      },
      addTextStep() {
        const item = newFlowItem(null);
        if (changeSteps((items) => [...items, item])) openSheet(item.id);
      },
      change: (itemId, change) =>
        changeSteps((items) => changeStep(items, itemId, change)),
      repeatOnOtherSide: (itemId) =>
        changeSteps((items) => repeatOnOtherSide(items, itemId, randomUUID())),
      shift(from, by, name) {
        const { items } = content.getState();
        const to = items[from + by] ? from + by : from;
        move(from, to);
        const place = i18n.t('common.usedOfLimit', {
          used: to + 1,
          limit: items.length,
        });
        screenReader.say(`${name}, ${place}`);
      },
      remove(itemId) {
        const { items } = content.getState();
        const place = placeOf(items, itemId);
        const item = items[place];
        if (!item) return;
        changeSteps((all) => removeStep(all, itemId));
        setRemovals((earlier) => [...earlier, { item, place }]);
      },
    };
  }, [flowId, content, changeSteps, screenReader]);

  function undoRemoval(): void {
    if (!last) return;
    const { item, place } = last;
    const restore = (items: FlowItem[]): FlowItem[] =>
      items.toSpliced(place, 0, item);
    if (changeSteps(restore)) setRemovals(removals.slice(0, -1));
  }

  return { actions, sheet, lastRemoved: last?.item, undoRemoval };
}
