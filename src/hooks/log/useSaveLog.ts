import { randomUUID } from 'expo-crypto';
import { useAccount } from '@/context/AccountContext';
import { i18n } from '@/i18n';
import { vibrateFor } from '@/motion/haptics';
import { usePaywall } from '@/navigation/paywall';
import { goBack } from '@/navigation/routes';
import { LIMITS } from '@/rules/limits';
import { checkedEntrySchema, type LogEntry } from '@/rules/schemas/log';
import { countEntries, findEntry } from '@/rules/training/log';
import {
  isBlankLine,
  NEW_CLASS,
  problemsOf,
  type DraftEntry,
  type LogDraft,
} from '@/rules/training/logDraft';
import { offerUndoOfDeletion, showToast } from '@/session/toast';
import type { Account } from '@/sync/account';
import { useCanLog } from './useLog';

/** Why each of the entry's fields cannot be saved, in the user's language. */
export function explainEntry(entry: DraftEntry): {
  label?: string;
  note?: string;
} {
  const { label, note } = problemsOf(entry);
  return {
    label: label && i18n.t(`log.${label}`, { limit: LIMITS.stepLabel }),
    note: note && i18n.t(`refusals.${note}`),
  };
}

/** Saves the draft and leaves its screen, or says why it cannot and keeps it. */
export function useSaveLog(): (draft: LogDraft) => void {
  const account = useAccount();
  const { whenAllowed } = usePaywall();
  const allowed = useCanLog();

  return (typed) => {
    const entries = typed.entries.filter(
      (entry) => typed.opened || !isBlankLine(entry)
    );
    const draft = { ...typed, entries };
    const problem = firstProblem(account, draft);
    if (problem) return showToast({ kind: 'problem', message: problem });

    whenAllowed(allowed, { lock: 'log' }, () => {
      saveEntries(account, draft);
      saveStatuses(account, entries);
      account.drafts.log.discard(draft.opened?.id ?? NEW_CLASS);
      goBack();
      showToast({ kind: 'done', message: i18n.t('log.saved') });
    });
  };
}

/** The entry's draft goes with it, and comes back with it. */
export function deleteWithUndo(
  { actions, drafts }: Account,
  entry: LogEntry
): void {
  const draft = drafts.log.state.getState()[entry.id];
  drafts.log.discard(entry.id);
  const deletion = actions.log.remove(entry);
  offerUndoOfDeletion(i18n.t('log.deleted'), {
    ...deletion,
    undo() {
      deletion.undo();
      if (draft) void drafts.log.keep(entry.id, draft);
    },
  });
}

function firstProblem(
  { shown }: Account,
  { entries, opened }: LogDraft
): string | undefined {
  if (entries.length === 0) return i18n.t('log.lineRequired');
  const total = countEntries(shown.getState().log) + entries.length;
  if (!opened && total > LIMITS.logEntries)
    return i18n.t('refusals.too_many_entries');
  return entries
    .map(explainEntry)
    .map(({ label, note }) => label ?? note)
    .find(Boolean);
}

function saveEntries(
  { actions, shown, loads }: Account,
  { day, entries, opened }: LogDraft
): void {
  const checked = entries.map((entry) => ({
    ...checkedEntrySchema.parse({ ...entry, day }),
    id: entry.id,
  }));
  const [edited] = checked;
  if (!opened || !edited) return actions.log.add(checked);

  // Another phone may have deleted it while it was being edited.
  const isGone =
    loads.getState().log.isKnown && !findEntry(shown.getState().log, opened.id);
  if (isGone) actions.log.restore({ ...opened, ...edited }, randomUUID());
  else actions.log.change(opened, edited);
}

function saveStatuses({ actions }: Account, entries: DraftEntry[]): void {
  for (const { pose_id, status } of entries)
    if (pose_id && status) actions.progress.change(pose_id, { status });
  if (entries.some(({ status }) => status === 'mastered'))
    vibrateFor.poseMastered();
}
