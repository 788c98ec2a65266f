import { useFormDraft, type FormDraft } from './useFormDraft';

const BLANK_REPLY = { text: '', itemId: '' };

export function useReplyDraft(shareId: string): FormDraft<typeof BLANK_REPLY> {
  return useFormDraft(`reply-${shareId}`, BLANK_REPLY);
}
