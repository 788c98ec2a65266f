import { router } from 'expo-router';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useAccount } from '@/context/AccountContext';
import { usePaywall } from '@/navigation/paywall';
import { canTrackProgress } from '@/rules/plans';
import type { LogEntry } from '@/rules/schemas/log';
import { entriesWhere, findEntry } from '@/rules/training/log';
import {
  NEW_CLASS,
  type LogDraft,
  type Subject,
} from '@/rules/training/logDraft';
import { useShown, useTier } from '../useShown';
import { addToClass, classDraft } from './logDrafts';

/** One pose's entries, or all of them, the latest day first. */
export function useEntries(poseId?: string): LogEntry[] {
  const log = useShown((data) => data.log);
  return useMemo(
    () => entriesWhere(log, ({ pose_id }) => !poseId || pose_id === poseId),
    [log, poseId]
  );
}

export function useEntry(entryId: string): LogEntry | undefined {
  const log = useShown((data) => data.log);
  return useMemo(() => findEntry(log, entryId), [log, entryId]);
}

export function useLogDraft(draftId: string): LogDraft | undefined {
  return useStore(useAccount().drafts.log.state, (all) => all[draftId]);
}

export function useIsLogging(): boolean {
  return useStore(useAccount().drafts.log.state, (all) =>
    Boolean(all[NEW_CLASS]?.entries.length)
  );
}

export function useCanLog(): boolean {
  return canTrackProgress(useTier());
}

/** Opens "Log a class" with these added. With nothing to show there, it opens the picker. */
export function useStartLogging(): (
  subjects: Subject[],
  how?: 'navigate' | 'replace'
) => void {
  const account = useAccount();
  const { whenAllowed } = usePaywall();
  const allowed = useCanLog();

  return (subjects, how = 'navigate') => {
    Keyboard.dismiss();
    const isUnderWay = classDraft(account).entries.length > 0;
    // A class that was begun with Premium can still be read or discarded.
    const onlyReopens = isUnderWay && subjects.length === 0;
    whenAllowed(allowed || onlyReopens, { lock: 'log' }, () => {
      // An emptied draft must not hand its day to the next class.
      if (!isUnderWay) account.drafts.log.discard(NEW_CLASS);
      addToClass(account, subjects);
      router[how](
        isUnderWay || subjects.length > 0 ? '/log/new' : '/log/poses'
      );
    });
  };
}
