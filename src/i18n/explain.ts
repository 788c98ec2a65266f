import { isRefusalCode, NoAnswer, NotSynced, Refusal } from '@/rules/refusals';
import { i18n } from './index';

/** Why a request failed, in the user's language. */
export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return i18n.t(`refusals.${error.code}`);
  if (error instanceof NotSynced) return i18n.t('share.notSynced');
  return i18n.t(
    error instanceof NoAnswer ? 'problems.unreachable' : 'problems.crashTitle'
  );
}

/** A form field's error in the user's language. Schemas report refusal codes. */
export function explainField(
  error: { message?: string } | undefined
): string | undefined {
  if (!error) return undefined;
  const code = isRefusalCode(error.message) ? error.message : 'invalid_request';
  return i18n.t(`refusals.${code}`);
}
