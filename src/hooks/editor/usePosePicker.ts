import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';
import { showFailure } from '@/session/toast';
import { canUsePose } from '@/rules/plans';
import { Refusal } from '@/rules/refusals';
import type { Pose } from '@/rules/schemas/pose';
import { usePaywall } from '@/navigation/paywall';
import { useTier } from '../useShown';

interface PosePicker {
  /** Pose ids, in the order tapped. */
  picked: string[];
  toggle: (pose: Pose) => void;
}

export function usePosePicker(room: number): PosePicker {
  const { whenAllowed } = usePaywall();
  const tier = useTier();
  // A store, so that `toggle` keeps its identity and untouched cards do not re-render.
  const [store] = useState(() =>
    createStore(() => ({ picked: [] as string[] }))
  );

  const toggle = useCallback(
    ({ id, difficulty }: Pose) => {
      // It would cover the button that adds what was picked.
      Keyboard.dismiss();
      whenAllowed(canUsePose(tier, difficulty), { pose: id }, () => {
        const { picked } = store.getState();
        if (picked.includes(id))
          store.setState({ picked: picked.filter((other) => other !== id) });
        else if (picked.length < room)
          store.setState({ picked: [...picked, id] });
        else showFailure(new Refusal('too_many_items'));
      });
    },
    [store, tier, room, whenAllowed]
  );

  return { picked: useStore(store).picked, toggle };
}
