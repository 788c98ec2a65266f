import type { TFunction } from 'i18next';
import type { Reply } from '@/rules/schemas/reply';

/** Its words in quotes, or "Got it". */
export function describeReply({ text }: Reply, t: TFunction): string {
  return text ? t('share.quote', { text }) : t('replies.gotIt');
}
