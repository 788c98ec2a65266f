import { focusManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { i18n } from '@/i18n';
import { explainFailure } from '@/i18n/explain';
import { Abandoned } from '@/rules/refusals';
import { reportError } from '@/services/reportError';
import type { Undoable } from '@/sync/topic';

export interface Toast {
  kind: 'done' | 'problem' | 'offline' | 'share';
  message: string;
  detail?: string;
  /** With an action, the whole toast is its button. */
  action?: { label: string; run: () => void };
}

/** One toast at a time. It is a store, so that code outside React can speak too. */
export const toastStore = createStore<{ toast: Toast | null; serial: number }>(
  () => ({ toast: null, serial: 0 })
);

export function showToast(toast: Toast): void {
  toastStore.setState(({ serial }) => ({ toast, serial: serial + 1 }));
}

export function clearToast(): void {
  toastStore.setState({ toast: null });
}

/** Does nothing if another toast has taken its place. */
export function hideToast(toast: Toast): void {
  if (toastStore.getState().toast === toast) clearToast();
}

export function hideToastOfKind(kind: Toast['kind']): void {
  if (toastStore.getState().toast?.kind === kind) clearToast();
}

/** Gives a way to withdraw the offer. */
export function offerUndo(message: string, undo: () => void): () => void {
  const action = { label: i18n.t('common.undo'), run: undo };
  const toast: Toast = { kind: 'done', message, action };
  showToast(toast);
  return () => hideToast(toast);
}

/** Confirms the deletion once its toast has gone, which leaving the app brings about too. */
export function offerUndoOfDeletion(message: string, deletion: Undoable): void {
  const withdraw = offerUndo(message, deletion.undo);
  const stops = [
    focusManager.subscribe(withdraw),
    toastStore.subscribe(() => {
      stops.forEach((stop) => stop());
      deletion.confirm();
    }),
  ];
}

export function showFailure(error: unknown): void {
  tellOfFailure(error, { message: explainFailure(error) });
}

/** The same, with the cause under a headline. */
export function showFailureUnder(message: string, error: unknown): void {
  tellOfFailure(error, { message, detail: explainFailure(error) });
}

function tellOfFailure(error: unknown, words: Omit<Toast, 'kind'>): void {
  if (error instanceof Abandoned) return;
  reportError(error, 'an action');
  showToast({ kind: 'problem', ...words });
}

export function showStorageFault(error: unknown): void {
  reportError(error, 'using the disk');
  showToast({ kind: 'problem', message: i18n.t('problems.storage') });
}
