import { Refusal, REFUSAL_STATUS } from '@/rules/refusals';

/** Being signed out or too fast passes, as do the server's own faults. */
export function isFinal(error: unknown): error is Refusal {
  if (!(error instanceof Refusal)) return false;
  const status: number = REFUSAL_STATUS[error.code];
  return status < 500 && status !== 401 && status !== 429;
}

export function needsPremium(error: unknown): boolean {
  return error instanceof Refusal && REFUSAL_STATUS[error.code] === 403;
}

export function isGone(error: unknown): boolean {
  return (
    error instanceof Refusal &&
    (error.code === 'flow_gone' || error.code === 'share_gone')
  );
}
