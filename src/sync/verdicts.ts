import { i18n } from '@/i18n';
import {
  isRefusalCode,
  NoAnswer,
  Refusal,
  REFUSAL_STATUS,
  type RefusalCode,
} from '@/rules/refusals';

/** Why an edit is kept and no longer sent: the server refused it, or a merge dropped its steps. */
export type Rejection = RefusalCode | 'step_gone';

export function explainRejection(rejection: Rejection): string {
  return rejection === 'step_gone'
    ? i18n.t('notSaved.stepGone')
    : i18n.t(`refusals.${rejection}`);
}

/** Being signed out or too fast passes, as do the server's own faults. */
export function isFinal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const status: number = REFUSAL_STATUS[error.code];
  return status < 500 && status !== 401 && status !== 429;
}

/** A failure that may be a bug, in the server or in the app, and so may never pass. */
export function isFault(error: unknown): boolean {
  if (error instanceof Refusal) return error.code === 'server_error';
  return !(error instanceof NoAnswer);
}

/** The edit's flow, class or log entry no longer exists. */
export function meansDeleted(code: RefusalCode): boolean {
  return ['flow_gone', 'class_gone', 'entry_gone'].includes(code);
}

export function needsPremium(reason: string): boolean {
  return isRefusalCode(reason) && REFUSAL_STATUS[reason] === 403;
}

/** For a request's `catch`, where it is no failure that the flow, share or class is gone. */
export function passOverGone(error: unknown): void {
  const isGone = error instanceof Refusal && error.code.endsWith('_gone');
  if (!isGone) throw error;
}
