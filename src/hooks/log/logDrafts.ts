import { randomUUID } from 'expo-crypto';
import { i18n } from '@/i18n';
import { dayOf } from '@/rules/training/days';
import {
  NEW_CLASS,
  withSubjects,
  type DraftEntry,
  type LogDraft,
  type Subject,
} from '@/rules/training/logDraft';
import { offerUndo } from '@/session/toast';
import type { Account } from '@/sync/account';

/** The class that is being logged. It keeps the day on which it was begun. */
export function classDraft({ drafts }: Account): LogDraft {
  return (
    drafts.log.state.getState()[NEW_CLASS] ?? {
      day: dayOf(Date.now()),
      entries: [],
    }
  );
}

export function changeClass(
  account: Account,
  change: (entries: DraftEntry[]) => DraftEntry[]
): void {
  const { day, entries } = classDraft(account);
  void account.drafts.log.keep(NEW_CLASS, { day, entries: change(entries) });
}

export function addToClass(account: Account, subjects: Subject[]): void {
  changeClass(account, (entries) =>
    withSubjects(entries, subjects, randomUUID)
  );
}

/** One that has a note or a photo can be brought back with Undo. */
export function removeFromClass(account: Account, entryId: string): void {
  const before = classDraft(account).entries;
  const place = before.findIndex(({ id }) => id === entryId);
  const entry = before[place];
  if (!entry) return;
  changeClass(account, (entries) => entries.toSpliced(place, 1));
  if (!entry.note && !entry.photo_key) return;

  offerUndo(i18n.t('log.deleted'), () =>
    changeClass(account, (entries) => entries.toSpliced(place, 0, entry))
  );
}
